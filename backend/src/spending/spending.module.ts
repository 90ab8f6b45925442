import { Module } from '@nestjs/common';
import { SpendingController } from './spending.controller.ts';
import { SpendingService } from './spending.service.ts';

@Module({ controllers: [SpendingController], providers: [SpendingService] })
export class SpendingModule {}
