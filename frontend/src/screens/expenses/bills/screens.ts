export { StatementScreen as Statement } from '../balances/statement-screen';
export { PlanScreen as PaymentPlan } from '../settling/plan-screen';
export { SettleUpScreen as SettleUp } from '../settling/settle-up-screen';
export { BillsScreen as Bills } from './bills-screen';
export { BillEditorScreen as BillEditor } from './bill-editor-screen';
export { BillAmountScreen as BillAmount } from './bill-amount-screen';
