import { CommonActions, StackRouter } from '@react-navigation/native';
import { backOnlyOnce } from './back-only-once';

test('a screen goes back once, however often it asks', () => {
  const routeNames = ['Tabs', 'Chore', 'ChoreEditor'];
  const { getStateForAction } = backOnlyOnce(StackRouter({}));
  const back = (state, source) =>
    getStateForAction(
      state,
      { ...CommonActions.goBack(), source },
      { routeNames },
    );
  const routes = routeNames.map((name) => ({ name, key: name }));
  const once = back(
    {
      type: 'stack',
      key: 'stack',
      index: 2,
      routes,
      routeNames,
      preloadedRoutes: [],
    },
    'ChoreEditor',
  );
  expect(once.routes).toEqual(routes.slice(0, 2));
  expect(back(once, 'ChoreEditor').routes).toEqual(routes.slice(0, 2));
  expect(back(once, 'Chore').routes).toEqual(routes.slice(0, 1));
});
