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
WHERE "event" ->> 'kind' = 'choreEdited' AND "event" #>> '{after,schedule}' IS NOT NULL;
