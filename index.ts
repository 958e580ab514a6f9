import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createDevicePlatform } from './src/platform/expo/createDevicePlatform';
import { prepareDisplay } from './src/platform/expo/prepareDisplay';
import { useExpoKeyPresses } from './src/platform/expo/useExpoKeyPresses';
import { createServices } from './src/services/createServices';

// The system can run this module with no UI, for the background task that createServices defines.
const services = createServices({ ...createDevicePlatform(), useKeyPresses: useExpoKeyPresses });
prepareDisplay().catch(services.platform.logError);
void services.start();

registerRootComponent(() => createElement(App, { services }));
