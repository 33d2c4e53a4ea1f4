CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`plus` integer DEFAULT false NOT NULL,
	`recoveryHash` text NOT NULL,
	`wrappedKey` text NOT NULL,
	`sequence` integer DEFAULT 0 NOT NULL,
	`bytes` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `blobs` (
	`accountId` text NOT NULL,
	`id` text NOT NULL,
	`sequence` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`size` integer NOT NULL,
	`ciphertext` text NOT NULL,
	PRIMARY KEY(`accountId`, `id`),
	FOREIGN KEY (`accountId`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `blobs_sequence` ON `blobs` (`accountId`,`sequence`);--> statement-breakpoint
CREATE TABLE `challenges` (
	`value` text PRIMARY KEY NOT NULL,
	`endsAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`accountId` text NOT NULL,
	`name` text NOT NULL,
	`publicKey` text NOT NULL,
	`secretHash` text NOT NULL,
	`approved` integer NOT NULL,
	`tokenHash` text,
	`sessionEndsAt` integer NOT NULL,
	`code` text,
	`requestEndsAt` integer,
	`denied` integer DEFAULT false NOT NULL,
	`grant` text,
	FOREIGN KEY (`accountId`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_tokenHash_unique` ON `devices` (`tokenHash`);--> statement-breakpoint
CREATE INDEX `devices_account` ON `devices` (`accountId`);--> statement-breakpoint
CREATE TABLE `passkeys` (
	`id` text PRIMARY KEY NOT NULL,
	`accountId` text NOT NULL,
	`publicKey` text NOT NULL,
	`counter` integer NOT NULL,
	FOREIGN KEY (`accountId`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `passkeys_account` ON `passkeys` (`accountId`);