-- An unticked item kept the expense of its earlier purchase.
UPDATE "shopping_items" SET "expense_id" = NULL WHERE "bought_by" IS NULL AND "expense_id" IS NOT NULL;
