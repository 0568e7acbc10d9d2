// The themes must be configured before any style sheet is created.
import '@/design/themes';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ServicesContext, type Services } from '@/services/services';

const routes = require.context('../../app', true, /\.tsx?$/);

/** Starts the app on `services`. Every entry point calls it once. */
export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
