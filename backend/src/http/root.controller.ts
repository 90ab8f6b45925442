import { Controller, Get, Redirect } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../db/database.ts';
import { ping } from '../db/queries/upkeep.ts';
import { VERSION } from '../paths.ts';
import { Answers, NoSession } from './decorators.ts';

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
    'Succeeds while the database answers',
    z.object({ version: z.string() }),
  )
  async health(): Promise<{ version: string }> {
    await ping(this.database.db);
    return { version: VERSION };
  }
}
