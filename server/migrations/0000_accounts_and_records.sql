CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`refresh_token_hash` char(64) NOT NULL,
	`previous_refresh_token_hash` char(64),
	`device_name` varchar(80),
	`created_at` datetime(3) NOT NULL,
	`refreshed_at` datetime(3) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` varchar(254) NOT NULL,
	`code_hash` char(64) NOT NULL,
	`attempt_count` tinyint NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_email` PRIMARY KEY(`email`)
);
--> statement-breakpoint
CREATE TABLE `care_links` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`clinician_id` char(36) character set ascii collate ascii_bin,
	`invite_email` varchar(254) NOT NULL,
	`status` enum('invited','active','revoked','removed') NOT NULL,
	`report_consent` boolean NOT NULL DEFAULT false,
	`consent_changed_at` datetime(3),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `care_links_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `device_tokens` (
	`token` varchar(255) NOT NULL,
	`platform` varchar(20) NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`session_id` char(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `device_tokens_token` PRIMARY KEY(`token`)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint unsigned NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`client_updated_at` datetime(3) NOT NULL,
	`type` enum('glucose','carbs','insulin','activity') NOT NULL,
	`value` decimal(6,2) NOT NULL,
	`unit` enum('mgdl','g','units','min') NOT NULL,
	`occurred_at` datetime(3) NOT NULL,
	`source` enum('manual','voice','import') NOT NULL,
	`note` varchar(1000),
	`glucose_context` enum('fasting','before_meal','after_meal','bedtime'),
	`insulin_name` varchar(100),
	`rxcui` varchar(10),
	`insulin_action_class` enum('rapid','short','intermediate','long','premixed','unknown'),
	`activity_kind` varchar(100),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `entries_patient_id_id_pk` PRIMARY KEY(`patient_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `mood_logs` (
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint unsigned NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`client_updated_at` datetime(3) NOT NULL,
	`score` tinyint NOT NULL,
	`tags` text NOT NULL,
	`note` varchar(1000),
	`occurred_at` datetime(3) NOT NULL,
	CONSTRAINT `mood_logs_patient_id_id_pk` PRIMARY KEY(`patient_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint unsigned NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`client_updated_at` datetime(3) NOT NULL,
	`type` enum('glucose_check','insulin','meal','activity','appointment','custom','medication') NOT NULL,
	`label` varchar(80) NOT NULL,
	`time` char(5) NOT NULL,
	`weekdays` text NOT NULL,
	`enabled` boolean NOT NULL,
	CONSTRAINT `reminders_patient_id_id_pk` PRIMARY KEY(`patient_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `superseded_versions` (
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`client_updated_at` datetime(3) NOT NULL,
	CONSTRAINT `superseded_versions_patient_id_id_client_updated_at_pk` PRIMARY KEY(`patient_id`,`id`,`client_updated_at`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint unsigned NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`client_updated_at` datetime(3) NOT NULL,
	`collection` enum('entries','moodLogs','reminders') NOT NULL,
	CONSTRAINT `tombstones_patient_id_collection_id_pk` PRIMARY KEY(`patient_id`,`collection`,`id`)
);
--> statement-breakpoint
CREATE TABLE `clinician_profiles` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`specialty` enum('physician','educator','dietitian','cardiology','psychology','ophthalmology','nephrology','lab','school_nurse','other') NOT NULL,
	`organization` varchar(120) NOT NULL,
	CONSTRAINT `clinician_profiles_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `patient_profiles` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`diabetes_type` enum('type1','type2','gestational','other') NOT NULL,
	`unit` enum('mgdl','mmoll') NOT NULL,
	`range_low` smallint NOT NULL,
	`range_high` smallint NOT NULL,
	`care_plan` text,
	`emergency_contact_name` varchar(80),
	`emergency_contact_phone` varchar(30),
	`sync_revision` bigint unsigned NOT NULL DEFAULT 0,
	CONSTRAINT `patient_profiles_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`email` varchar(254) NOT NULL,
	`role` enum('patient','clinician'),
	`display_name` varchar(80) NOT NULL DEFAULT '',
	`language` enum('en','es') NOT NULL DEFAULT 'en',
	`timezone` varchar(64) NOT NULL DEFAULT 'UTC',
	`is_moderator` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `care_links` ADD CONSTRAINT `care_links_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `care_links` ADD CONSTRAINT `care_links_clinician_id_users_id_fk` FOREIGN KEY (`clinician_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `device_tokens` ADD CONSTRAINT `device_tokens_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `device_tokens` ADD CONSTRAINT `device_tokens_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `entries` ADD CONSTRAINT `entries_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `mood_logs` ADD CONSTRAINT `mood_logs_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reminders` ADD CONSTRAINT `reminders_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `superseded_versions` ADD CONSTRAINT `superseded_versions_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tombstones` ADD CONSTRAINT `tombstones_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `clinician_profiles` ADD CONSTRAINT `clinician_profiles_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `patient_profiles` ADD CONSTRAINT `patient_profiles_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `sessions_expires_at` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `care_links_clinician` ON `care_links` (`clinician_id`,`patient_id`,`status`);--> statement-breakpoint
CREATE INDEX `care_links_invite_email` ON `care_links` (`invite_email`,`status`);--> statement-breakpoint
CREATE INDEX `entries_revision` ON `entries` (`patient_id`,`revision`);--> statement-breakpoint
CREATE INDEX `entries_report` ON `entries` (`patient_id`,`type`,`occurred_at`,`value`,`glucose_context`,`insulin_action_class`);--> statement-breakpoint
CREATE INDEX `mood_logs_revision` ON `mood_logs` (`patient_id`,`revision`);--> statement-breakpoint
CREATE INDEX `mood_logs_report` ON `mood_logs` (`patient_id`,`occurred_at`,`score`);--> statement-breakpoint
CREATE INDEX `tombstones_revision` ON `tombstones` (`patient_id`,`revision`);