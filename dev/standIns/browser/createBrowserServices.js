import { portableServices } from '../../../src/services/device/portableServices';
import { downloadFile, downloadPdfSource, printHtml } from './documents';
import { openPhotoFiles, pickPhoto } from './photos';
import { DateTimePicker, HtmlView } from './views';

const SECRET_PREFIX = 'backsoon.secret.';
const SAMPLE_CONTACT = { name: 'Priya Shah', phone: '(202) 555-0178' };

// As on a phone, a multiline input grows, and a focused one shows its label and its error.
const PHONE_INPUT_STYLE = `<style>
  textarea { field-sizing: content; }
  input, textarea { scroll-margin-block: 40px 56px; }
</style>`;

const secretStore = {
  getItem: async (name) => localStorage.getItem(SECRET_PREFIX + name),
  setItem: async (name, value) => localStorage.setItem(SECRET_PREFIX + name, value),
  removeItem: async (name) => localStorage.removeItem(SECRET_PREFIX + name),
};

const network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

function isDenied(permission) {
  return window.backsoonDeniedPermissions?.includes(permission) ?? false;
}

/**
 * Stand-ins for what a browser lacks. From the console or a test, `window.backsoonContact` sets the
 * picked contact, and `window.backsoonDeniedPermissions` denies 'photos', 'contacts' or 'reminders'.
 * `window.backsoonSharedTexts` and `window.backsoonReminders` show what the phone would have got.
 */
export function createBrowserServices() {
  window.backsoonSharedTexts = [];
  window.backsoonReminders = [];
  document.head.insertAdjacentHTML('beforeend', PHONE_INPUT_STYLE);

  return {
    ...portableServices,
    secretStore,
    network,
    openPhotoFiles,
    async removeTemporaryFiles() {},
    async shareText(message) {
      window.backsoonSharedTexts.push(message);
      window.alert(`On a phone, the share sheet opens with:\n\n${message}`);
    },
    shareFile: downloadFile,
    sharePdf: downloadPdfSource,
    printHtml,
    pickContact: async () =>
      isDenied('contacts')
        ? { status: 'denied' }
        : { status: 'picked', ...(window.backsoonContact ?? SAMPLE_CONTACT) },
    pickPhoto: async () => (isDenied('photos') ? { status: 'denied' } : pickPhoto()),
    reminders: {
      requestPermission: async () => !isDenied('reminders'),
      async replaceAll(reminders) {
        window.backsoonReminders = isDenied('reminders') ? [] : reminders;
      },
    },
    haptics: { select() {}, succeed() {}, warn() {} },
    openSettings: async () => window.alert('On a phone, the system settings open.'),
    DateTimePicker,
    HtmlView,
  };
}
