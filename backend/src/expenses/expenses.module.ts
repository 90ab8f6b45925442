import { Module } from '@nestjs/common';
import { ExpensesController } from './expenses.controller.ts';
import { ExpensesService } from './expenses.service.ts';
import { LedgerController } from './ledger.controller.ts';
import { LedgerService } from './ledger.service.ts';
import { SettlementsController } from './settlements.controller.ts';
import { SettlementsService } from './settlements.service.ts';
import { SplitsModule } from './splits.module.ts';

@Module({
  imports: [SplitsModule],
  controllers: [ExpensesController, SettlementsController, LedgerController],
  providers: [ExpensesService, SettlementsService, LedgerService],
})
export class ExpensesModule {}
