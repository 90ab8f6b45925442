import { Module } from '@nestjs/common';
import { ExportService } from './export.service.ts';
import { ImportService } from './import.service.ts';
import { PastImportsService } from './past-imports.service.ts';
import { SplitwiseController } from './splitwise.controller.ts';

@Module({
  controllers: [SplitwiseController],
  providers: [ImportService, PastImportsService, ExportService],
})
export class SplitwiseModule {}
