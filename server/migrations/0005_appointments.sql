CREATE TABLE `appointments` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`slot_id` char(36) character set ascii collate ascii_bin,
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`clinician_id` char(36) character set ascii collate ascii_bin,
	`start` datetime(3) NOT NULL,
	`end` datetime(3) NOT NULL,
	`status` enum('booked','in_progress','cancelled','completed','missed') NOT NULL,
	`is_active` boolean GENERATED ALWAYS AS (if(status = 'cancelled', null, true)) STORED,
	`reason` varchar(500),
	`cancelled_by` enum('patient','clinician'),
	`patient_joined_at` datetime(3),
	`clinician_joined_at` datetime(3),
	`closed_at` datetime(3),
	`call_revision` int NOT NULL DEFAULT 0,
	`negotiation_id` char(36) character set ascii collate ascii_bin,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `appointments_id` PRIMARY KEY(`id`),
	CONSTRAINT `appointments_active_slot` UNIQUE(`slot_id`,`is_active`)
);
--> statement-breakpoint
CREATE TABLE `call_participants` (
	`appointment_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`role` enum('patient','clinician') NOT NULL,
	`socket_id` varchar(64) NOT NULL,
	`presence` enum('connected','disconnected','left') NOT NULL,
	`is_muted` boolean NOT NULL,
	`is_camera_off` boolean NOT NULL,
	CONSTRAINT `call_participants_appointment_id_role_pk` PRIMARY KEY(`appointment_id`,`role`)
);
--> statement-breakpoint
CREATE TABLE `slots` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`clinician_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`start` datetime(3) NOT NULL,
	`end` datetime(3) NOT NULL,
	CONSTRAINT `slots_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `appointments` ADD CONSTRAINT `appointments_slot_id_slots_id_fk` FOREIGN KEY (`slot_id`) REFERENCES `slots`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `appointments` ADD CONSTRAINT `appointments_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `appointments` ADD CONSTRAINT `appointments_clinician_id_users_id_fk` FOREIGN KEY (`clinician_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `call_participants` ADD CONSTRAINT `call_participants_appointment_id_appointments_id_fk` FOREIGN KEY (`appointment_id`) REFERENCES `appointments`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `slots` ADD CONSTRAINT `slots_clinician_id_users_id_fk` FOREIGN KEY (`clinician_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `appointments_patient` ON `appointments` (`patient_id`,`start`);--> statement-breakpoint
CREATE INDEX `appointments_clinician` ON `appointments` (`clinician_id`,`start`);--> statement-breakpoint
CREATE INDEX `appointments_status` ON `appointments` (`status`,`start`);--> statement-breakpoint
CREATE INDEX `call_participants_socket` ON `call_participants` (`socket_id`);--> statement-breakpoint
CREATE INDEX `slots_clinician` ON `slots` (`clinician_id`,`start`,`end`);