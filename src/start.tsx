import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from './components/shell/Root';
import { TIMING } from './constants/timing';
import type { Device } from './device/device';

/** What every entry point calls, each with a device of its own. */
export function startApp(device: Device): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('The app was built without EXPO_PUBLIC_API_URL.');

  const routes = require.context('./app');
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Root device={device} apiUrl={apiUrl} timing={TIMING} routes={routes} />
  ));
}
