import { Module } from '@nestjs/common';
import { moveXpToPerson } from '../db/queries/xp.ts';
import { FlatHooks } from '../write/flat-hooks.ts';

@Module({})
export class XpModule {
  constructor(hooks: FlatHooks) {
    hooks.on('personMerged', async (change, people) => {
      await moveXpToPerson(change.db, { flatId: change.flat.id, ...people });
      change.touch('members');
    });
  }
}
