ALTER TABLE "bills" ADD COLUMN "cost" jsonb;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "everyone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "covers" jsonb;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "end_day" date;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "review" jsonb;--> statement-breakpoint
UPDATE "bills" SET
	"cost" = jsonb_build_object('description', "description", 'amountMinor', "amount_minor", 'payerId', "payer_id", 'splitMethod', "split_method", 'shares', "shares"),
	"review" = CASE WHEN "status" = 'review' THEN '{"reason":"left","wasPaused":null}'::jsonb END;--> statement-breakpoint
ALTER TABLE "bills"
	ALTER COLUMN "cost" SET NOT NULL,
	ALTER COLUMN "everyone" DROP DEFAULT,
	DROP COLUMN "description",
	DROP COLUMN "amount_minor",
	DROP COLUMN "payer_id",
	DROP COLUMN "split_method",
	DROP COLUMN "shares";
