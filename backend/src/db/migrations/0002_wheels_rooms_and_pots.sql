ALTER TABLE "users" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "kind" text DEFAULT 'expense' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "pot_id" uuid;--> statement-breakpoint
ALTER TABLE "flats" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "rooms" json DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "code" text DEFAULT 'reminderDue' NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "params" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "mail_due_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "mail_tries" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shopping_items" ADD COLUMN "repeat_of" uuid;--> statement-breakpoint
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
-- An unticked item kept the expense of its earlier purchase.
UPDATE "shopping_items" SET "expense_id" = NULL WHERE "bought_by" IS NULL AND "expense_id" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "kind";--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "title";--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "is_mailed";
