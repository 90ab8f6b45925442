import type { Language } from '@flatmate/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { users } from '../schema/accounts.ts';

export async function storeLanguage(
  db: Db,
  { userId, language }: { userId: string; language: Language },
): Promise<void> {
  await db
    .update(users)
    .set({ language })
    .where(and(eq(users.id, userId), ne(users.language, language)));
}
