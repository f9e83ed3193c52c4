import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeServices } from '@/services/native';

import './global.css';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
