import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getDialString } from '../../utils/phone';

/** Returns `getPhoneActions(sitter)`: props for its Call and Text buttons, if it has a number. */
export function usePhoneActions() {
  const { openUrl } = useServices();
  const { showError } = useToast();

  return function getPhoneActions({ name, phone }) {
    const dialString = getDialString(phone);
    const createAction = (label, icon, scheme) => ({
      label,
      icon,
      'aria-label': `${label} ${name}`,
      onPress: () => openUrl(`${scheme}:${dialString}`).catch(showError),
    });
    return dialString
      ? [createAction('Call', 'call', 'tel'), createAction('Text', 'chat-bubble', 'sms')]
      : [];
  };
}
