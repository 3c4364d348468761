import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { device } from './src/device/index.js';
import { createServices } from './src/services/createServices.js';

const services = createServices(device);

registerRootComponent(() => <App services={services} />);
