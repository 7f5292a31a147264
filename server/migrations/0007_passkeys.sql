CREATE TABLE `passkey_challenges` (
	`challenge` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `passkey_challenges_challenge` PRIMARY KEY(`challenge`)
);
--> statement-breakpoint
CREATE TABLE `passkeys` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`credential_id` varchar(1364) character set ascii collate ascii_bin NOT NULL,
	`public_key` text NOT NULL,
	`signature_count` int unsigned NOT NULL,
	`device_name` varchar(80),
	`created_at` datetime(3) NOT NULL,
	`last_used_at` datetime(3),
	CONSTRAINT `passkeys_id` PRIMARY KEY(`id`),
	CONSTRAINT `passkeys_credential_id` UNIQUE(`credential_id`)
);
--> statement-breakpoint
ALTER TABLE `passkey_challenges` ADD CONSTRAINT `passkey_challenges_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `passkeys` ADD CONSTRAINT `passkeys_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `passkey_challenges_expires_at` ON `passkey_challenges` (`expires_at`);