import { Module } from '@nestjs/common';
import { FlatsController } from './flats.controller.ts';
import { FlatsService } from './flats.service.ts';
import { MembersService } from './members.service.ts';

@Module({
  controllers: [FlatsController],
  providers: [FlatsService, MembersService],
  exports: [MembersService],
})
export class FlatsModule {}
