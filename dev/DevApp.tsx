import { type ReactElement, useEffect, useState } from 'react';
import { App } from '../src/App';
import type { FakeConnectivity } from './connectivity.fake';
import { ControlPanel } from './ControlPanel';
import {
  createDevServices,
  type DevServices,
  type LaunchOptions,
  type PlatformServices,
} from './devServices';

type Props = {
  platformServices: PlatformServices;
  /** Whether the fake store is reachable. */
  storeConnectivity: FakeConnectivity;
  initialOptions?: LaunchOptions;
  isPanelHidden?: boolean;
};

/** The app with the fake store, the fake clock and their control panel. */
export function DevApp({
  platformServices,
  storeConnectivity,
  initialOptions = {},
  isPanelHidden,
}: Props): ReactElement | null {
  const [options, setOptions] = useState(initialOptions);
  const [services, setServices] = useState<DevServices | null>(null);

  useEffect(() => {
    createDevServices(platformServices, storeConnectivity, options).then(setServices);
  }, [platformServices, storeConnectivity, options]);

  function relaunchApp(nextOptions: LaunchOptions): void {
    setServices(null);
    setOptions(nextOptions);
  }

  if (!services) {
    return null;
  }
  return (
    <App services={services}>
      {!isPanelHidden && (
        <ControlPanel
          services={services}
          storeConnectivity={storeConnectivity}
          isInitiallyOffline={options.isOffline ?? false}
          onRelaunch={relaunchApp}
        />
      )}
    </App>
  );
}
