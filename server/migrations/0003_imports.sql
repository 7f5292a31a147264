CREATE TABLE `imports` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`file_name` varchar(255) NOT NULL,
	`format` enum('dexcom_clarity','libreview','mysugr','evenday') NOT NULL,
	`timezone` varchar(64) NOT NULL,
	`entry_counts` text NOT NULL,
	`first_occurred_at` datetime(3) NOT NULL,
	`last_occurred_at` datetime(3) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `imports_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `entries` ADD `import_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `imports` ADD CONSTRAINT `imports_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `imports_history` ON `imports` (`patient_id`,`created_at`);