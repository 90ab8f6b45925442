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

/** Its zone database is from 2021. */
class OldFormat extends RealFormat {
  constructor(locales, options) {
    if (/kyiv|coyhaique|punta_arenas/i.test(options?.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    super(locales, options);
  }
}

function nineIn(timeZone, { format, withSetup = true }) {
  jest.resetModules();
  Intl.DateTimeFormat = format;
  try {
    if (withSetup) require('./calendar-setup');
    return require('@flatmate/core').instantAt('2027-01-04', '09:00', timeZone);
  } finally {
    Intl.DateTimeFormat = RealFormat;
  }
}

const nineInAuckland = ({ withSetup }) =>
  nineIn('Pacific/Auckland', { format: PositionalFormat, withSetup });

test('a zone that the phone lacks is read by its older name', () => {
  expect(nineIn('Europe/Kyiv', { format: OldFormat }).toISOString()).toBe(
    '2027-01-04T07:00:00.000Z',
  );
});

(globalThis.Temporal ? test.skip : test)(
  'with no older name, the phone’s own zone stands in',
  () => {
    expect(nineIn('America/Coyhaique', { format: OldFormat })).toEqual(
      new Date(2027, 0, 4, 9),
    );
  },
);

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
