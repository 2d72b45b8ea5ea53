import '../global.css';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createBrowserServices } from './browserServices';
import { createDevBilling } from './devBilling';
import { createDeviceServices } from '../src/services/createDeviceServices';

const createServices = Platform.OS === 'web' ? createBrowserServices : createDeviceServices;
const services = createServices(createDevBilling());

registerRootComponent(() => createElement(App, { services }));
