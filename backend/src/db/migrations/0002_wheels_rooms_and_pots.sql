ALTER TABLE "users" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "flats" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;
