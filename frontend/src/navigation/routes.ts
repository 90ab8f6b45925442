import { msg, type HistoryQuery } from '@flatmate/core';

export interface Route<Params> {
  /** A `msg`. */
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
  newTitle: string,
  editTitle: string,
): Route<Partial<Record<Id, string>> | undefined> {
  return route(path, (params) => (params?.[id] ? editTitle : newTitle));
}

type With<Id extends string> = Record<Id, string>;

interface ExpenseStart {
  description?: string;
  payerId?: string;
  potId?: string;
  shoppingItemIds?: string[];
  duplicateOf?: string;
  refundOf?: string;
  draftId?: string;
}

export const TAB_NAMES = [
  'Home',
  'Chores',
  'Expenses',
  'Shopping',
  'Polls',
  'Profile',
] as const;

export const TAB_TITLES: Record<(typeof TAB_NAMES)[number], string> = {
  Home: msg('Home|the first tab'),
  Chores: msg('Chores|a tab, ten letters at most'),
  Expenses: msg('Expenses|a tab, ten letters at most'),
  Shopping: msg('Shopping|a tab, ten letters at most'),
  Polls: msg('Polls|a tab, ten letters at most'),
  Profile: msg('Profile|a tab, ten letters at most'),
};

export const SIGNED_OUT_ROUTES = {
  SignIn: route('sign-in', msg('Sign in')),
  Reset: route('reset', msg('Reset password')),
};

export const SETUP_ROUTES = {
  FlatSetup: route('setup', msg('Flat setup')),
  FormerFlat: route<With<'flatId'> & { potId?: string }>(
    'former-flats/:flatId',
    msg('Former flat'),
  ),
};

/** What opens above the tabs. */
// prettier-ignore
export const FLAT_ROUTES = {
  Activity: route('activity', msg('Activity')),

  Chore: route<With<'choreId'>>('chores/:choreId', msg('Chore')),
  ChoreEditor: editor('chores/editor', 'choreId', msg('New chore'), msg('Edit chore')),
  WheelEditor: editor('chores/wheel', 'wheelId', msg('New wheel'), msg('Edit wheel')),
  Rota: route('chores/rota', msg('Rota')),
  Fairness: route('chores/fairness', msg('Fairness')),
  EvenOut: route('chores/even-out', msg('Even out the rota')),
  Absences: route<With<'userId'> | undefined>('chores/away', msg('Away')),

  AddExpense: route<ExpenseStart | undefined>('expenses/new', (start) => (start?.refundOf ? msg('Add refund') : msg('Add expense'))),
  Entry: route<With<'entryId'>>('expenses/entries/:entryId', msg('Details')),
  EditExpense: route<With<'entryId'>>('expenses/entries/:entryId/edit', msg('Edit expense')),
  Spending: route('expenses/spending', msg('Spending')),
  SearchHistory: route<Omit<HistoryQuery, 'cursor' | 'text'> | undefined>('expenses/search', msg('Search history')),
  Resplit: route('expenses/resplit', msg('Re-split')),
  Statement: route<With<'userId'> & { potId?: string }>('expenses/statements/:userId', msg('Statement')),
  PaymentPlan: route('expenses/plan', msg('Payment plan')),
  SettleUp: route<Partial<With<'fromId' | 'toId' | 'potId'>> | undefined>('expenses/settle', (params) => (params?.potId ? msg('Payment') : msg('Settle up'))),
  Bills: route('expenses/bills', msg('Recurring bills')),
  BillEditor: editor('expenses/bills/edit', 'billId', msg('New bill'), msg('Edit bill')),
  BillAmount: route<With<'billId'>>('expenses/bills/:billId/amount', msg('Bill amount')),
  StandingOrder: route<With<'toId'> | undefined>('expenses/bills/standing-order', msg('New standing order')),
  Pots: route('expenses/pots', msg('Pots|of money')),
  StartPot: route<{ kind?: 'deposit' } | undefined>('expenses/pots/new', msg('Start a pot')),
  Pot: route<With<'potId'>>('expenses/pots/:potId', msg('Pot|of money')),
  ImportExport: route('expenses/import', msg('Import and export')),
  ImportPreview: route('expenses/import/check', msg('Check the file')),

  FirstEvening: route('first-evening', msg('Set up the flat')),
  Member: route<With<'userId'>>('people/:userId', msg('Flatmate')),
  Newcomer: route<With<'userId'>>('people/:userId/moving-in', msg('Moving in')),
  Leaving: route<With<'userId'>>('people/:userId/moving-out', msg('Moving out')),
  Claims: route<With<'userId'>>('people/:userId/claims', msg('Wrong claim')),
  FormerFlat: SETUP_ROUTES.FormerFlat,
  Rooms: route('rooms', msg('Rooms')),
  Replace: route<With<'userId'> | undefined>('rooms/replace', msg('Replace a flatmate')),
  SwapRooms: route('rooms/swap', msg('Swap rooms')),
  SubLet: route<With<'userId'> | undefined>('rooms/sub-let', msg('Sub-let a room')),

  CreatePoll: route('polls/new', msg('Create poll')),
  Poll: route<With<'pollId'>>('polls/:pollId', msg('Poll')),
  Reminders: route('reminders', msg('Reminders')),
  ReminderEditor: editor('reminders/edit', 'reminderId', msg('New reminder'), msg('Edit reminder')),
  Settings: route('settings', msg('Settings')),
};
