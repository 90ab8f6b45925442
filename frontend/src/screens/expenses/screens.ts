export { AddExpenseScreen as AddExpense } from './form/expense-editor-screen';
export { EditExpenseScreen as EditExpense } from './form/expense-editor-screen';
export { EntryScreen as Entry } from './history/entry-screen';
export { SearchScreen as SearchHistory } from './history/search-screen';
export { ResplitScreen as Resplit } from './resplit/resplit-screen';
