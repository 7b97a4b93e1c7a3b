import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { createShareMessage, findSitter } from '../../utils/shareLink';

/** Returns `sendLink(link)`, which opens the system share sheet. */
export function useSendLink(guide) {
  const { shareText } = useServices();
  const { showToast } = useToast();

  return async function sendLink(link) {
    try {
      await shareText(createShareMessage(link, findSitter(guide, link.sitterId)));
    } catch {
      showToast('Sharing didn’t open. Copy the link instead.');
    }
  };
}
