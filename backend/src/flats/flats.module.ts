import { Module } from '@nestjs/common';
import { AbsencesController } from './absences.controller.ts';
import { AbsencesService } from './absences.service.ts';
import { FlatsController } from './flats.controller.ts';
import { FlatsService } from './flats.service.ts';
import { MembersService } from './members.service.ts';

@Module({
  controllers: [FlatsController, AbsencesController],
  providers: [FlatsService, MembersService, AbsencesService],
  exports: [MembersService],
})
export class FlatsModule {}
