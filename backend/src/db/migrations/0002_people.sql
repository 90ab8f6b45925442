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
CREATE INDEX "merges_under_way" ON "memberships" USING btree ("flat_id") WHERE merging_into is not null;
