// Import this before the app's own modules, which must find these mocks.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';
import { App } from '../app-root';
import { answer } from '../feedback/confirm';
// The app loads this later and hides why that failed; here a missing stand-in is named at once.
import '../screens/rest';
import { followSession, startFromCache } from '../session/open-flat';
import { queryClient } from '../session/query-client';
import { endSession } from '../session/session';

// React Native's own networking does not run under Jest.
jest.mock('axios', () =>
  jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'),
);
jest.mock('socket.io-client', () => ({
  io: () => ({ active: true, on() {}, close() {} }),
}));

configure({ asyncUtilTimeout: 15_000 });

/** Starts the real server for this file's tests. What it returns is filled in before they run. */
export function withLivedInFlat() {
  const flat: any = {};
  const complaints = [];
  let server;

  beforeAll(async () => {
    server = fork(`${__dirname}/lived-in-server.mts`, {
      execArgv: ['--import', 'tsx'],
    });
    const exit = once(server, 'exit').then(() =>
      Promise.reject(new Error('The server did not start')),
    );
    const [started] = await Promise.race([once(server, 'message'), exit]);
    Object.assign(flat, started);
    queryClient.setDefaultOptions({
      queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
      mutations: {
        ...queryClient.getDefaultOptions().mutations,
        gcTime: Infinity,
      },
    });
    await startFromCache();
  });

  beforeEach(() => {
    // Syncs land whenever the server answers; any other complaint from React fails the test.
    jest.spyOn(console, 'error').mockImplementation((...words) => {
      if (!/act\(/.test(words[0])) complaints.push(words.join(' '));
    });
  });

  afterEach(() => {
    // A question that a failed test left open would cover the next one's screen.
    answer(false);
    expect(complaints.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    await endSession();
    await followSession();
    server.disconnect();
    await once(server, 'exit');
  });

  return flat;
}

export function launch(path = '') {
  Linking.getInitialURL.mockResolvedValue(`flatmate://${path}`);
  render(<App />);
}

export const find = (text) => screen.findAllByText(text);
export const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const ROW = { x: 0, width: 390, height: 80 };
const VIEWPORT = { width: 390, height: 700 };

/** Scrolls to the last row that is drawn. Nothing is laid out under Jest, so this reports sizes as a phone would. */
export function scrollToEnd() {
  const list = screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView');
  let height = 0;
  for (const cell of list.findAll(({ props }) => props.onCellLayout)) {
    const y = cell.props.index * ROW.height;
    const [view] = cell.findAllByType('View');
    fireEvent(view, 'layout', { nativeEvent: { layout: { ...ROW, y } } });
    height = y + ROW.height;
  }
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', ROW.width, height);
  fireEvent.scroll(list, {
    nativeEvent: {
      layoutMeasurement: VIEWPORT,
      contentSize: { width: ROW.width, height },
      contentOffset: { x: 0, y: height - VIEWPORT.height },
    },
  });
}
