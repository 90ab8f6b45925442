import { serverAddressField } from './auth';

test.each([
  ['flat.example.org', 'https://flat.example.org'],
  [' Flat.Example.org/ ', 'https://flat.example.org'],
  ['HTTP://flat.example.org', 'http://flat.example.org'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['pi.local:3000/app/', 'http://pi.local:3000'],
  ['https://app.example.org/app/join/ABC234', 'https://app.example.org'],
  ['https://app', 'https://app'],
])('the server address %j is %s', (typed, url) => {
  expect(serverAddressField.parse(typed)).toBe(url);
});

test.each(['', 'my flat', 'ftp://example.org', 'https://', 'ana@example.org'])(
  '%j is no server address',
  (typed) => expect(serverAddressField.safeParse(typed).success).toBe(false),
);

test.each(['example.org/flat', 'https://example.org/flat/app/join/ABC234'])(
  '%j is refused for its path',
  (typed) =>
    expect(
      serverAddressField.safeParse(typed).error.issues[0].message,
    ).toContain('with no path'),
);
