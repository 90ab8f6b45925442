import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';

/** A screen that is already closed cannot close the one beneath it, as a save that ends late would. */
export function backOnlyOnce<
  State extends NavigationState,
  Action extends NavigationAction,
>(stack: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isFromClosedScreen =
        action.source !== undefined &&
        !state.routes.some(({ key }) => key === action.source);
      return isFromClosedScreen && ['GO_BACK', 'POP'].includes(action.type)
        ? state
        : stack.getStateForAction(state, action, options);
    },
  };
}
