import '@expo/metro-runtime';
import { App } from '@hibinoki/app/App.js';
import { createServices } from '@hibinoki/app/src/services/createServices.js';
import { registerRootComponent } from 'expo';
import { device } from './browser/device.js';

const services = createServices(device);

registerRootComponent(() => <App services={services} />);
