import { registerRootComponent } from 'expo';

import { App } from './App';
import { getApiBaseUrl } from './src/config/getApiBaseUrl';
import { createPhoneServices } from './src/createPhoneServices';
import { createBilling } from './src/services/billing';
import { createCrashReporter } from './src/services/crashReporter';

const services = {
  // First, so that it sees an error in any of the others.
  crashReporter: createCrashReporter(),
  apiBaseUrl: getApiBaseUrl(),
  createBilling,
  ...createPhoneServices(),
};

registerRootComponent(function Root() {
  return <App services={services} />;
});
