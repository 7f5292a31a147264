import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { DeviceServices } from './lib/device/deviceServices';
import { createAppRuntime, RuntimeContext, type AppRuntime } from './lib/runtime/appRuntime';

/** Starts the app on the services that an entry point supplies. */
export function registerApp(deviceServices: DeviceServices): AppRuntime {
  const runtime = createAppRuntime(deviceServices);
  const routeContext = require.context('./app');

  function AppRoot(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    );
  }

  registerRootComponent(AppRoot);
  return runtime;
}
