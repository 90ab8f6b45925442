import { currentLanguage, t } from '@flatmate/core';
import type { Line, Share, Week } from './weeks';

export interface FridgeCopy {
  flatName: string;
  weeks: Week[];
  whenNeeded: { title: string; name: string }[];
}

const STYLE = `@page{margin:12mm}
body{font:11pt/1.35 system-ui,sans-serif;color:#000;margin:0}
h1{font-size:18pt;margin:0 0 4mm}h2{font-size:13pt;margin:5mm 0 2mm}
table{width:100%;border-collapse:collapse;table-layout:fixed}
th,td{border:1px solid #777;padding:2.5mm;text-align:left;vertical-align:top;overflow-wrap:anywhere}
tr{break-inside:avoid}p{margin:0 0 1.5mm}small{color:#444}span{white-space:nowrap}`;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const isOpen = ({ state }: Line): boolean =>
  state === 'due' || state === 'overdue';

const titleOf = ({ flatName }: FridgeCopy): string =>
  t('Rota for {flatName}', { flatName });

const nextLinesOf = ({ whenNeeded }: FridgeCopy): string[] =>
  whenNeeded.map(({ title, name }) => `${title}: ${name}`);

export function rotaAsText(copy: FridgeCopy): string {
  const blocks = copy.weeks.map(({ dates, shares }) => [
    dates,
    ...shares.flatMap(({ name, presence, lines }) => {
      const turns = lines
        .filter(isOpen)
        .map(({ title, days }) => `${title} (${days.join(', ')})`);
      const parts = [presence, ...turns].filter(Boolean);
      return parts.length > 0 ? `${name}: ${parts.join('; ')}` : [];
    }),
  ]);
  const next = nextLinesOf(copy);
  if (next.length > 0) blocks.push([t('When needed'), ...next]);
  return [titleOf(copy), ...blocks.map((lines) => lines.join('\n'))].join(
    '\n\n',
  );
}

/** With a box to tick for each due day. */
function cellOf(share: Share | undefined): string {
  const { lines = [], presence } = share ?? {};
  const turns = lines.filter(isOpen).map(({ title, days }) => {
    const boxes = days.map(
      (day) => `<span>☐ <small>${escaped(day)}</small></span>`,
    );
    return `<p>${escaped(title)}<br>${boxes.join(' ')}</p>`;
  });
  const note = presence ? `<p><small>${escaped(presence)}</small></p>` : '';
  return `<td>${note}${turns.join('')}</td>`;
}

export function rotaAsPage(copy: FridgeCopy): string {
  const { weeks } = copy;
  const title = escaped(titleOf(copy));
  const keyOf = ({ userId, name }: Share): string => userId ?? name;
  const names = new Map(
    weeks
      .flatMap(({ shares }) => shares)
      .map((share) => [keyOf(share), share.name]),
  );
  const head = weeks.map(({ dates }) => `<th>${escaped(dates)}</th>`).join('');
  const body = [...names].map(([key, name]) => {
    const cells = weeks.map(({ shares }) =>
      cellOf(shares.find((share) => keyOf(share) === key)),
    );
    return `<tr><th>${escaped(name)}</th>${cells.join('')}</tr>`;
  });
  const next = nextLinesOf(copy)
    .map((line) => `<p>${escaped(line)}</p>`)
    .join('');
  const below = next && `<h2>${escaped(t('When needed'))}</h2>${next}`;
  return `<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style><h1>${title}</h1><table><thead><tr><td></td>${head}</tr></thead><tbody>${body.join('')}</tbody></table>${below}</html>`;
}
