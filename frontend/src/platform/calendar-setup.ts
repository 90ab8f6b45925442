/** Names that the zone database gained lately, each with older ones that keep the same time. */
const KINDRED_ZONES = [
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
];

function namesToTry(timeZone: string): string[] {
  const kin = KINDRED_ZONES.find((names) =>
    names.some((name) => name.toLowerCase() === timeZone.toLowerCase()),
  );
  return [timeZone, ...(kin ?? [])];
}

Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(DateTimeFormat, [locales, asked]) {
    // Hermes on iOS names the parts of a formatted date by their position. The Temporal polyfill
    // asks for an era in the ISO calendar, which recent locale data leaves blank, so every part
    // would be misnamed and every zone offset wrong. The Gregorian calendar has the same dates.
    const options: Intl.DateTimeFormatOptions | undefined =
      asked?.calendar === 'iso8601' ? { ...asked, calendar: 'gregory' } : asked;
    if (!options?.timeZone) return new DateTimeFormat(locales, options);

    for (const timeZone of namesToTry(options.timeZone)) {
      try {
        return new DateTimeFormat(locales, { ...options, timeZone });
      } catch {
        // This phone lacks the name.
      }
    }
    // The phone's own zone is the best guess left: it is usually in the flat.
    return new DateTimeFormat(locales, { ...options, timeZone: undefined });
  },
});
