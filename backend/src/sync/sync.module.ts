import { Module } from '@nestjs/common';
import { SyncEncoder } from './sync-encoder.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  controllers: [SyncController],
  providers: [SyncService, SyncEncoder],
})
export class SyncModule {}
