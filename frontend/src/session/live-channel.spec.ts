import { io } from 'socket.io-client';
import { openLiveChannel } from './live-channel';

jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ active: true, on() {}, close() {} })),
}));

test.each([
  ['http://pi.local:3000', 'http://pi.local:3000', '/socket.io'],
  [
    'https://example.org/our/flat',
    'https://example.org',
    '/our/flat/socket.io',
  ],
])('the live channel of %s', (serverUrl, origin, path) => {
  const close = openLiveChannel(serverUrl, 'token', {
    sync() {},
    noteOffline() {},
  });
  close();
  expect(io).toHaveBeenLastCalledWith(
    origin,
    expect.objectContaining({ path }),
  );
});
