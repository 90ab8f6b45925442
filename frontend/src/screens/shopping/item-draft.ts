import {
  namesInLines,
  newItemSchema,
  sayFlaw,
  t,
  type NewItem,
} from '@flatmate/core';

const MOST_LINES = 100;
const LETTERS_QUOTED = 20;

export interface ItemDraft {
  name: string;
  quantity: string;
}

interface Reading {
  items: NewItem[];
  /** What stays in the fields, to be mended. */
  refused?: ItemDraft;
  problem?: string;
}

function readLine(draft: ItemDraft): Reading {
  const { data, error } = newItemSchema.safeParse(draft);
  return data
    ? { items: [data] }
    : { items: [], refused: draft, problem: sayFlaw(error.issues[0]?.message) };
}

/** One item for each line. A line that cannot be added holds up no other. */
export function readDraft({ name, quantity }: ItemDraft): Reading {
  const names = namesInLines(name);
  if (names.length <= 1) return readLine({ name: names[0] ?? '', quantity });
  if (names.length > MOST_LINES) {
    const problem = t('Paste at most {most} lines at once', {
      most: MOST_LINES,
    });
    return { items: [], refused: { name, quantity }, problem };
  }
  const lines = names.map((line) => ({
    line,
    ...readLine({ name: line, quantity: '' }),
  }));
  const items = lines.flatMap((line) => line.items);
  const faulty = lines.filter(({ refused }) => refused);
  const [first] = faulty;
  if (!first?.problem) return { items };
  return {
    items,
    refused: { name: faulty.map(({ line }) => line).join('\n'), quantity: '' },
    problem: t('“{start}…” was not added. {reason}', {
      start: [...first.line].slice(0, LETTERS_QUOTED).join(''),
      reason: first.problem,
    }),
  };
}
