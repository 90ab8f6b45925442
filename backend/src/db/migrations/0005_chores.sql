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
WHERE "chores"."id" = "chore_completions"."chore_id" AND "chore_completions"."turn" = "chores"."turn" - 1;
