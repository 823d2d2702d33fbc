import { registerRootComponent } from 'expo';

import { createBrowserServices } from './createBrowserServices';
import { PhoneFrame } from './PhoneFrame';
import { PreviewApp } from './PreviewApp';

const services = createBrowserServices();

// Lets the browser console and the browser tests control the stand-ins.
window.services = services;

registerRootComponent(() => (
  <PhoneFrame>
    <PreviewApp services={services} />
  </PhoneFrame>
));
