import { Module } from '@nestjs/common';
import { NamedSplitsService } from './named-splits.service.ts';
import { SplitsController } from './splits.controller.ts';

@Module({
  controllers: [SplitsController],
  providers: [NamedSplitsService],
})
export class SplitsModule {}
