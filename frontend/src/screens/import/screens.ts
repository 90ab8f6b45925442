export { ImportExportScreen as ImportExport } from './import-export-screen';
export { PreviewScreen as ImportPreview } from './preview-screen';
