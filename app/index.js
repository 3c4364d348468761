import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { device } from './src/device/index.js';
import { runInBackground } from './src/device/runInBackground.js';
import { createServices } from './src/services/createServices.js';

const services = createServices(device);

runInBackground(services.reminders.catchUp);
registerRootComponent(() => <App services={services} />);
