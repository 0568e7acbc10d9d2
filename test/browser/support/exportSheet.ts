import { readFile } from 'node:fs/promises';
import type { PreviewApp } from './previewApp';

export const LONG_MARKDOWN = 'The survey found water damage along the north wall.\n\n'.repeat(70);

export function getFormatRow(app: PreviewApp, formatName: string) {
  return app.page.getByRole('radio', { name: new RegExp(`^${formatName}`) });
}

export function getExportSheet(app: PreviewApp) {
  return app.page.getByRole('dialog', { name: 'Export' });
}

/** Presses `buttonName` and returns the one file that the app hands to the system. Export is under Share. */
export async function receiveFile(app: PreviewApp, buttonName = 'Share') {
  const pendingDownload = app.page.waitForEvent('download');
  await app.waitForDoubleTapTimeout();
  await app.getButton(buttonName).click();
  const download = await pendingDownload;
  await app.waitForDoubleTapTimeout();
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
