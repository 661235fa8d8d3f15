import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { readAppConfig } from '@/config/appConfig';
import { startCrashReports } from '@/device/crashReports/sentry';
import { createExpoServices } from '@/device/createExpoServices';
import { startProcess } from '@/startProcess';

const { apiUrl, sentryDsn } = readAppConfig();
startCrashReports(sentryDsn);
void preventAutoHideAsync();

const services = createExpoServices(apiUrl);
const { session } = startProcess(services);

registerRootComponent(() => createElement(App, { services, session }));
