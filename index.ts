import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createExpoIapBilling } from './src/services/billing/expoIapBilling';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices(createExpoIapBilling());

registerRootComponent(() => createElement(App, { services }));
