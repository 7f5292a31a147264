CREATE TABLE `messages` (
	`thread_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`sequence_number` int unsigned NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`sender_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`text` varchar(2000) NOT NULL,
	`sent_at` datetime(3) NOT NULL,
	`read_at` datetime(3),
	`email_due_at` datetime(3),
	CONSTRAINT `messages_thread_id_sequence_number_pk` PRIMARY KEY(`thread_id`,`sequence_number`),
	CONSTRAINT `messages_client_id` UNIQUE(`thread_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `threads` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`clinician_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`last_sequence_number` int unsigned NOT NULL DEFAULT 0,
	`last_message_at` datetime(3),
	CONSTRAINT `threads_id` PRIMARY KEY(`id`),
	CONSTRAINT `threads_participants` UNIQUE(`patient_id`,`clinician_id`)
);
--> statement-breakpoint
ALTER TABLE `messages` ADD CONSTRAINT `messages_thread_id_threads_id_fk` FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `messages` ADD CONSTRAINT `messages_sender_id_users_id_fk` FOREIGN KEY (`sender_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `threads` ADD CONSTRAINT `threads_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `threads` ADD CONSTRAINT `threads_clinician_id_users_id_fk` FOREIGN KEY (`clinician_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `messages_unread` ON `messages` (`thread_id`,`read_at`,`sender_id`);--> statement-breakpoint
CREATE INDEX `messages_email_due_at` ON `messages` (`email_due_at`);