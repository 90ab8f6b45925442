CREATE INDEX "shopping_history" ON "shopping_items" USING btree ("flat_id","position") WHERE removed_at is not null and bought_by is not null;--> statement-breakpoint
DELETE FROM "votes" USING "polls", "memberships"
WHERE "votes"."poll_id" = "polls"."id"
  AND "polls"."closed_at" IS NULL
  AND "memberships"."flat_id" = "polls"."flat_id"
  AND "memberships"."user_id" = "votes"."user_id"
  AND "memberships"."status" = 'left';
