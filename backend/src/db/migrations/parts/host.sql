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
WHERE "event" ->> 'kind' = 'reminderEdited' AND "event" #>> '{after,repeat}' IS NOT NULL;
