import { createContext, use } from 'react';
import type { Billing } from './billing';
import type { BundledAssets } from './bundledAssets';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { EngineTransport } from './engineTransport';
import type { FileSharing } from './fileSharing';
import type { FileSystem } from './fileSystem';
import type { ImageConverter } from './imageConverter';
import type { IncomingShares } from './incomingShares';
import type { KeyValueStore } from './keyValueStore';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { TextRecognizer } from './textRecognizer';
import type { ViewCapture } from './viewCapture';
import type { WebFetcher } from './webFetcher';

/** Everything that the app needs from the device. Each entry point builds one and passes it to `registerApp`. */
export interface Services {
  billing: Billing;
  bundledAssets: BundledAssets;
  clipboard: Clipboard;
  clock: Clock;
  engineTransport: EngineTransport;
  fileSharing: FileSharing;
  fileSystem: FileSystem;
  imageConverter: ImageConverter;
  incomingShares: IncomingShares;
  keyValueStore: KeyValueStore;
  permissions: Permissions;
  pickers: Pickers;
  textRecognizer: TextRecognizer;
  viewCapture: ViewCapture;
  webFetcher: WebFetcher;
  /** Returns a random UUID. */
  createId(): string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
