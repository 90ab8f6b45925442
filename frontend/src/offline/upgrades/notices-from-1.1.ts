export interface CachedNotice {
  kind: string;
  title: string;
}

const SENTENCES: [code: string, param: string, sentence: RegExp][] = [
  ['turnToday', 'title', /^Your turn today: (.*)/],
  ['choreNeeded', 'title', /^It needs doing: (.*)/],
  ['turnNudged', 'title', /^Still to do: (.*)/],
  ['amountAsked', 'description', /^How much is “(.*)” this time\?$/],
];

function contentOf({ kind, title }: CachedNotice): object {
  if (kind === 'reminder') return { code: 'reminderDue', params: { title } };
  for (const [code, param, sentence] of SENTENCES) {
    const value = sentence.exec(title)?.[1];
    if (value !== undefined) return { code, params: { [param]: value } };
  }
  // An amount was written with all of its decimals.
  return {
    code: 'debtNudged',
    params: { amountMinor: Number(title.replace(/\D/g, '')) },
  };
}

/** 1.1 cached only an English sentence. */
export function upgradeNotice(notice: CachedNotice): object {
  return { ...contentOf(notice), ...notice };
}
