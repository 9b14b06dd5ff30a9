import './browser.css';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewServices } from './previewServices';

const services = createPreviewServices(new URLSearchParams(window.location.search));

registerRootComponent(() => <App services={services} />);
