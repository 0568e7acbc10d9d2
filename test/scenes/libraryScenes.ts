import type { PreviewApp } from '../browser/support/previewApp';
import type { Scenes } from './scene';

const DAY_MS = 24 * 60 * 60 * 1000;
const getDaysAgo = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

async function seedLibrary(app: PreviewApp) {
  await app.seedUsedCount(1);
  await app.seedExtraction({
    title: 'Renovation proposal',
    pageCount: 3,
    markdown: 'Roof',
    lastExportFormat: 'pdf',
  });
  await app.seedExtraction({
    title: 'Lease, signed copy',
    sourceType: 'camera',
    pageCount: 4,
    createdAt: getDaysAgo(1),
    lastExportFormat: 'txt',
    markdown: 'At the end of the tenancy the **deposit** is returned within 30 days, less agreed repairs.',
  });
  await app.seedExtraction({
    title: 'Account statement for March, current account and savings',
    sourceType: 'office',
    sourceName: 'Statement.xlsx',
    pageCount: 3,
    createdAt: getDaysAgo(6),
    lastExportFormat: 'xlsx',
    markdown: '| Item | Amount |\n| --- | --- |\n| Rental deposit | 1,450.00 |',
  });
  await app.seedExtraction({
    title: 'Tenant rights explained',
    sourceType: 'url',
    createdAt: getDaysAgo(400),
    markdown: 'By law, a deposit must be protected by an approved scheme.',
  });
}

export const LIBRARY_SCENES: Scenes = {
  'first launch': async ({ app, capture, messages }) => {
    await app.open();
    await app.getText(messages.home.sampleTitle).waitFor();
    await capture('home-empty');
    await app.openTab(messages.tabs.history);
    await capture('history-empty');
  },

  history: async ({ app, page, capture, messages }) => {
    await seedLibrary(app);
    await app.open();
    await app.getText(messages.home.recent).waitFor();
    await capture('home');
    await app.openTab(messages.tabs.history);
    await capture('history');
    await page.getByRole('textbox').fill('deposit');
    await app.getText(/agreed repairs/).waitFor();
    await capture('history-search');
    await app.drag(app.getButton(/^Tenant rights/), { x: -150, y: 0 });
    await capture('history-delete');
    await app.getButton(messages.common.cancel).click();
    await page.getByRole('textbox').fill('mortgage');
    await capture('history-no-results');
  },

  'damaged history': async ({ app, capture, messages }) => {
    await seedLibrary(app);
    await app.fileSystem.write(`${app.fileSystem.documentDirectory}extractions/damaged.json`, '{');
    await app.open('/history');
    await app.getText(messages.history.damaged(1)).waitFor();
    await capture('history-damaged');
    await app.getButton(messages.common.delete).click();
    await capture('history-damaged-delete');
  },

  settings: async ({ app, capture, messages: { settings, common } }) => {
    await app.open('/settings');
    await app.getText(settings.freePlan).waitFor();
    await capture('settings');
    const sheets = {
      'ocr-quality': settings.ocrQuality,
      'ocr-language': settings.ocrLanguage,
      'default-export': settings.defaultExport,
      'clear-history': settings.clearHistory,
    };
    for (const [name, label] of Object.entries(sheets)) {
      await app.getText(label).click();
      await capture(`settings-${name}`);
      await app.getButton(common.close).click();
      await app.getButton(common.close).waitFor({ state: 'hidden' });
    }
    await app.getText(settings.licences).scrollIntoViewIfNeeded();
    await capture('settings-end');
    await app.getText(settings.licences).click();
    await app.getText('anydoc (Rust)').waitFor();
    await capture('licences');
    await app.getText('adler2 (Rust)').click();
    await capture('licences-expanded');
  },

  upgrade: async ({ app, capture, messages: { upgrade, legal, common, home, tabs } }) => {
    await app.seedUsedCount(5);
    await app.open('/', { isStoreReachable: false, purchaseOutcome: 'pending' });
    await app.getButton(home.file).waitFor();
    await capture('home-limit');
    await app.getButton(home.file).click();
    await app.getText(upgrade.storeUnavailable).waitFor();
    await capture('upgrade-unavailable');
    await app.setControls({ isStoreReachable: true });
    await app.getButton(common.retry).click();
    await capture('upgrade');
    await app.getButton(legal.terms.title).click();
    await capture('terms');
    await app.getButton(common.back).click();
    await app.getButton(upgrade.buy.year('$24.99')).click();
    await capture('upgrade-pending');
    await app.setControls({ ownedPeriod: 'year' });
    await capture('home-pro');
    await app.openTab(tabs.settings);
    await capture('settings-pro');
  },

  'originals and privacy': async ({ app, capture, messages: { settings, common, legal } }) => {
    await app.seedOriginal(await app.seedExtraction(), 'headings.pdf');
    await app.open('/settings');
    await app.getText(settings.removeOriginals).click();
    await capture('settings-remove-originals');
    await app.getButton(common.cancel).click();
    await app.getButton(legal.privacy.title).click();
    await capture('privacy');
  },

  'a failed start': async ({ app, page, capture, messages }) => {
    await page.route('**/call/list', (route) => route.abort());
    await app.open();
    await app.getText(messages.startup.failedTitle).waitFor();
    await capture('startup-failed');
  },
};
