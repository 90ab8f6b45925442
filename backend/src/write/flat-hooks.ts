import type { Claim, Places } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import type { FlatChange } from './flat-change.ts';

interface FlatEvents {
  /** The member is already marked as left. */
  memberLeft: { userId: string };
  /** A name lives here again, because whoever left under it had claimed it wrongly. */
  leavingUndone: { userId: string; places: Places };
  /** The name has its days and its places again. */
  claimTakenBack: Claim;
  /** The member already has their new stays, absences or room. Joining and leaving count too. */
  presenceChanged: { userId: string };
  /** A claim, a merge, or a claim taken back. Both are still members; `fromId` is about to go, so nothing may keep it. */
  personMerged: { fromId: string; intoId: string };
  /** The flat already has its new list of rooms. */
  roomsChanged: void;
  /** The flat already has its new zone. */
  timeZoneChanged: void;
  /** A handler throws to refuse. */
  currencyChanging: void;
  /** Fired in every flat that the user has lived in. */
  accountDeleted: { userId: string };
  itemsExpensed: { itemIds: string[]; expenseId: string; payerId: string };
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
    leavingUndone: [],
    claimTakenBack: [],
    presenceChanged: [],
    personMerged: [],
    itemsExpensed: [],
    roomsChanged: [],
    timeZoneChanged: [],
    currencyChanging: [],
    accountDeleted: [],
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
