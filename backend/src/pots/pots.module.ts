import { Module } from '@nestjs/common';
import { PotsController } from './pots.controller.ts';
import { PotsService } from './pots.service.ts';

@Module({ controllers: [PotsController], providers: [PotsService] })
export class PotsModule {}
