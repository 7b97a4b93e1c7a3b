import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '../App';
import { getApiBaseUrl } from './getApiBaseUrl';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { createFakeBilling } from './standIns/fakeBilling';

// The default on phones. Without it a browser leaves inactive tabs reachable by keyboard.
enableScreens();

// Required on demand, because each side has modules that throw when the other imports them.
const platformServices =
  Platform.OS === 'web'
    ? require('./standIns/browser/createBrowserServices').createBrowserServices()
    : require('../src/createPhoneServices').createPhoneServices();

/** Set `backsoonBillingOutcome` in the debugger's console, or the variable before starting Expo. */
function getBillingOutcome() {
  return (
    globalThis.backsoonBillingOutcome ?? process.env.EXPO_PUBLIC_FAKE_BILLING_OUTCOME ?? 'success'
  );
}

const services = {
  ...platformServices,
  apiBaseUrl: getApiBaseUrl(),
  crashReporter: consoleCrashReporter,
  createBilling: (api) => createFakeBilling(api, getBillingOutcome),
};

registerRootComponent(function Root() {
  return <App services={services} />;
});
