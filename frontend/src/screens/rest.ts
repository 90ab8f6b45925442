// What the launch does without. A route's screen is named after it.
export { ActivityScreen } from './activity/activity-screen';
export { ResetScreen } from './auth/reset-screen';
export { SignInScreen } from './auth/sign-in-screen';
export { ChoreScreen } from './chores/chore-screen';
export { ChoresScreen } from './chores/chores-screen';
export { ChoreEditorScreen } from './chores/editor/editor-screen';
export { StatementScreen } from './expenses/balances/statement-screen';
export { BillAmountScreen } from './expenses/bills/bill-amount-screen';
export { BillEditorScreen } from './expenses/bills/bill-editor-screen';
export { BillsScreen } from './expenses/bills/bills-screen';
export { ExpensesScreen } from './expenses/expenses-screen';
export {
  AddExpenseScreen,
  EditExpenseScreen,
} from './expenses/form/expense-editor-screen';
export { EntryScreen } from './expenses/history/entry-screen';
export { SearchHistoryScreen } from './expenses/history/search-screen';
export { ResplitScreen } from './expenses/resplit/resplit-screen';
export { PaymentPlanScreen } from './expenses/settling/plan-screen';
export { SettleUpScreen } from './expenses/settling/settle-up-screen';
export { ImportExportScreen } from './import/import-export-screen';
export { ImportPreviewScreen } from './import/preview-screen';
export { AbsencesScreen } from './people/absences-screen';
export { FlatSetupScreen } from './people/arriving/flat-setup-screen';
export { NewcomerScreen } from './people/arriving/newcomer-screen';
export { ClaimsScreen } from './people/claims/claims-screen';
export { FirstEveningScreen } from './people/first-evening/first-evening-screen';
export { FormerFlatScreen } from './people/leaving/former-flat-screen';
export { LeavingScreen } from './people/leaving/leaving-screen';
export { MemberScreen } from './people/member/member-screen';
export { CreatePollScreen } from './polls/create-poll-screen';
export { PollScreen } from './polls/poll-screen';
export { PollsScreen } from './polls/polls-screen';
export { ProfileScreen } from './profile/profile-screen';
export { ReminderEditorScreen } from './reminders/reminder-editor-screen';
export { RemindersScreen } from './reminders/reminders-screen';
export { ReplaceScreen } from './rooms/replace-screen';
export { RoomsScreen } from './rooms/rooms-screen';
export { SubLetScreen } from './rooms/sub-let-screen';
export { SwapRoomsScreen } from './rooms/swap-screen';
export { EvenOutScreen } from './rota/even-out-screen';
export { FairnessScreen } from './rota/fairness-screen';
export { RotaScreen } from './rota/rota-screen';
export { InviteSheet } from './settings/invite-sheet';
export { SettingsScreen } from './settings/settings-screen';
export { ShoppingScreen } from './shopping/shopping-screen';
