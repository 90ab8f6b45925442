import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from 'vitest';
import { createSend } from './http';
import { isRefusal } from './transport';

async function failureFrom(respond) {
  const server = createServer((_request, response) => respond(response)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const send = createSend(`http://127.0.0.1:${server.address().port}`, 'token');
  const failure = await send({
    method: 'POST',
    path: '/shopping',
    body: {},
    timeoutMs: 2_000,
  }).catch((error) => error);
  server.close().closeAllConnections();
  return { status: failure.status, dropsTheAction: isRefusal(failure) };
}

const page = (status) => (response) =>
  response.writeHead(status, { 'content-type': 'text/html' }).end('<p>Hello');
const refusal = (status) => (response) =>
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end('{"message":"No"}');

test.each([
  ['the server’s 404', refusal(404), 404, true],
  ['the server’s 401', refusal(401), 401, false],
  ['a proxy’s 404 page', page(404), 'unreachable', false],
  ['a Wi-Fi sign-in page', page(200), 'unreachable', false],
  ['a cut connection', (response) => response.destroy(), 'unreachable', false],
  ['silence', () => {}, 'timeout', false],
])('%s', async (_name, respond, status, dropsTheAction) => {
  expect(await failureFrom(respond)).toEqual({ status, dropsTheAction });
});
