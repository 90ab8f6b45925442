import { Module } from '@nestjs/common';
import { BillsController } from './bills.controller.ts';
import { BillsService } from './bills.service.ts';

@Module({ controllers: [BillsController], providers: [BillsService] })
export class BillsModule {}
