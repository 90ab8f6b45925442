/** What records show in place of a deleted account's name. */
export const FORMER_FLATMATE = 'Former flatmate';
