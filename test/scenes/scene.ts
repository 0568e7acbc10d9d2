import type { Page } from '@playwright/test';
import type { Messages } from '@/i18n';
import type { PreviewApp } from '../browser/support/previewApp';

/** Photographs or audits the current state. `waitUntilReady` runs after each change of size or theme. */
export type Capture = (name: string, waitUntilReady?: () => Promise<unknown>) => Promise<void>;

interface SceneContext {
  app: PreviewApp;
  page: Page;
  messages: Messages;
  capture: Capture;
}

/** Scripts that each take a fresh install through some states, by title. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;

/** Longer than every transition. */
export const SETTLE_MS = 450;
