import type { ExpoConfig } from 'expo/config';
import appJson from '../../app.json';

const rebasePath = (_key: string, value: unknown): unknown =>
  typeof value === 'string' && value.startsWith('./') ? `../../${value.slice(2)}` : value;

/** The app's own configuration, with its paths made relative to this directory. */
export default JSON.parse(JSON.stringify(appJson.expo), rebasePath) as ExpoConfig;
