import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../app/App';
import { createDevicePlatform } from '../src/platform/expo/createDevicePlatform';
import { prepareDisplay } from '../src/platform/expo/prepareDisplay';
import { createServices } from '../src/services/createServices';
import { isMeasuring } from '../src/store/stores';
import { createBrowserAdapters } from './browser/browserAdapters';
import { createPreviewLocationSource } from './fakes/previewLocationSource';
import { DevPanel } from './panel/DevPanel';
import { createSimulator } from './simulation/simulator';

const isBrowser = Platform.OS === 'web';
const devicePlatform = createDevicePlatform();
const location = createPreviewLocationSource(devicePlatform.keyValueStorage);
const simulator = createSimulator(location, devicePlatform.location);
const services = createServices({
  ...devicePlatform,
  location,
  // Expo Go has no native module for remotes.
  useKeyPresses: () => undefined,
  ...(isBrowser && createBrowserAdapters()),
});

if (!isBrowser) prepareDisplay().catch(devicePlatform.logError);
services.stores.session.subscribe((session, previous) => {
  if (isMeasuring(session) && !isMeasuring(previous)) simulator.departIfAutomatic();
});
void services.start();

// The browser tests steer the car and prepare data through this handle.
Object.assign(globalThis, { etapaDev: { services, simulator, location } });

registerRootComponent(function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <DevPanel services={services} simulator={simulator} location={location} />
    </>
  );
});
