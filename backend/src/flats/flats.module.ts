import { Module } from '@nestjs/common';
import { AbsencesController } from './absences.controller.ts';
import { AbsencesService } from './absences.service.ts';
import { FlatsController } from './flats.controller.ts';
import { FlatsService } from './flats.service.ts';
import { FormerFlatsController } from './former-flats.controller.ts';
import { FormerFlatsService } from './former-flats.service.ts';
import { JoiningController } from './joining.controller.ts';
import { JoiningService } from './joining.service.ts';
import { LeavingService } from './leaving.service.ts';
import { MembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';
import { MergesService } from './merges.service.ts';
import { PeopleService } from './people.service.ts';

@Module({
  controllers: [
    FlatsController,
    JoiningController,
    MembersController,
    AbsencesController,
    FormerFlatsController,
  ],
  providers: [
    FlatsService,
    JoiningService,
    MembersService,
    PeopleService,
    LeavingService,
    MergesService,
    AbsencesService,
    FormerFlatsService,
  ],
  exports: [MembersService],
})
export class FlatsModule {}
