import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createDevicePlatform } from './src/platform/expo/createDevicePlatform';
import { createServices } from './src/services/createServices';

const services = createServices({ ...createDevicePlatform(), useKeyPresses: () => undefined });
void services.start();

registerRootComponent(() => createElement(App, { services }));
