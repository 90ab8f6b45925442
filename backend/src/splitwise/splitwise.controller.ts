import {
  booksQuerySchema,
  confirmQuerySchema,
  importListSchema,
  importOptionsSchema,
  importPreviewSchema,
  importQuerySchema,
  importResultSchema,
  undoPreviewSchema,
  type BooksQuery,
  type ConfirmQuery,
  type ImportList,
  type ImportOptions,
  type ImportPreview,
  type ImportQuery,
  type ImportResult,
  type UndoPreview,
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
import { ImportService } from './import.service.ts';
import { PastImportsService } from './past-imports.service.ts';

@Controller('flats/:id')
export class SplitwiseController {
  constructor(
    private readonly importer: ImportService,
    private readonly pastImports: PastImportsService,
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

  @Get('imports/:importId/undo')
  @Answers('See what undoing an import would do', undoPreviewSchema)
  previewUndo(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @IdParam('importId') importId: string,
  ): Promise<UndoPreview> {
    return this.pastImports.previewUndo(caller, { flatId, importId });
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

  @Get('export')
  @ApiProduces('text/csv')
  @Answers(
    "The flat's own books, or a pot's, as CSV in Splitwise's layout",
    z.string(),
  )
  async export(
    @CurrentCaller() caller: Caller,
    @IdParam() flatId: string,
    @Query({ schema: booksQuerySchema }) books: BooksQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { fileName, content } = await this.exporter.export(
      caller,
      flatId,
      books,
    );
    await reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .send(content);
  }
}
