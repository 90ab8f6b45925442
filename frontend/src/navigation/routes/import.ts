import type { Routes } from '../route';

export type ImportParams = {
  ImportExport: undefined;
  ImportPreview: undefined;
};

export const importRoutes: Routes<ImportParams> = {
  ImportExport: {
    title: 'Import and export',
    path: 'expenses/import',
  },
  ImportPreview: {
    title: 'Check the file',
    path: 'expenses/import/check',
  },
};
