// Hermes on iOS names the parts of a formatted date by their position. The Temporal polyfill
// asks for an era in the ISO calendar, which recent locale data leaves blank, so every part
// would be misnamed and every zone offset wrong. The Gregorian calendar has the same dates.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (DateTimeFormat, [locales, options]) =>
    new DateTimeFormat(
      locales,
      options?.calendar === 'iso8601'
        ? { ...options, calendar: 'gregory' }
        : options,
    ),
});
