import { Module } from '@nestjs/common';
import { ChoresController } from './chores.controller.ts';
import { ChoresService } from './chores.service.ts';
import { FairnessController } from './fairness.controller.ts';
import { FairnessService } from './fairness.service.ts';
import { HistoryService } from './history.service.ts';
import { PeopleFollower } from './people-follower.ts';
import { RotaController } from './rota.controller.ts';
import { RotaService } from './rota.service.ts';
import { TurnsController } from './turns.controller.ts';
import { TurnsService } from './turns.service.ts';
import { WheelsController } from './wheels.controller.ts';
import { WheelsService } from './wheels.service.ts';

@Module({
  controllers: [
    ChoresController,
    TurnsController,
    RotaController,
    FairnessController,
    WheelsController,
  ],
  providers: [
    ChoresService,
    TurnsService,
    RotaService,
    PeopleFollower,
    HistoryService,
    FairnessService,
    WheelsService,
  ],
})
export class ChoresModule {}
