import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

export const ROOT = join(import.meta.dirname, '../..');

/** Which argument of each is the message. */
const MESSAGE_ARGUMENT = new Map([
  ['t', 0],
  ['msg', 0],
  ['phrase', 1],
  ['flaw', 1],
]);

export interface Found {
  text: string;
  /** Of an error, a warning or a problem. */
  code?: string;
}

function literalOf(node: ts.Node | undefined): string | undefined {
  return node && ts.isStringLiteralLike(node) ? node.text : undefined;
}

export function messagesIn(file: string): Found[] {
  const found: Found[] = [];
  function visit(node: ts.Node): void {
    if (ts.isCallExpression(node) && ts.isIdentifier(node.expression)) {
      const at = MESSAGE_ARGUMENT.get(node.expression.text) ?? -1;
      const text = literalOf(node.arguments[at]);
      if (text) found.push({ text, code: literalOf(node.arguments[at - 1]) });
    }
    node.forEachChild(visit);
  }
  const source = readFileSync(file, 'utf8');
  visit(ts.createSourceFile(file, source, ts.ScriptTarget.Latest));
  return found;
}

function permissionReasons(): Found[] {
  const { expo } = JSON.parse(
    readFileSync(join(ROOT, 'frontend/app.json'), 'utf8'),
  );
  return Object.entries<string>(expo.ios.infoPlist)
    .filter(([key]) => key.endsWith('UsageDescription'))
    .map(([, text]) => ({ text }));
}

/** In the order of the source, which keeps a screen's messages together for translators. */
export function everyMessage(): Found[] {
  const files = ['frontend/src', 'core/src', 'backend/src'].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.spec)\.tsx?$/.test(file))
      .filter((file) => !/\btesting\b/.test(file))
      .sort()
      .map((file) => join(folder, file)),
  );
  return [
    ...files.flatMap((file) => messagesIn(join(ROOT, file))),
    ...permissionReasons(),
  ];
}
