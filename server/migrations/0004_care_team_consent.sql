CREATE TABLE `access_events` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`clinician_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3) NOT NULL,
	`resource` enum('report','logbook') NOT NULL,
	CONSTRAINT `access_events_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `consent_events` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`clinician_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3) NOT NULL,
	`care_link_id` char(36) character set ascii collate ascii_bin,
	`action` enum('grant','revoke') NOT NULL,
	CONSTRAINT `consent_events_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `glucose_summaries` (
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`cache_key` varchar(128) NOT NULL,
	`band_counts` text NOT NULL,
	`previous_band_counts` text NOT NULL,
	`last_reading_at` datetime(3),
	CONSTRAINT `glucose_summaries_patient_id` PRIMARY KEY(`patient_id`)
);
--> statement-breakpoint
ALTER TABLE `care_links` ADD `is_open` boolean GENERATED ALWAYS AS (if(status in ('invited', 'active'), true, null)) STORED;--> statement-breakpoint
ALTER TABLE `care_links` ADD CONSTRAINT `care_links_open` UNIQUE(`patient_id`,`invite_email`,`is_open`);--> statement-breakpoint
ALTER TABLE `access_events` ADD CONSTRAINT `access_events_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `access_events` ADD CONSTRAINT `access_events_clinician_id_users_id_fk` FOREIGN KEY (`clinician_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `consent_events` ADD CONSTRAINT `consent_events_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `consent_events` ADD CONSTRAINT `consent_events_clinician_id_users_id_fk` FOREIGN KEY (`clinician_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `consent_events` ADD CONSTRAINT `consent_events_care_link_id_care_links_id_fk` FOREIGN KEY (`care_link_id`) REFERENCES `care_links`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `glucose_summaries` ADD CONSTRAINT `glucose_summaries_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `access_events_patient` ON `access_events` (`patient_id`,`at`);--> statement-breakpoint
CREATE INDEX `access_events_clinician` ON `access_events` (`clinician_id`,`patient_id`,`at`);--> statement-breakpoint
CREATE INDEX `consent_events_patient` ON `consent_events` (`patient_id`,`at`);--> statement-breakpoint
CREATE ALGORITHM = merge
SQL SECURITY invoker
VIEW `consented_entries` AS (select `care_links`.`clinician_id`, `entries`.`patient_id`, `entries`.`id`, `entries`.`revision`, `entries`.`updated_at`, `entries`.`client_updated_at`, `entries`.`type`, `entries`.`value`, `entries`.`unit`, `entries`.`occurred_at`, `entries`.`source`, `entries`.`note`, `entries`.`glucose_context`, `entries`.`insulin_name`, `entries`.`rxcui`, `entries`.`insulin_action_class`, `entries`.`activity_kind`, `entries`.`medication_name`, `entries`.`import_id`, `entries`.`created_at` from `entries` inner join `care_links` on (`care_links`.`patient_id` = `entries`.`patient_id` and `care_links`.`status` = 'active' and `care_links`.`report_consent` = true));--> statement-breakpoint
CREATE ALGORITHM = merge
SQL SECURITY invoker
VIEW `consented_glucose_summaries` AS (select `care_links`.`clinician_id`, `glucose_summaries`.`patient_id`, `glucose_summaries`.`cache_key`, `glucose_summaries`.`band_counts`, `glucose_summaries`.`previous_band_counts`, `glucose_summaries`.`last_reading_at` from `glucose_summaries` inner join `care_links` on (`care_links`.`patient_id` = `glucose_summaries`.`patient_id` and `care_links`.`status` = 'active' and `care_links`.`report_consent` = true));--> statement-breakpoint
CREATE ALGORITHM = merge
SQL SECURITY invoker
VIEW `consented_mood_logs` AS (select `care_links`.`clinician_id`, `mood_logs`.`patient_id`, `mood_logs`.`score`, `mood_logs`.`occurred_at` from `mood_logs` inner join `care_links` on (`care_links`.`patient_id` = `mood_logs`.`patient_id` and `care_links`.`status` = 'active' and `care_links`.`report_consent` = true));--> statement-breakpoint
CREATE ALGORITHM = merge
SQL SECURITY invoker
VIEW `consented_patient_profiles` AS (select `care_links`.`clinician_id`, `care_links`.`patient_id`, `users`.`display_name`, `users`.`timezone`, `patient_profiles`.`diabetes_type`, `patient_profiles`.`unit`, `patient_profiles`.`range_low`, `patient_profiles`.`range_high`, `patient_profiles`.`care_plan`, `patient_profiles`.`sync_revision` from `patient_profiles` inner join `users` on `users`.`id` = `patient_profiles`.`user_id` inner join `care_links` on (`care_links`.`patient_id` = `patient_profiles`.`user_id` and `care_links`.`status` = 'active' and `care_links`.`report_consent` = true));