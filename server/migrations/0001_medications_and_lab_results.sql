ALTER TABLE `entries` MODIFY COLUMN `type` enum('glucose','carbs','insulin','activity','medication','a1c') NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` MODIFY COLUMN `unit` enum('mgdl','g','units','min','mg','mcg','tablets','percent','mmolmol') NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `medication_name` varchar(100);