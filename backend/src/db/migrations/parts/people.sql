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
WHERE "claimed_name" IS NOT NULL;
