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
  people = replace(people::text, '"name": "Former flatmate"', '"name": ""')::jsonb;
