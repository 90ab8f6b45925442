import { beforeAll, expect, it } from 'vitest';
import {
  documentedRoutes,
  dumpText,
  ROUTES,
  sampleRequest,
} from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
let operations;
beforeAll(
  async () => void (operations = await documentedRoutes(server.stranger)),
);

// As JSON text, since some cannot be stringified.
const NESTED = '['.repeat(20_000) + ']'.repeat(20_000);
const DAMAGE = {
  string: [
    '7',
    'true',
    '{}',
    '["a"]',
    '"a\\u0000bcdefgh"',
    `"${'x'.repeat(5_000)}"`,
    NESTED,
  ],
  integer: [
    '"7"',
    'true',
    '{}',
    '1.5',
    '1e400',
    '-1e30',
    '9007199254740993',
    NESTED,
  ],
  boolean: ['"true"', '1', '[]', NESTED],
  array: ['"a"', '7', '{"length":1}', '[null]', NESTED],
  object: ['"a"', '7', '[]', NESTED],
};
/** These may be accepted or refused, but must not break the server. */
const ODDITIES = {
  string: [
    'null',
    '""',
    '"\\ud800"',
    `"'; drop table flats; -- %_\\\\"`,
    '"0000-01-01"',
    '"1970-01-01"',
    '"2199-12-31"',
    '"2027-02-30"',
    '"1970-01-01T00:00:00+23:59"',
    '"2199-12-31T23:59:59.999999-23:59"',
    '"__proto__"',
  ],
  integer: ['null', '0', '-1', '365', '2147483648', '9007199254740991'],
  boolean: ['null'],
  array: ['null', '[]'],
  object: [
    'null',
    '{}',
    '{"__proto__":{"turn":1},"constructor":{"prototype":{}}}',
  ],
};
const ODD_QUERIES = [
  '',
  '%00',
  '%ff',
  '-1',
  '1e400',
  '9'.repeat(30),
  '0_0',
  "'%25_%5C",
  'x'.repeat(3_000),
];

/** Every place that a schema describes, with the type that belongs there. */
function* placesIn({ anyOf, ...plain }, path = []) {
  const schema = anyOf?.[0] ?? plain;
  yield { path, type: [schema.type].flat()[0] };
  for (const [name, property] of Object.entries<any>(schema.properties ?? {})) {
    yield* placesIn(property, [...path, name]);
  }
  if (schema.items) yield* placesIn(schema.items, [...path, 0]);
}

function withJsonAt(body, path, json) {
  const put = (value, [key, ...rest]) =>
    key === undefined
      ? '<here>'
      : Object.assign(key === 0 ? [...(value ?? [])] : { ...value }, {
          [key]: put(value?.[key], rest),
        });
  return JSON.stringify(put(body, path)).replace('"<here>"', () => json);
}

it.each(Object.keys(ROUTES))('%s', async (route) => {
  const scene = { url: server.url, ...(await server.createFlat()) };
  const {
    method,
    path,
    body,
    as = scene.members[0],
  } = await sampleRequest(route, scene);
  const { requestBody, parameters } = operations[route];
  const schema = requestBody?.content['application/json']?.schema;
  const places = schema ? [...placesIn(schema)] : [];
  const bodiesFrom = (kinds) =>
    places.flatMap((place) =>
      kinds[place.type].map((json) => withJsonAt(body, place.path, json)),
    );
  const describe = (request, answer) =>
    `${request.path.slice(0, 200)} ${request.body?.slice?.(0, 400)} → ${JSON.stringify(answer.body).slice(0, 200)}`;

  const damaged = [
    ...bodiesFrom(DAMAGE),
    ...(requestBody
      ? ['{"cut', '\u0000', Buffer.from([0x22, 0xff, 0x22])]
      : []),
  ].map((text) => ({ path, body: text }));
  if (/[0-9a-f-]{36}/.test(path)) {
    damaged.push(
      ...['7', '%00', '%ff', "'"].map((id) => ({
        path: path.replace(/[0-9a-f-]{36}/, id),
        body,
      })),
    );
  }

  const before = await dumpText(server.database, 'attempts');
  for (const request of damaged) {
    const answer = await as.send(method, request.path, request.body);
    expect(
      [Math.floor(answer.status / 100), typeof answer.body.message],
      describe(request, answer),
    ).toEqual([4, 'string']);
  }
  expect(await dumpText(server.database, 'attempts')).toBe(before);

  const bare = path.replace(/\?.*/, '');
  const queries = parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name }) =>
      [...ODD_QUERIES, `1&${name}=2`].map((text) => `${bare}?${name}=${text}`),
    );
  for (const request of [
    ...bodiesFrom(ODDITIES).map((text) => ({ path, body: text })),
    ...queries.map((url) => ({ path: url, body })),
  ]) {
    const answer = await as.send(method, request.path, request.body);
    expect(answer.status, describe(request, answer)).toBeLessThan(500);
  }
  await server.runDueWork();
  expect((await scene.members[1].sync()).flat.id).toBe(scene.flat.id);
});
