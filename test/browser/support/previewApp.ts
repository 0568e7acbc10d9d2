import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/design/doubleTap';
import type { Extraction, PageResult } from '@/domain/model';
import type { FileSystem } from '@/services/fileSystem';
import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import type { PreviewControls } from '../../../dev/preview/controls';
import { getPreviewDirectory } from '../../../dev/previewDirectory';
import { buildExtraction } from '../../fakes/buildExtraction';

export { expect };

function getFixturePath(name: string) {
  return resolve(__dirname, '../../fixtures', name);
}

/** A fresh install of the app in the preview. */
export class PreviewApp {
  /** The app's files, for seeding before `open` and for reading what it stored. */
  readonly fileSystem: FileSystem;
  readonly directory: string;
  private readonly profileId = randomUUID();

  constructor(
    readonly page: Page,
    port: string,
  ) {
    this.directory = join(getPreviewDirectory(port), this.profileId);
    this.fileSystem = createNodeFileSystem(this.directory);
  }

  /** Writes a finished extraction and returns its ID. Call it before `open`. */
  async seedExtraction(fields: Partial<Extraction> = {}, pages: Omit<PageResult, 'extractionId'>[] = []) {
    const extraction = buildExtraction({ id: randomUUID(), createdAt: new Date().toISOString(), ...fields });
    const pageResults = pages.map((page) => ({ ...page, extractionId: extraction.id }));
    const file = { version: 1, extraction, pages: pageResults, tables: [], exportRecords: [] };
    await this.fileSystem.write(this.getExtractionUri(extraction.id), JSON.stringify(file));
    return extraction.id;
  }

  async seedOriginal(id: string, pdfFixtureName: string) {
    const targetUri = `${this.fileSystem.documentDirectory}originals/${id}/document.pdf`;
    await this.fileSystem.copy(pathToFileURL(getFixturePath(pdfFixtureName)).href, targetUri);
  }

  /** Sets an AsyncStorage record, unless the app has stored one. Call it before `open`. */
  async seedRecord(key: string, value: unknown) {
    await this.page.addInitScript(
      ([key, json]) => localStorage.getItem(key!) ?? localStorage.setItem(key!, json!),
      [key, typeof value === 'string' ? value : JSON.stringify(value)],
    );
  }

  async seedUsedCount(count: number) {
    await this.seedRecord('dailyUsage', { localDate: new Date().toLocaleDateString('sv'), count });
  }

  async open(path = '/', controls: Partial<PreviewControls> = {}) {
    await this.seedRecord('previewProfileId', this.profileId);
    await this.seedRecord('previewControls', controls);
    await this.page.goto(path);
  }

  async openAsPro(path = '/') {
    const lastVerifiedAt = new Date().toISOString();
    await this.seedRecord('entitlement', { isPro: true, productId: 'pro', expiresAt: null, lastVerifiedAt });
    await this.open(path, { ownedPeriod: 'year' });
  }

  async setControls(controls: Partial<PreviewControls>) {
    await this.page.waitForFunction('window.previewControls');
    await this.page.evaluate(`previewControls.setState(${JSON.stringify(controls)})`);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Presses the button `buttonName` and answers its picker with fixture names or absolute paths. */
  async pickFiles(buttonName: string, ...names: string[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.getButton(buttonName).click();
    await (await chooser).setFiles(names.map(getFixturePath));
  }

  async shareFiles(...names: string[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.waitUntilStarted();
    await this.page.evaluate('void previewShares.simulateFileShare()');
    await (await chooser).setFiles(names.map(getFixturePath));
  }

  async shareText(text: string) {
    await this.waitUntilStarted();
    await this.page.evaluate(`previewShares.simulateTextShare(${JSON.stringify(text)})`);
  }

  async enterWebAddress(address: string) {
    await this.getButton('Web URL').click();
    await this.page.getByRole('textbox', { name: 'Address' }).fill(address);
    await this.getButton('Extract article').click();
  }

  async enterPassword(password: string) {
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.waitForDoubleTapTimeout();
    await this.getButton('Unlock').click();
  }

  async drag(locator: Locator, offset: { x: number; y: number }) {
    await locator.hover();
    const { x, y, width, height } = (await locator.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Keeps the requests that match `urlPattern` from reaching the host until the returned function is called. */
  async holdRequests(urlPattern: string) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.page.route(urlPattern, (route) => released.then(() => route.continue()));
    return release;
  }

  holdRecognition() {
    return this.holdRequests('**/call/recognize');
  }

  /** The app takes two quick taps at one position as one, so a test calls this between them. */
  async waitForDoubleTapTimeout() {
    await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }

  async expectNoTemporaryFiles() {
    await expect.poll(() => this.fileSystem.getByteCount(this.fileSystem.cacheDirectory)).toBe(0);
  }

  /** Waits for the Editor and returns the ID of its extraction. */
  async waitForEditor() {
    await this.page.waitForURL(/\/editor\//);
    return new URL(this.page.url()).pathname.split('/').at(-1)!;
  }

  async readExtractionFile(id: string) {
    return JSON.parse(await this.fileSystem.readText(this.getExtractionUri(id)));
  }

  async listExtractionFiles() {
    return this.fileSystem.list(`${this.fileSystem.documentDirectory}extractions/`);
  }

  private async waitUntilStarted() {
    await this.page.getByRole('button').first().waitFor();
  }

  private getExtractionUri(id: string) {
    return `${this.fileSystem.documentDirectory}extractions/${id}.json`;
  }
}

/**
 * Chromium drops a media query's change event when `matches` is read before the event is sent, and Unistyles
 * reads it in every render. Reading from a new list keeps the event, so that a change of theme is never missed.
 */
function preserveMediaQueryEvents() {
  const getMatches = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches')!.get!;
  Object.defineProperty(MediaQueryList.prototype, 'matches', {
    get(this: MediaQueryList) {
      return getMatches.call(matchMedia(this.media));
    },
  });
}

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, baseURL }, provide) => {
    const app = new PreviewApp(page, new URL(baseURL!).port);
    await page.addInitScript(preserveMediaQueryEvents);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(app);
    await page.close();
    await rm(app.directory, { recursive: true, force: true, maxRetries: 3 });
    expect(pageErrors).toEqual([]);
  },
});
