import { Injectable } from '@nestjs/common';
import type { FlatChange } from './flat-change.ts';

interface FlatEvents {
  /** The member is already marked as left. */
  memberLeft: { userId: string };
  /** The flat already has its new zone. */
  timeZoneChanged: void;
  /** A handler throws to refuse. */
  currencyChanging: void;
  /** Fired in every flat that the user has lived in. */
  accountDeleted: { userId: string };
  itemExpensed: { itemId: string; expenseId: string };
  expenseDeleted: { expenseId: string };
}

type Handler<Name extends keyof FlatEvents> = (
  change: FlatChange,
  event: FlatEvents[Name],
) => Promise<void>;

/** Lets one feature follow another's change in the same transaction, without either importing the other. */
@Injectable()
export class FlatHooks {
  readonly #handlers: { [Name in keyof FlatEvents]: Handler<Name>[] } = {
    memberLeft: [],
    timeZoneChanged: [],
    currencyChanging: [],
    accountDeleted: [],
    itemExpensed: [],
    expenseDeleted: [],
  };

  on<Name extends keyof FlatEvents>(name: Name, handler: Handler<Name>): void {
    this.#handlers[name].push(handler);
  }

  async fire<Name extends keyof FlatEvents>(
    name: Name,
    change: FlatChange,
    event: FlatEvents[Name],
  ): Promise<void> {
    for (const handler of this.#handlers[name]) await handler(change, event);
  }
}
