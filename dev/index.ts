// The browser preview. The page at / is a control panel beside a frame, and /phone runs the app.
import { registerRootComponent } from 'expo';

import { PreviewPage } from './preview/page/PreviewPage';
import { PHONE_PATH } from './preview/phoneWindow';
import { startPhone } from './preview/startPhone';

if (location.pathname === PHONE_PATH) void startPhone().then(registerRootComponent);
else registerRootComponent(PreviewPage);
