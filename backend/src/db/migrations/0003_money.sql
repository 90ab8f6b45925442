ALTER TABLE "entries" ADD COLUMN "kind" text DEFAULT 'expense' NOT NULL;--> statement-breakpoint
UPDATE "entries" SET "kind" = 'settlement' WHERE "receiver_id" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ALTER COLUMN "kind" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "extras" jsonb;--> statement-breakpoint
UPDATE "expense_edits" SET "before" = "before" || '{"kind": "expense"}', "after" = "after" || '{"kind": "expense"}';--> statement-breakpoint
CREATE INDEX "entries_flat_id_created_at_index" ON "entries" USING btree ("flat_id","created_at") WHERE receiver_id is not null;--> statement-breakpoint
CREATE INDEX "entries_bill_id_date_index" ON "entries" USING btree ("bill_id","date") WHERE bill_id is not null;--> statement-breakpoint
CREATE INDEX "entries_with_period" ON "entries" USING btree ("flat_id") WHERE extras -> 'period' is not null;--> statement-breakpoint
CREATE TABLE "named_splits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"name" text NOT NULL,
	"split" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "resplit_offers" (
	"expense_id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"shares" jsonb NOT NULL,
	"is_declined" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "named_splits" ADD CONSTRAINT "named_splits_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resplit_offers" ADD CONSTRAINT "resplit_offers_expense_id_entries_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resplit_offers" ADD CONSTRAINT "resplit_offers_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "named_splits_flat_id_index" ON "named_splits" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "resplit_offers_flat_id_index" ON "resplit_offers" USING btree ("flat_id");
