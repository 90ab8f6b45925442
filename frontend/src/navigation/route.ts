export interface Route<Params> {
  title: string | ((params: Params) => string);
  /** Under /app/, such as `chores/:choreId`. Other params go in the query and come back as text. */
  path: string;
  /** Turns a param back from the URL's text: `{ amountMinor: Number }`. */
  parse?: Record<string, (text: string) => unknown>;
}

/** A feature's routes. Its `screens.ts` exports a screen under each of these names. */
export type Routes<Params> = { [Name in keyof Params]: Route<Params[Name]> };
