import { customType } from 'drizzle-orm/pg-core';

// Drizzle's own timestamp and jsonb columns mistreat a null given to a prepared query.

/** An instant as the API spells it, so that a row can be answered as it is. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

/** Give its shape with `.$type<…>()`. */
export const jsonDocument = customType<{
  data: unknown;
  driverData: string | null;
}>({
  dataType: () => 'jsonb',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});

/** For a document that queries never look into: text is much cheaper than jsonb to store and read whole. */
export const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'json',
  toDriver: (value) => JSON.stringify(value),
});
