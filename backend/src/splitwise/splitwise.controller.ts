import {
  confirmQuerySchema,
  historyHandOverSchema,
  importListSchema,
  importOptionsSchema,
  importPreviewSchema,
  importQuerySchema,
  importResultSchema,
  type ConfirmQuery,
  type HistoryHandOver,
  type ImportList,
  type ImportOptions,
  type ImportPreview,
  type ImportQuery,
  type ImportResult,
} from '@flatmate/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import {
  Answers,
  CurrentCaller,
  IdParam,
  TakesFile,
} from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { ExportService } from './export.service.ts';
import { HandOverService } from './hand-over.service.ts';
import { ImportService } from './import.service.ts';
import { PastImportsService } from './past-imports.service.ts';

@Controller('flats/:id')
export class SplitwiseController {
  constructor(
    private readonly importer: ImportService,
    private readonly pastImports: PastImportsService,
    private readonly handOvers: HandOverService,
    private readonly exporter: ExportService,
  ) {}

  @Post('import/preview')
  @TakesFile()
  @Answers('See what a Splitwise file would add', importPreviewSchema)
  preview(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Body() bytes: Buffer,
    @Query({ schema: importOptionsSchema }) options: ImportOptions,
  ): Promise<ImportPreview> {
    return this.importer.preview(caller, { flatId, bytes, options });
  }

  @Post('import')
  @TakesFile()
  @Answers('Add the new rows of a Splitwise file', importResultSchema, 201)
  import(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Body() bytes: Buffer,
    @Query({ schema: importQuerySchema }) options: ImportQuery,
  ): Promise<ImportResult> {
    return this.importer.import(caller, { flatId, bytes, options });
  }

  @Get('imports')
  @Answers(
    'List past imports, and the progress of a running one',
    importListSchema,
  )
  list(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
  ): Promise<ImportList> {
    return this.pastImports.list(caller, flatId);
  }

  @Delete('imports/:importId')
  @Answers('Undo an import')
  undo(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('importId') importId: string,
    @Query({ schema: confirmQuerySchema }) { confirm }: ConfirmQuery,
  ): Promise<void> {
    return this.pastImports.undo(caller, {
      flatId,
      importId,
      confirmed: confirm,
    });
  }

  @Post('members/:userId/hand-over')
  @Answers("Hand an imported name's history to a member")
  handOver(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('userId') fromId: string,
    @Body({ schema: historyHandOverSchema }) { toUserId }: HistoryHandOver,
  ): Promise<void> {
    return this.handOvers.handOver(caller, { flatId, fromId, toId: toUserId });
  }

  @Get('export')
  @ApiProduces('text/csv')
  @Answers("The whole ledger as CSV, in Splitwise's layout", z.string())
  async export(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { fileName, content } = await this.exporter.export(caller, flatId);
    await reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .send(content);
  }
}
