import { signUp } from '../api-client.ts';
import { equalExpense, paymentBody, weeklyChore } from '../samples.ts';

/**
 * Who may call each route, and a valid request for it in a flat of at least three, given as
 * `{ flat, members, url }`. Records are made fresh by the admin, so `admin` also covers "only whoever made it".
 * A sample that is for one person only names them in `as`.
 */
type Audience = 'anyone' | 'account' | 'member' | 'admin';
type Sample = {
  id?: string;
  userId?: string;
  importId?: string;
  query?: object;
  body?: unknown;
  as?: any;
};
export type Route = [Audience, ((scene: any) => Sample | Promise<Sample>)?];

export const FAR_AHEAD = '2190-01-01';

export const cost = ({ members }) => equalExpense(members);
export const payment = ({ members }) =>
  paymentBody(members[2], members[0], 100);
export const bill = (scene) => ({
  ...cost(scene),
  frequency: 'monthly',
  dueDay: FAR_AHEAD,
});
export const poll = () => ({
  question: 'Paint the hall?',
  options: ['Yes', 'No'],
  multi: false,
});
export const reminder = () => ({
  title: 'Bin night',
  fireAt: `${FAR_AHEAD}T19:00:00Z`,
  repeat: 'weekly',
});

/** A fresh record, on which the admin has then called `action`. */
export const made = (path, bodyOf, action?) => async (scene) => {
  const record = await scene.members[0].post(path, bodyOf(scene));
  if (action) await scene.members[0].post(`${path}/${record.id}/${action}`);
  return record;
};
export const on =
  (make, rest = (_scene, _record) => ({})) =>
  async (scene) => {
    const record = await make(scene);
    return { id: record.id, ...rest(scene, record) };
  };
export const withBody = (bodyOf) => (scene, record?) => ({
  body: bodyOf(scene, record),
});
export const theFlat = ({ flat }) => flat;

export const chore = (action?) =>
  made(
    '/chores',
    ({ members }) => weeklyChore([members[0], members[2]]),
    action,
  );
export const expense = made('/expenses', cost);
export const item = (action?) =>
  made('/shopping', () => ({ name: 'Milk' }), action);
export const newcomer = ({ url }) => signUp(url, 'Newcomer');
