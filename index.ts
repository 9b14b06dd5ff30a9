import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { phoneServices } from './src/services/platform/phoneServices';

registerRootComponent(() => createElement(App, { services: phoneServices }));
