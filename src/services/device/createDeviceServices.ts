import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import { createWebFetcher } from '../createWebFetcher';
import type { Services } from '../services';
import { createStoreBilling } from './createStoreBilling';
import { deviceEngineTransport } from './deviceEngineTransport';
import { deviceFileSharing } from './deviceFileSharing';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceImageConverter } from './deviceImageConverter';
import { deviceIncomingShares } from './deviceIncomingShares';
import { devicePermissions } from './devicePermissions';
import { devicePickers } from './devicePickers';
import { deviceTextRecognizer } from './deviceTextRecognizer';
import { deviceViewCapture } from './deviceViewCapture';
import { redactErrors } from './redactErrors';
import { removeTransferFiles } from './transferFiles';

async function getAssetUri(moduleId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${moduleId} has no localUri`);
  return localUri;
}

async function isOnline(): Promise<boolean> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected !== false && isInternetReachable !== false;
}

/** Call once, at launch: it also removes the picked and shared files of the previous launch. */
export function createDeviceServices(): Services {
  removeTransferFiles();
  const clock = { getNow: () => new Date() };
  return {
    billing: createStoreBilling(clock),
    bundledAssets: { getUri: getAssetUri },
    clipboard: {
      readText: () => getStringAsync(),
      writeText: async (text) => {
        await setStringAsync(text);
      },
    },
    clock,
    engineTransport: deviceEngineTransport,
    fileSharing: redactErrors('fileSharing', deviceFileSharing),
    fileSystem: redactErrors('fileSystem', deviceFileSystem),
    imageConverter: redactErrors('imageConverter', deviceImageConverter),
    incomingShares: deviceIncomingShares,
    keyValueStore: AsyncStorage,
    permissions: devicePermissions,
    pickers: redactErrors('pickers', devicePickers),
    textRecognizer: redactErrors('textRecognizer', deviceTextRecognizer),
    viewCapture: redactErrors('viewCapture', deviceViewCapture),
    webFetcher: createWebFetcher(isOnline),
    createId: randomUUID,
  };
}
