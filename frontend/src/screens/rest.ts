// What the launch does without.
export * from './auth/screens';
export { ChoresScreen } from './chores/chores-screen';
export { ExpensesScreen } from './expenses/expenses-screen';
export * from './flat-screens';
export * from './people/setup-screens';
export { PollsScreen } from './polls/polls-screen';
export { ProfileScreen } from './profile/profile-screen';
export { InviteSheet } from './settings/invite-sheet';
export { ShoppingScreen } from './shopping/shopping-screen';
