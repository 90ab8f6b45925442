import type { Routes } from '../../navigation/types';
import { ImportExportScreen } from './import-export-screen';
import { PreviewScreen } from './preview-screen';

export type ImportParams = {
  ImportExport: undefined;
  ImportPreview: undefined;
};

export const importRoutes: Routes<ImportParams> = {
  ImportExport: {
    screen: ImportExportScreen,
    title: 'Import and export',
    path: 'expenses/import',
  },
  ImportPreview: {
    screen: PreviewScreen,
    title: 'Check the file',
    path: 'expenses/import/check',
  },
};
