import { answerOf } from '@flatmate/core';
import { Controller, Get, Redirect, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Database } from '../db/database.ts';
import { databaseFailureOf } from '../db/failure.ts';
import { ping } from '../db/queries/upkeep.ts';
import { VERSION } from '../paths.ts';
import { Answers, NoSession } from './decorators.ts';
import { describeOutage } from './error-answers.ts';

@Controller()
export class RootController {
  constructor(private readonly database: Database) {}

  @Get()
  @NoSession()
  @Redirect('/app/')
  @Answers('Redirects to the app', undefined, 302)
  openApp(): void {}

  @Get('health')
  @NoSession()
  @Answers(
    'Succeeds while the database can be written',
    z.object({ version: z.string() }),
  )
  async health(
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<{ version: string; message?: string }> {
    try {
      await this.database.transaction(ping);
      return { version: VERSION };
    } catch (error) {
      const failure = databaseFailureOf(error);
      if (!failure) throw error;
      void reply.status(503);
      return { version: VERSION, ...answerOf(describeOutage(failure)) };
    }
  }
}
