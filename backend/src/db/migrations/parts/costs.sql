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
);
