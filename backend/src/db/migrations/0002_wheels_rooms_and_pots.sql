ALTER TABLE "users" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "pot_id" uuid;--> statement-breakpoint
ALTER TABLE "flats" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "code" text DEFAULT 'reminderDue' NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "params" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
UPDATE "notices" SET
	"code" = CASE
		WHEN "kind" = 'chore' AND "key" LIKE '%:needed' THEN 'choreNeeded'
		WHEN "kind" = 'chore' THEN 'turnToday'
		WHEN "kind" = 'bill' THEN 'amountAsked'
		WHEN "subject" ->> 'type' = 'debt' THEN 'debtNudged'
		WHEN "kind" = 'nudge' THEN 'turnNudged'
		ELSE 'reminderDue'
	END,
	"params" = CASE
		WHEN "kind" = 'reminder' THEN jsonb_build_object('title', "title")
		WHEN "kind" = 'bill' THEN jsonb_build_object('description', substring("title" from '^How much is “(.*)” this time\?$'))
		WHEN "subject" ->> 'type' = 'debt' THEN jsonb_build_object('amountMinor', regexp_replace("title", '[^0-9]', '', 'g')::bigint)
		ELSE jsonb_build_object('title', substring("title" from '^[^:]*: (.*)$'))
	END;--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "kind";--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "title";
