import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START_TIME, startTestServer, type TestServer } from './test-server.ts';

/** One server for a spec file. Its clock goes back to the start before each test. */
export function useServer(options: Parameters<typeof startTestServer>[0] = {}) {
  const server = {} as TestServer;
  beforeAll(
    async () => void Object.assign(server, await startTestServer(options)),
  );
  beforeEach(() => server.setTime(options.now ?? START_TIME));
  afterAll(() => server.close());
  return server;
}
