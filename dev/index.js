import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { allowTouchScrolling, detachAddressBar } from './adaptBrowser';
import { createBrowserServices } from './createBrowserServices';
import { PhoneFrame } from './PhoneFrame';
import { PreviewApp } from './PreviewApp';

// Detaches inactive tabs, as iOS does by default.
enableScreens();

allowTouchScrolling();

const services = createBrowserServices();
services.device.emitUrl = detachAddressBar();

// Lets the browser console and the browser tests control the stand-ins.
window.services = services;

registerRootComponent(() => (
  <PhoneFrame>
    <PreviewApp services={services} />
  </PhoneFrame>
));
