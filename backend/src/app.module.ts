import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module.ts';
import { ActivityModule } from './activity/activity.module.ts';
import { AttachedModule } from './attached/attached.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BillsModule } from './bills/bills.module.ts';
import { ChoresModule } from './chores/chores.module.ts';
import { ExpensesModule } from './expenses/expenses.module.ts';
import { FlatsModule } from './flats/flats.module.ts';
import { OffersModule } from './offers/offers.module.ts';
import { PollsModule } from './polls/polls.module.ts';
import { RemindersModule } from './reminders/reminders.module.ts';
import { ShoppingModule } from './shopping/shopping.module.ts';
import { SpendingModule } from './spending/spending.module.ts';
import { SplitwiseModule } from './splitwise/splitwise.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { AttemptLimits } from './auth/attempt-limits.ts';
import { Sessions } from './auth/sessions.ts';
import { SigningKey } from './auth/signing-key.ts';
import { Clock } from './clock.ts';
import { Database } from './db/database.ts';
import { RootController } from './http/root.controller.ts';
import { SessionGate } from './http/session-gate.ts';
import { Announcer } from './live/announcer.ts';
import { LiveChannel } from './live/live-channel.ts';
import { Mailer } from './mail/mailer.ts';
import { Settings } from './settings.ts';
import { SectionRegistry } from './sync/section-registry.ts';
import { ClockCheck } from './timed-work/clock-check.ts';
import { TimedWork } from './timed-work/timed-work.ts';
import { FlatHooks } from './write/flat-hooks.ts';
import { Writer } from './write/writer.ts';

export interface Surroundings {
  settings: Settings;
  clock: Clock;
  database: Database;
}

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AuthModule,
    AccountModule,
    FlatsModule,
    ActivityModule,
    SyncModule,
    ChoresModule,
    ExpensesModule,
    AttachedModule,
    SpendingModule,
    BillsModule,
    OffersModule,
    SplitwiseModule,
    ShoppingModule,
    PollsModule,
    RemindersModule,
  ],
  controllers: [RootController],
  providers: [LiveChannel, { provide: APP_GUARD, useClass: SessionGate }],
})
export class AppModule {
  /** Adds what every feature may inject. */
  static within({ settings, clock, database }: Surroundings): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: Database, useValue: database },
      { provide: SigningKey, useFactory: () => SigningKey.load(database) },
      Announcer,
      AttemptLimits,
      ClockCheck,
      FlatHooks,
      Mailer,
      SectionRegistry,
      Sessions,
      TimedWork,
      Writer,
    ];
    return {
      module: AppModule,
      global: true,
      providers: shared,
      exports: shared,
    };
  }
}
