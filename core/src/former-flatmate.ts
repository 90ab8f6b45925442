import { msg } from './language/translate.ts';

/** Stands for a deleted account: as it is in the API's answers, and through `t` for a reader. */
export const FORMER_FLATMATE = msg('Former flatmate');
