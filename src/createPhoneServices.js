import { DateTimePicker } from './components/native/DateTimePicker';
import { HtmlView } from './components/native/HtmlView';
import { haptics } from './services/device/haptics';
import { openSettings } from './services/device/linking';
import { createNetwork } from './services/device/network';
import { openPhotoFiles } from './services/device/photoFiles';
import { pickContact } from './services/device/pickContact';
import { pickPhoto } from './services/device/pickPhoto';
import { portableServices } from './services/device/portableServices';
import { printHtml, sharePdf } from './services/device/printing';
import { createReminders } from './services/device/reminders';
import { secretStore } from './services/device/secretStore';
import { shareFile, shareText } from './services/device/sharing';
import { removeTemporaryFiles } from './services/device/temporaryFiles';

/** The phone's features and native views, for both entry points. Expo Go includes all of them. */
export function createPhoneServices() {
  return {
    ...portableServices,
    secretStore,
    network: createNetwork(),
    openPhotoFiles,
    removeTemporaryFiles,
    shareText,
    shareFile,
    sharePdf,
    printHtml,
    pickContact,
    pickPhoto,
    reminders: createReminders(),
    haptics,
    openSettings,
    DateTimePicker,
    HtmlView,
  };
}
