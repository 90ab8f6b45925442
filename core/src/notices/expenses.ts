import { t } from '../language/translate.ts';
import type { NoticeEntries } from './entry.ts';

export interface ExpenseNotices {
  /** A payment has no description. */
  commentAdded: { description: string | null };
}

export const EXPENSE_NOTICES: NoticeEntries<ExpenseNotices> = {
  commentAdded: {
    kind: 'money',
    title: ({ description }) =>
      description
        ? t('New comment on “{description}”', { description })
        : t('New comment on a payment'),
  },
};
