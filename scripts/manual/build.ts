// Renders the docs as the pages that the server shows under /manual/.
import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { Marked } from 'marked';
import { getHeadingList, gfmHeadingId } from 'marked-gfm-heading-id';

const ROOT = join(import.meta.dirname, '../..');
const OUTPUT = join(ROOT, 'dist/manual');
const SOURCES = [
  ...readdirSync(join(ROOT, 'docs'))
    .filter((file) => file.endsWith('.md'))
    .map((file) => join('docs', file)),
  'CHANGELOG.md',
  'LOOK.md',
];

function pageNameOf(source: string): string {
  const name = basename(source, '.md');
  return `${name === 'README' ? 'index' : name.toLowerCase()}.html`;
}

const markdown = new Marked(gfmHeadingId(), {
  walkTokens(token): void {
    if (token.type === 'link') {
      token.href = token.href.replace(/^[\w./-]+\.md/, pageNameOf);
    }
  },
});

function render(source: string): string {
  const body = markdown.parse(readFileSync(join(ROOT, source), 'utf8'), {
    async: false,
  });
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${getHeadingList()[0]?.text} · Flatmate</title>
<link rel="icon" href="../app/icons/192.png">
<link rel="stylesheet" href="manual.css">
<nav><a href="./">Manual</a><a href="../app/">Open Flatmate</a></nav>
<main data-page="${pageNameOf(source)}">${body.replaceAll(/<(table|pre)>/g, '<$1 tabindex="0">')}</main>
</html>
`;
}

mkdirSync(OUTPUT, { recursive: true });
cpSync(join(ROOT, 'docs/images'), join(OUTPUT, 'images'), { recursive: true });
cpSync(join(import.meta.dirname, 'manual.css'), join(OUTPUT, 'manual.css'));
for (const source of SOURCES) {
  writeFileSync(join(OUTPUT, pageNameOf(source)), render(source));
}
