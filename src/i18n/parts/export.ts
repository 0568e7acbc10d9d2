import { createCountMessage } from '../plural';

export const exportMessages = {
  title: 'Export',
  formats: 'Format',
  withWatermark: 'With watermark',
  tableCount: createCountMessage('table', 'tables'),
  fileName: 'File name',
  share: 'Share',
  saveToFiles: 'Save to Files',
  saveToPhotos: 'Save to Photos',
  preparing: 'Preparing your file',
  savedToFiles: 'Saved to Files',
  savedToPhotos: 'Saved to Photos',
  failed: 'The export did not finish. Check that this phone has free space, then try again.',
  photosDenied: 'Plainleaf needs your permission to add images to Photos.',
  openSettings: 'Open settings',
  recordFailed: 'The file was exported, but History could not be updated.',
  missingCharacters: (examples: string) =>
    `The PDF cannot show some characters, such as ${examples}. They will look like a question mark. Text and Word keep them all.`,
  exportAnyway: 'Export anyway',
  unavailableTitle: 'This document is not available',
  unavailableMessage: 'It was deleted or could not be read.',
  watermark: 'Created with the app',
  sheetName: (tableNumber: number) => `Table ${tableNumber}`,
};
