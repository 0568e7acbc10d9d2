import '@expo/metro-runtime';
import { registerApp } from '@/shell/registerApp';
import { mountControlPanel } from './ControlPanel';
import { createPreviewServices } from './createPreviewServices';
import { simulateFontScale } from './standIns/fontScale';

simulateFontScale();
registerApp(createPreviewServices());
mountControlPanel();
