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
WHERE "event" ->> 'kind' IN ('billEdited', 'billReviewed') AND json_typeof("event" #> '{after,schedule}') = 'string';
