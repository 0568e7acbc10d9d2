import { createStore } from 'zustand';
import { DEFAULT_STORE_STATE, type FakeStoreState } from '../billing/fakeBilling';

const STORAGE_KEY = 'previewControls';

/** The simulated state of the phone, the network and the store. */
export interface PreviewControls extends FakeStoreState {
  network: 'online' | 'offline' | 'slow';
  arePermissionsGranted: boolean;
  areWritesFailing: boolean;
  isSaveCancelled: boolean;
  /** Days added to the computer's date. */
  dayOffset: number;
  /** The system's text size. */
  fontScale: number;
}

const DEFAULT_CONTROLS: PreviewControls = {
  ...DEFAULT_STORE_STATE,
  network: 'online',
  arePermissionsGranted: true,
  areWritesFailing: false,
  isSaveCancelled: false,
  dayOffset: 0,
  fontScale: 1,
};

export const controls = createStore<PreviewControls>(() => ({
  ...DEFAULT_CONTROLS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
}));

controls.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

// Browser tests set the controls through this property.
Object.assign(window, { previewControls: controls });
