import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { phoneServices } from '@/services/platform/phoneServices';

import { App } from './App';

registerRootComponent(() => createElement(App, { services: phoneServices }));
