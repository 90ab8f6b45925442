CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL
);--> statement-breakpoint
CREATE TABLE "photo_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "photos_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"added_by" uuid NOT NULL,
	"byte_count" integer NOT NULL
);--> statement-breakpoint
CREATE TABLE "import_overlaps" (
	"entry_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	CONSTRAINT "import_overlaps_entry_id_import_id_pk" PRIMARY KEY("entry_id","import_id")
);--> statement-breakpoint
CREATE TABLE "bill_rosters" (
	"bill_id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"roster" json NOT NULL
);--> statement-breakpoint
CREATE TABLE "recounts" (
	"expense_id" uuid PRIMARY KEY NOT NULL,
	"flat_id" uuid NOT NULL,
	"bytes" integer NOT NULL,
	"warrant" jsonb,
	"edited_by" uuid NOT NULL
);--> statement-breakpoint
CREATE TABLE "spending" (
	"flat_id" uuid NOT NULL,
	"month" text NOT NULL,
	"category" text NOT NULL,
	"source_id" uuid NOT NULL,
	"total_minor" bigint NOT NULL,
	"shares" jsonb NOT NULL,
	CONSTRAINT "spending_flat_id_month_category_source_id_pk" PRIMARY KEY("flat_id","month","category","source_id")
);--> statement-breakpoint
DROP INDEX "entries_with_period";--> statement-breakpoint
DROP INDEX "reminders_last_sent_at_index";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "password_change_key" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "deleted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "kind" text DEFAULT 'expense' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "pauses" jsonb;--> statement-breakpoint
ALTER TABLE "chore_completions" ADD COLUMN "owner_id" uuid;--> statement-breakpoint
ALTER TABLE "chore_completions" ADD COLUMN "recorded_by" uuid;--> statement-breakpoint
ALTER TABLE "chore_completions" ADD COLUMN "missed_by_id" uuid;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "starter" text;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "moved_from" date;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "pause" jsonb;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "wheel_id" uuid;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "dealt_from" date;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "handed_on" jsonb DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "kept_owner_id" uuid;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "owned_until" jsonb DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "missed" jsonb;--> statement-breakpoint
ALTER TABLE "chores" ADD COLUMN "catch_up_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "pot_id" uuid;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "comment_count" integer;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "photo_count" integer;--> statement-breakpoint
ALTER TABLE "expense_edits" ADD COLUMN "causes" jsonb;--> statement-breakpoint
ALTER TABLE "resplit_offers" ADD COLUMN "differences" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "flats" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "flats" ADD COLUMN "wheels" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "former_selves" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "claim" jsonb;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "statement_code" text;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "untraced_rows" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "code" text DEFAULT 'reminderDue' NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "params" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "mail_due_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "mail_tries" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shopping_items" ADD COLUMN "repeat_of" uuid;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_files" ADD CONSTRAINT "photo_files_id_photos_id_fk" FOREIGN KEY ("id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_overlaps" ADD CONSTRAINT "import_overlaps_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_overlaps" ADD CONSTRAINT "import_overlaps_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_rosters" ADD CONSTRAINT "bill_rosters_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recounts" ADD CONSTRAINT "recounts_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spending" ADD CONSTRAINT "spending_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "comments_entry_id_index" ON "comments" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "comments_flat_id_index" ON "comments" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "photos_entry_id_index" ON "photos" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "photos_flat_id_index" ON "photos" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "import_overlaps_import_id_index" ON "import_overlaps" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "bill_rosters_flat_id_index" ON "bill_rosters" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "recounts_flat_id_index" ON "recounts" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "chores_catch_up_at_index" ON "chores" USING btree ("catch_up_at") WHERE catch_up_at is not null;--> statement-breakpoint
CREATE INDEX "entries_by_period" ON "entries" USING btree ("flat_id",(extras -> 'period' ->> 'to'),(extras -> 'period' ->> 'from')) WHERE extras -> 'period' is not null;--> statement-breakpoint
CREATE INDEX "entries_fixed_by_merge" ON "entries" USING btree ("flat_id") WHERE extras ? 'sharedAs';--> statement-breakpoint
CREATE UNIQUE INDEX "statement_codes" ON "memberships" USING btree ("statement_code") WHERE statement_code is not null;--> statement-breakpoint
CREATE INDEX "notices_to_mail" ON "notices" USING btree ("mail_due_at") WHERE mail_due_at is not null;--> statement-breakpoint
-- An entry is for everyone if it is split equally among exactly its residents, or if a bill for everyone posted it
-- and no edit took anyone out. No share changes.
UPDATE "entries" SET "extras" = coalesce("extras", '{}'::jsonb) || '{"everyone": true}'::jsonb
WHERE (
  "split_method" = 'equal'
  AND ARRAY(
    SELECT (sharer ->> 'userId')::uuid
    FROM jsonb_array_elements(coalesce("extras" -> 'participants', "shares")) sharer ORDER BY 1
  ) = ARRAY(
    SELECT DISTINCT m."user_id" FROM "memberships" m, json_array_elements(m."stays") stay
    WHERE m."flat_id" = "entries"."flat_id"
      AND coalesce((stay ->> 'from')::date <= coalesce(("extras" #>> '{period,to}')::date, "date"), true)
      AND coalesce((stay ->> 'to')::date >= coalesce(("extras" #>> '{period,from}')::date, "date"), true)
    ORDER BY 1
  )
) OR (
  "split_method" <> 'exact'
  AND "bill_id" IN (SELECT "id" FROM "bills" WHERE "everyone")
  AND NOT EXISTS (
    SELECT FROM "expense_edits" edit, jsonb_array_elements(edit."before" -> 'shares') sharer
    WHERE edit."expense_id" = "entries"."id"
      AND NOT edit."after" -> 'shares' @> jsonb_build_array(jsonb_build_object('userId', sharer -> 'userId'))
  )
);--> statement-breakpoint
-- Search holds only what people typed, without apostrophes or hyphens.
UPDATE entries SET search_text = CASE kind
  WHEN 'settlement' THEN ''
  ELSE replace(replace(replace(translate(
    CASE kind WHEN 'refund' THEN regexp_replace(search_text, '\nrefund$', '') ELSE search_text END,
    'øł''‘’ʼ`‐–-', 'ol'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
END WHERE kind <> 'expense' OR search_text ~ '[ßæœøł''‘’ʼ`‐–-]';--> statement-breakpoint
INSERT INTO spending (flat_id, month, category, source_id, total_minor, shares)
SELECT flat_id, month, 'other', source_id, sum(minor), coalesce(jsonb_object_agg("userId", minor) FILTER (WHERE minor <> 0), '{}')
FROM (
  SELECT flat_id, to_char(date, 'YYYY-MM') AS month, coalesce(import_id, flat_id) AS source_id, "userId",
    sum(CASE kind WHEN 'refund' THEN -"shareMinor" ELSE "shareMinor" END) AS minor
  FROM entries, jsonb_to_recordset(shares) AS share("userId" text, "shareMinor" int)
  WHERE deleted_at IS NULL GROUP BY 1, 2, 3, 4
) by_person GROUP BY 1, 2, 4;--> statement-breakpoint
-- An import keeps only a digest of each description, and no name of a deleted account.
UPDATE import_batches SET "rows" = (
  SELECT jsonb_agg(line || jsonb_build_object('description', CASE WHEN (line -> 'isPayment')::boolean THEN ''
    ELSE left(encode(sha256(convert_to(line ->> 'description', 'UTF8')), 'base64'), 20) END) ORDER BY place)
  FROM jsonb_array_elements("rows") WITH ORDINALITY AS lines(line, place)
);--> statement-breakpoint
UPDATE imports SET file_name = ''
WHERE file_name = 'Splitwise export' OR people @> '[{"name": "Former flatmate"}]'
  OR created_by IN (SELECT id FROM users WHERE email IS NULL);--> statement-breakpoint
UPDATE imports SET untraced_rows = known_rows,
  people = replace(people::text, '"name": "Former flatmate"', '"name": ""')::jsonb;--> statement-breakpoint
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
	END;
--> statement-breakpoint
-- Reads a schedule as 1.1 worded it. Any other text stays as it is.
CREATE OR REPLACE FUNCTION pg_temp.schedule_of(words text) RETURNS jsonb LANGUAGE sql AS $$
	SELECT CASE WHEN words !~ '^(Once|When needed|Every (\d+ )?(day|week|month)s?( on( (the|and|last|day|\d+\w\w|[A-Z]\w\w),?)+)?)$' THEN to_jsonb(words)
	ELSE jsonb_build_object(
		'frequency', CASE
			WHEN words = 'Once' THEN 'once'
			WHEN words = 'When needed' THEN 'needed'
			WHEN words ~ 'month' THEN 'monthly'
			WHEN words ~ 'week' THEN 'weekly'
			ELSE 'daily'
		END,
		'interval', coalesce(substring(words from '^Every (\d+)')::int, 1),
		'weekdays', ARRAY(
			SELECT n FROM unnest('{Mon,Tue,Wed,Thu,Fri,Sat,Sun}'::text[]) WITH ORDINALITY AS days (word, n)
			WHERE words ~ word ORDER BY n
		),
		'weeksOfMonth', ARRAY(
			SELECT n FROM unnest('{1st,2nd,3rd,4th,last}'::text[], '{1,2,3,4,-1}'::int[]) AS weeks (word, n)
			WHERE words ~ (' ' || word || '.* [A-Z]') ORDER BY strpos(words, word)
		),
		'dayOfMonth', CASE WHEN words ~ 'last day$' THEN 31 ELSE substring(words from 'the (\d+)\w\w$')::int END
	) END
$$;--> statement-breakpoint
UPDATE "activity" SET "event" = jsonb_set("event"::jsonb, '{repeat}', pg_temp.schedule_of("event" ->> 'repeat'))::json
WHERE "event" ->> 'kind' = 'reminderSet';--> statement-breakpoint
UPDATE "activity" SET "event" = jsonb_set(
	jsonb_set("event"::jsonb, '{before,repeat}', pg_temp.schedule_of("event" #>> '{before,repeat}')),
	'{after,repeat}', pg_temp.schedule_of("event" #>> '{after,repeat}')
)::json
WHERE "event" ->> 'kind' = 'reminderEdited' AND "event" #>> '{after,repeat}' IS NOT NULL;--> statement-breakpoint
-- A bill for everyone by shares keeps the weights that 1.1 would have posted. There, someone without one took over
-- from whoever last moved out before they came, or else got the average.
DO $$
DECLARE
  bill record;
  stay record;
  weights jsonb;
  vacated jsonb;
  average integer;
  place integer;
  weight integer;
BEGIN
  FOR bill IN SELECT "id", "flat_id", "cost" FROM "bills" WHERE "everyone" AND "cost" ->> 'splitMethod' = 'shares' LOOP
    SELECT coalesce(jsonb_object_agg(share ->> 'userId', share -> 'weight'), '{}'), greatest(1, round(avg((share ->> 'weight')::numeric)))
      INTO weights, average FROM jsonb_array_elements(bill."cost" -> 'shares') share;
    vacated := '[]';
    FOR stay IN
      SELECT m."user_id"::text AS user_id, coalesce(s.value ->> 'from', '') AS first_day, s.value ->> 'to' AS last_day
      FROM "memberships" m, json_array_elements(m."stays") s
      WHERE m."flat_id" = bill."flat_id" ORDER BY 2, m."join_order"
    LOOP
      SELECT room.ordinality - 1 INTO place FROM jsonb_array_elements(vacated) WITH ORDINALITY room
        WHERE room.value ->> 'to' <= stay.first_day ORDER BY room.value ->> 'to' DESC, room.ordinality LIMIT 1;
      weight := coalesce((weights ->> stay.user_id)::integer, (vacated -> place ->> 'weight')::integer, average);
      weights := weights || jsonb_build_object(stay.user_id, weight);
      vacated := coalesce(vacated - place, vacated);
      IF stay.last_day IS NOT NULL THEN
        vacated := vacated || jsonb_build_object('weight', weight, 'to', stay.last_day);
      END IF;
    END LOOP;
    UPDATE "bills" SET "cost" = jsonb_set("cost", '{shares}', (
      SELECT coalesce(jsonb_agg(jsonb_build_object('userId', m."user_id", 'weight', weights -> m."user_id"::text, 'shareMinor', 0) ORDER BY m."join_order"), '[]')
      FROM "memberships" m WHERE m."flat_id" = bill."flat_id" AND weights ? m."user_id"::text
    )) WHERE "id" = bill."id";
  END LOOP;
END $$;--> statement-breakpoint
-- Someone joined a bill after the last of its entries that never named them.
INSERT INTO "bill_rosters" ("bill_id", "flat_id", "roster")
SELECT b."id", b."flat_id", json_strip_nulls(json_agg(json_build_object(
  'userId', sharer ->> 'userId',
  'weight', (sharer ->> 'weight')::float8 / 10 ^ coalesce((b."cost" ->> 'weightDecimals')::integer, 0),
  'joinedAfter', (
    SELECT max(e."date") FROM "entries" e
    WHERE e."bill_id" = b."id" AND strpos(e."shares"::text, sharer ->> 'userId') = 0
      AND NOT EXISTS (SELECT FROM "expense_edits" edit WHERE edit."expense_id" = e."id" AND strpos(edit."before" ->> 'shares', sharer ->> 'userId') > 0)
  )
)))
FROM "bills" b, jsonb_array_elements(coalesce(b."cost" -> 'participants', b."cost" -> 'shares')) sharer
GROUP BY b."id";--> statement-breakpoint
-- The offers become whatever a fresh count finds. With no warrant, no share changes.
INSERT INTO "recounts" ("expense_id", "flat_id", "bytes", "edited_by")
SELECT "id", "flat_id", 500 + pg_column_size("extras"), "created_by" FROM "entries"
WHERE "deleted_at" IS NULL AND ("extras" ? 'period' OR ("extras" ? 'everyone' AND "bill_id" IS NOT NULL));
--> statement-breakpoint
UPDATE "activity" SET "event" = jsonb_set(
  jsonb_set("event"::jsonb, '{before,schedule}', pg_temp.schedule_of("event" #>> '{before,schedule}')),
  '{after,schedule}', pg_temp.schedule_of("event" #>> '{after,schedule}')
)::json
WHERE "event" ->> 'kind' IN ('billEdited', 'billReviewed') AND json_typeof("event" #> '{after,schedule}') = 'string';--> statement-breakpoint
UPDATE "users" SET "deleted" = true, "display_name" = ''
WHERE "email" IS NULL AND NOT EXISTS (SELECT FROM "memberships" WHERE "user_id" = "users"."id" AND "name_only");--> statement-breakpoint
UPDATE "memberships" SET "former_selves" = json_build_array(json_build_object('userId', "claimed_id", 'displayName', "claimed_name"))
WHERE "claimed_id" IS NOT NULL AND NOT EXISTS (SELECT FROM "users" WHERE "id" = "claimed_id" AND ("email" IS NOT NULL OR "deleted"));--> statement-breakpoint
UPDATE "memberships" SET "claim" = jsonb_build_object(
	'nameId', "claimed_id",
	'claimedAt', to_char(coalesce(
		(SELECT max("at") FROM "activity" WHERE "activity"."flat_id" = "memberships"."flat_id" AND "actor_id" = "user_id" AND "event" ->> 'kind' = 'memberJoined'),
		"joined_at"
	) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
	'name', jsonb_build_object('status', "status", 'stays', "stays", 'absences', "absences", 'rooms', "rooms", 'payTo', "pay_to")
)
WHERE "claimed_name" IS NOT NULL;--> statement-breakpoint
-- An unticked item kept the expense of its earlier purchase.
UPDATE "shopping_items" SET "expense_id" = NULL WHERE "bought_by" IS NULL AND "expense_id" IS NOT NULL;--> statement-breakpoint
UPDATE "chores" SET "swap" = "swap" - 'stage', "kept_owner_id" = "owner_id" WHERE "swap" IS NOT NULL;--> statement-breakpoint
UPDATE "chores" SET "starter" = "starters"."name" FROM (VALUES
	('bathroom', 'Clean the bathroom'), ('kitchen', 'Clean the kitchen'), ('vacuum', 'Vacuum'),
	('floors', 'Mop the floors'), ('livingRoom', 'Tidy the living room'), ('bins', 'Take out the bins')
) AS "starters"("name", "title") WHERE "chores"."title" = "starters"."title";--> statement-breakpoint
UPDATE "chore_completions" SET
	"owner_id" = CASE WHEN "undo_point" #>> '{swap,takerId}' = "assignee_id"::text
		THEN ("undo_point" #>> '{swap,giverId}')::uuid ELSE "assignee_id" END,
	"undo_point" = ("undo_point" #- '{swap,stage}') || jsonb_build_object(
		'turn', "turn", 'movedFrom', NULL, 'keptOwnerId', NULL, 'ownedUntil', '{}'::jsonb, 'handedOn', '{}'::jsonb, 'missed', NULL);--> statement-breakpoint
CREATE OR REPLACE FUNCTION pg_temp.timing_of(words text) RETURNS jsonb LANGUAGE sql AS $$
	SELECT CASE WHEN jsonb_typeof(schedule) = 'string' THEN to_jsonb(words) ELSE schedule || jsonb_build_object(
		'repeatFrom', CASE WHEN words ~ 'it is done' THEN 'done' ELSE 'due' END,
		'passesOn', coalesce(substring(words from 'passing on each (week|month)$'), 'turn')
	) END
	FROM pg_temp.schedule_of(regexp_replace(words, ' from the day it is done|, passing on each (week|month)$', '', 'g')) AS schedule
$$;--> statement-breakpoint
UPDATE "activity" SET "event" = jsonb_set(
	jsonb_set("event"::jsonb, '{before,schedule}', pg_temp.timing_of("event" #>> '{before,schedule}')),
	'{after,schedule}', pg_temp.timing_of("event" #>> '{after,schedule}')
)::json
WHERE "event" ->> 'kind' = 'choreEdited' AND "event" #>> '{after,schedule}' IS NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "claimed_id";--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "claimed_name";--> statement-breakpoint
ALTER TABLE "imports" DROP COLUMN "known_rows";--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "kind";--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "title";--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "is_mailed";
