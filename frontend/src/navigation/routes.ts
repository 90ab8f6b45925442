export interface Route<Params> {
  title: string | ((params: Params) => string);
  /** Under /app/, such as `chores/:choreId`. Other params go in the query. */
  path: string;
}

function route<Params = undefined>(
  path: string,
  title: Route<Params>['title'],
): Route<Params> {
  return { path, title };
}

/** Makes a new one, unless the param names one to edit. */
function editor<Id extends string>(
  path: string,
  id: Id,
  noun: string,
): Route<Partial<Record<Id, string>> | undefined> {
  return route(path, (params) => `${params?.[id] ? 'Edit' : 'New'} ${noun}`);
}

type With<Id extends string> = Record<Id, string>;

interface ExpenseStart {
  description?: string;
  payerId?: string;
  shoppingItemIds?: string[];
  duplicateOf?: string;
}

export const TAB_NAMES = [
  'Home',
  'Chores',
  'Expenses',
  'Shopping',
  'Polls',
  'Profile',
] as const;

export const SIGNED_OUT_ROUTES = {
  SignIn: route('sign-in', 'Sign in'),
  Reset: route('reset', 'Reset password'),
};

export const SETUP_ROUTES = {
  FlatSetup: route('setup', 'Flat setup'),
  FormerFlat: route<With<'flatId'>>('former-flats/:flatId', 'Former flat'),
};

/** What opens above the tabs. */
// prettier-ignore
export const FLAT_ROUTES = {
  Activity: route('activity', 'Activity'),

  Chore: route<With<'choreId'>>('chores/:choreId', 'Chore'),
  ChoreEditor: editor('chores/editor', 'choreId', 'chore'),
  Rota: route('chores/rota', 'Rota'),
  Fairness: route('chores/fairness', 'Fairness'),
  EvenOut: route('chores/even-out', 'Even out the rota'),
  Absences: route<With<'userId'> | undefined>('chores/away', 'Away'),

  AddExpense: route<ExpenseStart | undefined>('expenses/new', 'Add expense'),
  Entry: route<With<'entryId'>>('expenses/entries/:entryId', 'Details'),
  EditExpense: route<With<'entryId'>>('expenses/entries/:entryId/edit', 'Edit expense'),
  SearchHistory: route('expenses/search', 'Search history'),
  Resplit: route('expenses/resplit', 'Re-split'),
  Statement: route<With<'userId'>>('expenses/statements/:userId', 'Statement'),
  PaymentPlan: route('expenses/plan', 'Payment plan'),
  SettleUp: route<With<'fromId' | 'toId'> | undefined>('expenses/settle', 'Settle up'),
  Bills: route('expenses/bills', 'Recurring bills'),
  BillEditor: editor('expenses/bills/edit', 'billId', 'bill'),
  BillAmount: route<With<'billId'>>('expenses/bills/:billId/amount', 'Bill amount'),
  ImportExport: route('expenses/import', 'Import and export'),
  ImportPreview: route('expenses/import/check', 'Check the file'),

  FirstEvening: route('first-evening', 'Set up the flat'),
  Member: route<With<'userId'>>('people/:userId', 'Flatmate'),
  Newcomer: route<With<'userId'>>('people/:userId/moving-in', 'Moving in'),
  Leaving: route<With<'userId'>>('people/:userId/moving-out', 'Moving out'),
  FormerFlat: SETUP_ROUTES.FormerFlat,

  CreatePoll: route('polls/new', 'Create poll'),
  Poll: route<With<'pollId'>>('polls/:pollId', 'Poll'),
  Reminders: route('reminders', 'Reminders'),
  ReminderEditor: editor('reminders/edit', 'reminderId', 'reminder'),
  Settings: route('settings', 'Settings'),
};
