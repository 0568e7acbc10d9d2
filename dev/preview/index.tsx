import '@expo/metro-runtime';
import { registerApp } from '@/shell/registerApp';
import { mountControlPanel } from './ControlPanel';
import { createPreviewServices } from './createPreviewServices';

registerApp(createPreviewServices());
mountControlPanel();
