const RealFormat = Intl.DateTimeFormat;

/** Like Hermes on iOS, it goes wrong once a field that was asked for prints nothing. */
class PositionalFormat extends RealFormat {
  constructor(locales, options) {
    super(locales, options);
    this.hasBlankEra =
      options?.calendar === 'iso8601' && options.era !== undefined;
  }

  formatToParts(instant) {
    const parts = super
      .formatToParts(instant)
      .filter(({ type }) => type !== 'literal');
    return this.hasBlankEra
      ? parts.map((part) => ({ ...part, type: 'literal' }))
      : parts;
  }
}

function nineInAuckland({ withSetup }) {
  jest.resetModules();
  Intl.DateTimeFormat = PositionalFormat;
  try {
    if (withSetup) require('./calendar-setup');
    return require('@flatmate/core').instantAt(
      '2027-01-04',
      '09:00',
      'Pacific/Auckland',
    );
  } finally {
    Intl.DateTimeFormat = RealFormat;
  }
}

test('zones work where date parts are named by position', () => {
  expect(nineInAuckland({ withSetup: true }).toISOString()).toBe(
    '2027-01-03T20:00:00.000Z',
  );
});

// Where Temporal is built in, the polyfill does not run.
(globalThis.Temporal ? test.skip : test)(
  'the polyfill still needs that setup',
  () => {
    expect(() => nineInAuckland({ withSetup: false })).toThrow();
  },
);
