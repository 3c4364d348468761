import '@expo/metro-runtime';
import { App } from '@hibinoki/app/App.js';
import { createServices } from '@hibinoki/app/src/services/createServices.js';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { device } from './browser/device.js';

// As on a phone, hidden tabs are then out of the keyboard's reach.
enableScreens();

const services = createServices(device);

registerRootComponent(() => <App services={services} />);
