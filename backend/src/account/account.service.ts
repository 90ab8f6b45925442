import {
  required,
  type AccountEdit,
  type DeletionOutlook,
  type User,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { describeUser } from '../auth/user-answer.ts';
import { Database, type Db } from '../db/database.ts';
import { listMembershipsOf } from '../db/queries/memberships.ts';
import { listFlatIdsRemembering } from '../db/queries/names.ts';
import { endSessionsOf } from '../db/queries/sessions.ts';
import { forgetInStoredAnswers } from '../db/queries/stored-answers.ts';
import { eraseAccount, lockAccount, updateUser } from '../db/queries/users.ts';
import type { UserRow } from '../db/schema/accounts.ts';
import { forgetFormerSelves } from '../people/former-selves.ts';
import { MembersService } from '../people/members.service.ts';
import { Announcer } from '../live/announcer.ts';
import { Mailer } from '../mail/mailer.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { needsConfirmation, sessionEnded } from '../write/refusals.ts';
import { Writer, type Write } from '../write/writer.ts';
import { deletionOutlook } from './deletion-outlook.ts';

async function accountOf(db: Db, { userId }: Caller): Promise<UserRow> {
  const user = await lockAccount(db, { userId });
  if (!user) throw sessionEnded();
  return user;
}

/** Past flats too, since they show the user's name. */
async function openFlatsOf(
  { db, openFlat }: Write,
  userId: string,
  furtherIds: string[] = [],
): Promise<FlatChange[]> {
  const memberships = await listMembershipsOf(db, { userId });
  const flatIds = [...memberships.map(({ flatId }) => flatId), ...furtherIds];
  const changes: FlatChange[] = [];
  for (const flatId of new Set(flatIds.sort())) {
    changes.push(await openFlat(flatId));
  }
  return changes;
}

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly members: MembersService,
    private readonly announcer: Announcer,
    private readonly hooks: FlatHooks,
    private readonly mailer: Mailer,
  ) {}

  async read(caller: Caller): Promise<User> {
    const { db } = this.database;
    return describeUser(db, await accountOf(db, caller));
  }

  edit(caller: Caller, edit: AccountEdit): Promise<User> {
    return this.writer.asUser(caller, async (write) => {
      const user = await accountOf(write.db, caller);
      if (edit.displayName !== undefined) {
        for (const change of await openFlatsOf(write, user.id)) {
          change.followAccount(user.id, { displayName: edit.displayName });
          change.record({ kind: 'nameChanged' });
        }
      }
      await updateUser(write.db, { userId: user.id, ...edit });
      return describeUser(write.db, { ...user, ...edit });
    });
  }

  outlook(caller: Caller): Promise<DeletionOutlook> {
    return this.writer.asUser(caller, async (write) =>
      deletionOutlook(await openFlatsOf(write, caller.userId), caller),
    );
  }

  async delete(caller: Caller, confirmed: boolean): Promise<void> {
    const { userId } = caller;
    // No key is kept: nobody is left to repeat the request.
    const email = await this.writer.asUser(
      { ...caller, idempotency: null },
      async (write) => {
        const user = await accountOf(write.db, caller);
        const opened = await openFlatsOf(
          write,
          userId,
          await listFlatIdsRemembering(write.db, caller),
        );
        const changes = opened.filter(({ members }) =>
          members.some((member) => member.userId === userId),
        );
        const { consequences, hasBalance } = deletionOutlook(changes, caller);
        if (hasBalance && !confirmed) {
          throw needsConfirmation({
            code: 'deletingWithBalance',
            text: '{reason}',
            params: { reason: consequences.join(' ') },
          });
        }
        await forgetInStoredAnswers(write.db, {
          userId,
          displayName: user.displayName,
        });
        await eraseAccount(write.db, { userId });
        await endSessionsOf(write.db, { userId });
        for (const change of opened) await forgetFormerSelves(change, userId);
        for (const change of changes) {
          if (change.activeMemberIds.includes(userId)) {
            await this.members.moveOut(change, userId);
          }
          change.touch('members');
          await this.hooks.fire('accountDeleted', change, { userId });
          change.record({ kind: 'accountDeleted' });
          await change.eraseIfAbandoned();
        }
        return required(user.email);
      },
    );
    this.announcer.announce({ type: 'access', userId });
    await this.mailer.forget(email);
  }
}
