import { Module } from '@nestjs/common';
import { ExpensesController } from './expenses.controller.ts';
import { ExpensesService } from './expenses.service.ts';
import { EvenCentsController } from '../ledger/even-cents.controller.ts';
import { LedgerController } from '../ledger/ledger.controller.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { PotsModule } from '../pots/pots.module.ts';
import { SettlementsController } from '../settlements/settlements.controller.ts';
import { SettlementsService } from '../settlements/settlements.service.ts';
import { SplitsModule } from '../splits/splits.module.ts';

@Module({
  imports: [PotsModule, SplitsModule],
  controllers: [
    EvenCentsController,
    ExpensesController,
    SettlementsController,
    LedgerController,
  ],
  providers: [ExpensesService, SettlementsService, LedgerService],
})
export class ExpensesModule {}
