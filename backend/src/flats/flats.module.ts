import { Module } from '@nestjs/common';
import { AbsencesController } from '../people/absences.controller.ts';
import { AbsencesService } from '../people/absences.service.ts';
import { ClaimsController } from '../people/claims.controller.ts';
import { ClaimsService } from '../people/claims.service.ts';
import { StatementInvitesService } from '../people/statement-invites.service.ts';
import { FlatsController } from './flats.controller.ts';
import { FlatsService } from './flats.service.ts';
import { FormerFlatsController } from '../people/former-flats.controller.ts';
import { FormerFlatsService } from '../people/former-flats.service.ts';
import { JoiningController } from '../people/joining.controller.ts';
import { JoiningService } from '../people/joining.service.ts';
import { LeavingService } from '../people/leaving.service.ts';
import { MembersController } from '../people/members.controller.ts';
import { MembersService } from '../people/members.service.ts';
import { MergesService } from '../merges/merges.service.ts';
import { PeopleService } from '../people/people.service.ts';
import { MovesService } from '../rooms/moves.service.ts';
import { RoomsController } from '../rooms/rooms.controller.ts';
import { RoomsService } from '../rooms/rooms.service.ts';
import { SubLetsService } from '../rooms/sub-lets.service.ts';
import { OffersModule } from '../offers/offers.module.ts';

@Module({
  imports: [OffersModule],
  controllers: [
    FlatsController,
    JoiningController,
    MembersController,
    ClaimsController,
    AbsencesController,
    RoomsController,
    FormerFlatsController,
  ],
  providers: [
    FlatsService,
    JoiningService,
    MembersService,
    PeopleService,
    LeavingService,
    MergesService,
    ClaimsService,
    StatementInvitesService,
    AbsencesService,
    RoomsService,
    MovesService,
    SubLetsService,
    FormerFlatsService,
  ],
  exports: [MembersService],
})
export class FlatsModule {}
