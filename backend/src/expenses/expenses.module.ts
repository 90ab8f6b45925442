import { Module } from '@nestjs/common';
import { ExpensesController } from './expenses.controller.ts';
import { ExpensesService } from './expenses.service.ts';
import { LedgerController } from './ledger.controller.ts';
import { LedgerService } from './ledger.service.ts';
import { SettlementsService } from './settlements.service.ts';

@Module({
  controllers: [ExpensesController, LedgerController],
  providers: [ExpensesService, SettlementsService, LedgerService],
})
export class ExpensesModule {}
