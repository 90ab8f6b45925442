ALTER TABLE "bills" ADD COLUMN "weeks_of_month" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ALTER COLUMN "weeks_of_month" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "weeks_of_month" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "weeks_of_month" DROP DEFAULT;--> statement-breakpoint
CREATE TABLE "activity" (
	"flat_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activity_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"actor_id" uuid,
	"chore_id" uuid,
	"event" json NOT NULL,
	CONSTRAINT "activity_flat_id_position_pk" PRIMARY KEY("flat_id","position")
);
--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_chore_id_position_index" ON "activity" USING btree ("chore_id","position") WHERE chore_id is not null;--> statement-breakpoint
DELETE FROM "reset_codes" WHERE "tries_left" <= 0;--> statement-breakpoint
ALTER TABLE "reset_codes" DROP COLUMN "tries_left";--> statement-breakpoint
ALTER TABLE "reset_codes" DROP CONSTRAINT "reset_codes_pkey";--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_code_hash_pk" PRIMARY KEY("user_id","code_hash");--> statement-breakpoint
ALTER TABLE "memberships"
	ADD COLUMN "name_only" boolean,
	ADD COLUMN "stays" json,
	ADD COLUMN "absences" json,
	ADD COLUMN "pay_to" text,
	ADD COLUMN "claimed_id" uuid,
	ADD COLUMN "claimed_name" text,
	ADD COLUMN "merging_into" uuid,
	ADD COLUMN "successor_id" uuid,
	ADD COLUMN "removed" boolean DEFAULT false NOT NULL,
	ADD COLUMN "left_at" timestamp with time zone,
	ADD COLUMN "settled_on" date;--> statement-breakpoint
-- Nothing says when a leaver left, or whether they were removed: they get no stay, and only read their statement.
UPDATE "memberships" SET
	"name_only" = "users"."imported",
	"stays" = (CASE WHEN "status" = 'active' THEN '[{"from":null,"to":null}]' ELSE '[]' END)::json,
	"absences" = CASE WHEN "away_from" IS NULL OR "away_to" IS NULL THEN '[]'::json
		ELSE json_build_array(json_build_object('id', gen_random_uuid(), 'from', "away_from", 'to', "away_to")) END,
	"removed" = "status" = 'left'
FROM "users" WHERE "users"."id" = "memberships"."user_id";--> statement-breakpoint
ALTER TABLE "memberships"
	ALTER COLUMN "name_only" SET NOT NULL,
	ALTER COLUMN "stays" SET NOT NULL,
	ALTER COLUMN "absences" SET NOT NULL,
	DROP COLUMN "away_from",
	DROP COLUMN "away_to";--> statement-breakpoint
CREATE INDEX "merges_under_way" ON "memberships" USING btree ("flat_id") WHERE merging_into is not null;--> statement-breakpoint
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
CREATE INDEX "resplit_offers_flat_id_index" ON "resplit_offers" USING btree ("flat_id");--> statement-breakpoint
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
	DROP COLUMN "shares";--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "notes" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "notes" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "checklist" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "checklist" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "checked_steps" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "checked_steps" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "repeat_from" text DEFAULT 'due' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "repeat_from" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "passes_on" text DEFAULT 'turn' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "passes_on" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "turn_balances" jsonb DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "turn_balances" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "is_taken" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "is_taken" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "inherited_on" jsonb DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "inherited_on" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chore_completions" ADD COLUMN "is_cover" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "chore_completions" ALTER COLUMN "is_cover" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "owner_id" uuid;--> statement-breakpoint
ALTER TABLE "chores" ALTER COLUMN "due_day" DROP NOT NULL;--> statement-breakpoint
-- A swap whose turn has been done becomes a pair of turn balances; one whose turn is still open stays a swap.
UPDATE "chores" SET
	"owner_id" = coalesce(("rotation" ->> "rotation_index")::uuid, "assignee_id"),
	"is_taken" = "assignment" = 'anyone' AND "assignee_id" IS NOT NULL AND "status" = 'pending',
	"turn_balances" = CASE WHEN "swap" ->> 'stage' = 'owed'
		THEN jsonb_build_object("swap" ->> 'takerId', 1, "swap" ->> 'giverId', -1) ELSE '{}' END,
	"swap" = CASE WHEN "swap" ->> 'stage' = 'given' THEN "swap" END;--> statement-breakpoint
-- Only a chore's latest turn can be undone, so older undo points are never read.
UPDATE "chore_completions" SET "undo_point" = "undo_point" || jsonb_build_object(
	'turnBalances', CASE WHEN "undo_point" #>> '{swap,stage}' = 'owed'
		THEN jsonb_build_object("undo_point" #>> '{swap,takerId}', 1, "undo_point" #>> '{swap,giverId}', -1) ELSE '{}' END,
	'swap', CASE WHEN "undo_point" #>> '{swap,stage}' = 'given' THEN "undo_point" -> 'swap' END,
	'isTaken', "chores"."assignment" = 'anyone' AND "undo_point" ->> 'assigneeId' IS NOT NULL,
	'inheritedOn', '{}'::jsonb,
	'checkedTexts', '[]'::jsonb
)
FROM "chores"
WHERE "chores"."id" = "chore_completions"."chore_id" AND "chore_completions"."turn" = "chores"."turn" - 1;--> statement-breakpoint
CREATE TABLE "notices" (
	"flat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"fire_at" timestamp with time zone NOT NULL,
	"subject" jsonb NOT NULL,
	"from_id" uuid,
	"sent_at" timestamp with time zone NOT NULL,
	"is_seen" boolean DEFAULT false NOT NULL,
	"is_mailed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notices_flat_id_user_id_key_pk" PRIMARY KEY("flat_id","user_id","key")
);
--> statement-breakpoint
CREATE TABLE "confirmed_addresses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"address" text NOT NULL,
	"wants_mail" boolean NOT NULL,
	"server_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"flat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"secret" text NOT NULL,
	CONSTRAINT "calendar_feeds_flat_id_user_id_pk" PRIMARY KEY("flat_id","user_id"),
	CONSTRAINT "calendar_feeds_secret_unique" UNIQUE("secret")
);
--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmed_addresses" ADD CONSTRAINT "confirmed_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_user_id_index" ON "notices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_sent_at_index" ON "notices" USING btree ("sent_at");--> statement-breakpoint
ALTER TABLE "reminders"
	ADD COLUMN "interval" integer DEFAULT 1 NOT NULL,
	ADD COLUMN "weekdays" jsonb DEFAULT '[]' NOT NULL,
	ADD COLUMN "weeks_of_month" jsonb DEFAULT '[]' NOT NULL,
	ADD COLUMN "first_day" date;--> statement-breakpoint
ALTER TABLE "reminders"
	ALTER COLUMN "interval" DROP DEFAULT,
	ALTER COLUMN "weekdays" DROP DEFAULT,
	ALTER COLUMN "weeks_of_month" DROP DEFAULT;--> statement-breakpoint
UPDATE "reminders" SET "first_day" = "day" WHERE "last_sent_at" IS NULL;--> statement-breakpoint
CREATE INDEX "reminders_last_sent_at_index" ON "reminders" USING btree ("last_sent_at");--> statement-breakpoint
CREATE INDEX "shopping_history" ON "shopping_items" USING btree ("flat_id","position") WHERE removed_at is not null and bought_by is not null;--> statement-breakpoint
DELETE FROM "votes" USING "polls", "memberships"
WHERE "votes"."poll_id" = "polls"."id"
  AND "polls"."closed_at" IS NULL
  AND "memberships"."flat_id" = "polls"."flat_id"
  AND "memberships"."user_id" = "votes"."user_id"
  AND "memberships"."status" = 'left';
