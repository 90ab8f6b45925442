import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import {
  equalExpense,
  spawnServer,
  temporaryFolder,
} from '../src/testing/index.ts';

export function scratchFolder() {
  const folder = temporaryFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A server process that ends with the test. */
export async function serve(settings, command?) {
  const server = await spawnServer(settings, command);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

export function pointAt(server, members) {
  for (const member of members) member.url = server.url;
}

/** Adds numbered expenses as a phone does: one that got no answer is sent again under the same key. */
export class ExpenseWriter {
  acknowledged = [];
  statuses = new Set();
  #members;
  #unanswered = [];
  #count = 0;

  constructor(members) {
    this.#members = members;
  }

  /** Writes over eight connections, each until its first failure. */
  async writeUntilFailure() {
    await Promise.all(
      Array.from({ length: 8 }, async () => {
        while (await this.writeOne());
      }),
    );
  }

  async writeOne() {
    const write = this.#unanswered.shift() ?? {
      key: randomUUID(),
      description: `Expense ${++this.#count}`,
    };
    const body = equalExpense(this.#members, {
      description: write.description,
    });
    const { status } = await this.#members[0]
      .send('POST', '/expenses', body, { 'idempotency-key': write.key })
      .catch(() => ({ status: 'no answer' }));
    this.statuses.add(status);
    if (status === 201) this.acknowledged.push(write.description);
    else this.#unanswered.push(write);
    return status === 201;
  }

  async repeatUnanswered() {
    while (this.#unanswered.length > 0) {
      if (!(await this.writeOne())) {
        throw new Error(`A repeat failed: ${[...this.statuses]}`);
      }
    }
  }

  async stored() {
    const descriptions = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await this.#members[0].get(
        `/ledger/entries${cursor && `?cursor=${encodeURIComponent(cursor)}`}`,
      );
      descriptions.push(...page.entries.map(({ description }) => description));
      cursor = page.nextCursor;
    }
    return descriptions.sort();
  }
}
