import { getStateFromPath } from '@react-navigation/native';

/** Puts a screen's own tab under it, so that Back from a link or a reload leads there. */
export const stateWithTabBeneath: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const tabPath = /^(?:\/?app)?\/?[^/?]+/.exec(path)?.[0];
  if (state === undefined || tabPath === undefined) return state;
  const [beneath] = getStateFromPath(tabPath, config)?.routes ?? [];
  return beneath && state.routes.length > 1
    ? { ...state, routes: [beneath, ...state.routes.slice(1)] }
    : state;
};
