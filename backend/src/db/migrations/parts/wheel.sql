UPDATE "chores" SET "swap" = "swap" - 'stage', "kept_owner_id" = "owner_id" WHERE "swap" IS NOT NULL;--> statement-breakpoint
UPDATE "chores" SET "starter" = "starters"."name" FROM (VALUES
	('bathroom', 'Clean the bathroom'), ('kitchen', 'Clean the kitchen'), ('vacuum', 'Vacuum'),
	('floors', 'Mop the floors'), ('livingRoom', 'Tidy the living room'), ('bins', 'Take out the bins')
) AS "starters"("name", "title") WHERE "chores"."title" = "starters"."title";--> statement-breakpoint
UPDATE "chore_completions" SET
	"owner_id" = CASE WHEN "undo_point" #>> '{swap,takerId}' = "assignee_id"::text
		THEN ("undo_point" #>> '{swap,giverId}')::uuid ELSE "assignee_id" END,
	"undo_point" = ("undo_point" #- '{swap,stage}') || jsonb_build_object(
		'turn', "turn", 'movedFrom', NULL, 'keptOwnerId', NULL, 'ownedUntil', '{}'::jsonb, 'missed', NULL);--> statement-breakpoint
WITH "read" AS (
	SELECT "flat_id", "position", "side", regexp_match("event" #>> ARRAY["side", 'schedule'],
		'^(?:(Once)|(When needed)|Every (?:(\d+) )?(day|week|month)s?(?: on the (\d+|last)(?:st|nd|rd|th| day)| on (?:the ([a-z0-9, ]+) )?([MTWFS][a-z]{2}(?:(?:, | and )[MTWFS][a-z]{2})*))?( from the day it is done)?(?:, passing on each (week|month))?)$') AS "part"
	FROM "activity", unnest(ARRAY['before', 'after']) AS "side"
	WHERE "chore_id" IS NOT NULL AND "event" ->> 'kind' = 'choreEdited'
), "timings" AS (
	SELECT "flat_id", "position", jsonb_object_agg("side", jsonb_build_object(
		'frequency', CASE WHEN "part"[1] IS NOT NULL THEN 'once' WHEN "part"[2] IS NOT NULL THEN 'needed'
			WHEN "part"[4] = 'day' THEN 'daily' ELSE "part"[4] || 'ly' END,
		'interval', coalesce("part"[3]::int, 1),
		'dayOfMonth', replace("part"[5], 'last', '31')::int,
		'weeksOfMonth', to_jsonb(ARRAY(SELECT "week" FROM unnest(ARRAY['1st', '2nd', '3rd', '4th', 'last'], ARRAY[1, 2, 3, 4, -1])
			AS "weeks"("name", "week") WHERE strpos("part"[6], "name") > 0)),
		'weekdays', to_jsonb(ARRAY(SELECT "weekday" FROM unnest(ARRAY['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'])
			WITH ORDINALITY AS "days"("name", "weekday") WHERE strpos("part"[7], "name") > 0)),
		'repeatFrom', CASE WHEN "part"[8] IS NULL THEN 'due' ELSE 'done' END,
		'passesOn', coalesce("part"[9], 'turn'))) AS "timing"
	FROM "read" WHERE "part" IS NOT NULL GROUP BY "flat_id", "position" HAVING count(*) = 2
)
UPDATE "activity" SET "event" = jsonb_set(jsonb_set("event"::jsonb,
	'{before,schedule}', "timing" -> 'before'), '{after,schedule}', "timing" -> 'after')::json
FROM "timings" WHERE ("activity"."flat_id", "activity"."position") = ("timings"."flat_id", "timings"."position");
