import { describeCell, describeWeek, type Grid } from './grid';

export interface NamedGrid extends Grid {
  flatName: string;
  nameOf: (userId: string | null) => string;
}

const STYLE = `@page{margin:12mm}
body{font:11pt/1.35 system-ui,sans-serif;color:#000;margin:0}
h1{font-size:18pt;margin:0 0 4mm}
table{width:100%;border-collapse:collapse;table-layout:fixed}
th,td{border:1px solid #777;padding:2.5mm;text-align:left;vertical-align:top;overflow-wrap:anywhere}
tr{break-inside:avoid}p{margin:0 0 1.5mm}small{color:#444}`;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export function rotaAsText({
  flatName,
  nameOf,
  weeks,
  rows,
}: NamedGrid): string {
  const blocks = weeks.map((week, at) => {
    const lines = rows.flatMap(({ userId, cells }) => {
      const parts = cells[at] ? describeCell(cells[at]) : [];
      return parts.length > 0 ? `${nameOf(userId)}: ${parts.join('; ')}` : [];
    });
    return [describeWeek(week), ...lines].join('\n');
  });
  return [`Rota for ${flatName}`, ...blocks].join('\n\n');
}

export function rotaAsPage({
  flatName,
  nameOf,
  weeks,
  rows,
}: NamedGrid): string {
  const title = escaped(`Rota for ${flatName}`);
  const head = weeks.map((week) => `<th>${describeWeek(week)}</th>`).join('');
  const body = rows.map(({ userId, cells }) => {
    const boxes = cells.map(({ lines, away }) => {
      const turns = lines.map(
        (line) => `<p>☐ ${escaped(line.title)} <small>${line.days}</small></p>`,
      );
      return `<td>${away ? `<p><small>${away}</small></p>` : ''}${turns.join('')}</td>`;
    });
    return `<tr><th>${escaped(nameOf(userId))}</th>${boxes.join('')}</tr>`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style><h1>${title}</h1><table><thead><tr><td></td>${head}</tr></thead><tbody>${body.join('')}</tbody></table></html>`;
}
