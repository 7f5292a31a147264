CREATE TABLE `ai_chat_agreements` (
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`agreed_at` datetime(3) NOT NULL,
	CONSTRAINT `ai_chat_agreements_patient_id` PRIMARY KEY(`patient_id`)
);
--> statement-breakpoint
CREATE TABLE `ai_chat_messages` (
	`sequence_number` bigint unsigned AUTO_INCREMENT NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`patient_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`role` enum('user','assistant') NOT NULL,
	`text` text NOT NULL,
	`screening_category` enum('crisis','urgent_medical','dose_request','none') NOT NULL,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `ai_chat_messages_sequence_number` PRIMARY KEY(`sequence_number`)
);
--> statement-breakpoint
CREATE TABLE `community_blocks` (
	`blocker_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`blocked_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `community_blocks_blocker_id_blocked_id_pk` PRIMARY KEY(`blocker_id`,`blocked_id`)
);
--> statement-breakpoint
CREATE TABLE `community_members` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`public_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`alias` varchar(24) NOT NULL,
	`guidelines_accepted_at` datetime(3),
	CONSTRAINT `community_members_user_id` PRIMARY KEY(`user_id`),
	CONSTRAINT `community_members_public_id` UNIQUE(`public_id`),
	CONSTRAINT `community_members_alias_unique` UNIQUE(`alias`)
);
--> statement-breakpoint
CREATE TABLE `moderation_actions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`post_id` char(36) character set ascii collate ascii_bin,
	`moderator_id` char(36) character set ascii collate ascii_bin,
	`action` enum('hide','restore','remove') NOT NULL,
	`report_count` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `moderation_actions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `post_reactions` (
	`post_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` enum('heart','hug','clap') NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `post_reactions_post_id_kind_user_id_pk` PRIMARY KEY(`post_id`,`kind`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `post_reports` (
	`post_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`reporter_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`reason` enum('harmful_advice','harassment','spam','self_harm','privacy','other') NOT NULL,
	`note` varchar(500),
	`created_at` datetime(3) NOT NULL,
	`dismissed_at` datetime(3),
	CONSTRAINT `post_reports_post_id_reporter_id_pk` PRIMARY KEY(`post_id`,`reporter_id`)
);
--> statement-breakpoint
CREATE TABLE `posts` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`author_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`parent_id` char(36) character set ascii collate ascii_bin,
	`topic` enum('need_support','win','question'),
	`text` text NOT NULL,
	`status` enum('visible','hidden','removed') NOT NULL DEFAULT 'visible',
	`queued_at` datetime(3),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `posts_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
ALTER TABLE `ai_chat_agreements` ADD CONSTRAINT `ai_chat_agreements_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `ai_chat_messages` ADD CONSTRAINT `ai_chat_messages_patient_id_users_id_fk` FOREIGN KEY (`patient_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `community_blocks` ADD CONSTRAINT `community_blocks_blocker_id_users_id_fk` FOREIGN KEY (`blocker_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `community_blocks` ADD CONSTRAINT `community_blocks_blocked_id_users_id_fk` FOREIGN KEY (`blocked_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `community_members` ADD CONSTRAINT `community_members_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moderation_actions` ADD CONSTRAINT `moderation_actions_post_id_posts_id_fk` FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moderation_actions` ADD CONSTRAINT `moderation_actions_moderator_id_users_id_fk` FOREIGN KEY (`moderator_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `post_reactions` ADD CONSTRAINT `post_reactions_post_id_posts_id_fk` FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `post_reactions` ADD CONSTRAINT `post_reactions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `post_reports` ADD CONSTRAINT `post_reports_post_id_posts_id_fk` FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `post_reports` ADD CONSTRAINT `post_reports_reporter_id_users_id_fk` FOREIGN KEY (`reporter_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `posts` ADD CONSTRAINT `posts_author_id_users_id_fk` FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `posts` ADD CONSTRAINT `posts_parent_id_posts_id_fk` FOREIGN KEY (`parent_id`) REFERENCES `posts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `moderation_actions_created_at` ON `moderation_actions` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `posts_parent` ON `posts` (`parent_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `posts_topic` ON `posts` (`topic`,`parent_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `posts_author` ON `posts` (`author_id`,`status`);--> statement-breakpoint
CREATE INDEX `posts_queue` ON `posts` (`queued_at`,`status`);