import { t } from '../language/translate.ts';
import type { NoticeEntries } from './entry.ts';

export interface ExpenseNotices {
  commentAdded: { description: string };
}

export const EXPENSE_NOTICES: NoticeEntries<ExpenseNotices> = {
  commentAdded: {
    kind: 'money',
    title: ({ description }) =>
      t('New comment on “{description}”', { description }),
  },
};
