import type { Scenes } from './scene';

export const SOURCE_SCENES: Scenes = {
  progress: async ({ app, capture, messages: { home, extract, common, errors } }) => {
    await app.holdRecognition();
    await app.open();
    await app.pickFiles(home.file, 'mixed.pdf');
    await app.getText(extract.readingPage(2, 4)).waitFor();
    await capture('progress');
    await app.getButton(common.cancel).click();

    await app.pickFiles(home.file, 'corrupt.pdf');
    await app.getText(errors.CORRUPT.title).waitFor();
    await capture('progress-failed');
  },

  password: async ({ app, page, capture, messages: { home, extract, errors } }) => {
    await app.open();
    await app.pickFiles(home.file, 'password.pdf');
    await page.getByLabel(extract.passwordLabel, { exact: true }).fill('wrong');
    await app.getButton(extract.unlock).click();
    await app.getText(errors.BAD_PASSWORD.title).waitFor();
    await capture('progress-password');
  },

  'web page': async ({ app, page, capture, messages: { home, webUrl, common, errors } }) => {
    await app.open('/', { network: 'offline' });
    await app.getButton(home.webUrl).click();
    await capture('web-url');
    await page.getByRole('textbox').fill('ftp://example.com');
    await app.getButton(webUrl.submit).click();
    await capture('web-url-invalid');
    await page.getByRole('textbox').fill('example.com');
    await app.getButton(webUrl.submit).click();
    await app.getText(errors.OFFLINE.title).waitFor();
    await capture('progress-offline');
    await app.setControls({ network: 'slow' });
    await app.getButton(common.retry).click();
    await capture('progress-fetching');
  },

  batch: async ({ app, page, capture, messages: { home, batch, common, errors } }) => {
    await app.holdRecognition();
    await app.openAsPro();
    await app.pickFiles(
      home.file,
      'headings.pdf',
      'corrupt.pdf',
      'password.pdf',
      'mixed.pdf',
      'percent-format.xlsx',
    );
    await app.getText(batch.runningPage(2, 4)).waitFor();
    await capture('batch');
    await app.getButton(common.back).click();
    await capture('home-batch');
    await page.goto('/batch');
    await app.getText(errors.INTERRUPTED.title).first().waitFor();
    await capture('batch-interrupted');
    await app.getButton(batch.done).click();
    await app.getText(batch.title).waitFor({ state: 'hidden' });
    await page.goto('/batch');
    await app.getText(batch.emptyTitle).waitFor();
    await capture('batch-empty');
  },

  permissions: async ({ app, capture, messages: { home, common, permissions } }) => {
    await app.open('/', { arePermissionsGranted: false });
    await app.getButton(home.camera).click();
    await app.getText(permissions.camera.title).waitFor();
    await capture('camera-denied');
    await app.getButton(common.back).click();
    await app.getButton(home.photoLibrary).click();
    await capture('photos-denied');
  },

  camera: async ({ app, capture, messages: { home, camera, common } }) => {
    await app.open();
    await app.pickFiles(home.camera, 'page-photo.jpg');
    await app.pickFiles(camera.addPage, 'page-photo.jpg');
    await app.getText(common.pageOf(2, 2)).waitFor();
    await capture('camera');
    await app.getButton(camera.rotate).click();
    await app.getButton(common.close).click();
    await capture('camera-discard');
    await app.getButton(common.cancel).click();
    await app.getButton(camera.removePage).click();
    await app.waitForDoubleTapTimeout();
    await app.getButton(camera.removePage).click();
    await app.getText(camera.emptyTitle).waitFor();
    // On the web, Unistyles leaves the theme's class behind when it follows the system again.
    await app.page.evaluate(() => document.documentElement.classList.remove('light'));
    await capture('camera-empty');
  },
};
