import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';
import { createFakeBilling } from '../billing/fakeBilling';
import { controls } from './controls';
import { callHost, uploadToCache } from './hostClient';
import { engineTransport } from './standIns/engineTransport';
import { fileSharing } from './standIns/fileSharing';
import { fileSystem } from './standIns/fileSystem';
import { incomingShares } from './standIns/incomingShares';
import { pickers } from './standIns/pickers';
import { viewCapture } from './standIns/viewCapture';
import { webFetcher } from './standIns/webFetcher';

const clock: Clock = {
  getNow() {
    const now = new Date();
    now.setDate(now.getDate() + controls.getState().dayOffset);
    return now;
  },
};

async function isPermissionGranted(): Promise<boolean> {
  return controls.getState().arePermissionsGranted;
}

async function uploadAsset(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return uploadToCache('asset', await response.blob());
}

export function createPreviewServices(): Services {
  return {
    billing: createFakeBilling(clock, controls),
    bundledAssets: { getUri: uploadAsset },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    clock,
    createId: () => crypto.randomUUID(),
    engineTransport,
    fileSharing,
    fileSystem,
    imageConverter: { convertToJpeg: (...parameters) => callHost('convertToJpeg', ...parameters) },
    incomingShares,
    keyValueStore: AsyncStorage,
    permissions: {
      request: isPermissionGranted,
      isGranted: isPermissionGranted,
      openSettings: async () => controls.setState({ arePermissionsGranted: true }),
    },
    pickers,
    textRecognizer: {
      recognize: (...parameters) => callHost('recognize', ...parameters),
      listLanguages: () => callHost('listLanguages'),
    },
    viewCapture,
    webFetcher,
  };
}
