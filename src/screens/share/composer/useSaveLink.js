import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useReminderPermission } from '../../../hooks/useExpiryReminders';
import { useCreateShareLink, useUpdateShareLink } from '../../../hooks/useShareLinks';
import { showFieldErrors } from '../../../hooks/useValidatedForm';
import { toLinkInput, toLinkUpdate } from '../../../utils/composerValues';
import { openTab } from '../../../utils/navigation';
import { useSendLink } from '../useSendLink';

/** Creates a link from the composer's values, or updates `link`, and then leaves the composer. */
export function useSaveLink({ form, guide, link, discardDraft }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const { requestPermission } = useReminderPermission();
  const sendLink = useSendLink(guide);
  const creation = useCreateShareLink();
  const update = useUpdateShareLink();

  async function handleCreated(createdLink, { pin }) {
    discardDraft();
    haptics.succeed();
    openTab(navigation, 'Share', 'LinkReady', { linkId: createdLink.id, pin });
    await sendLink(createdLink);
    if (createdLink.expiresAt) {
      await requestPermission();
    }
  }

  function handleUpdated(updatedLink, { update: { pin } }) {
    discardDraft();
    if (pin) {
      openTab(navigation, 'Share', 'LinkReady', { linkId: updatedLink.id, pin });
    } else {
      navigation.goBack();
    }
    showToast('Link updated');
  }

  function saveLink(values) {
    function onError(error) {
      showFieldErrors(form, error.fields);
      showError(error, form.handleSubmit(saveLink));
    }
    if (link) {
      const variables = { linkId: link.id, update: toLinkUpdate(values, link, guide) };
      update.mutate(variables, { onSuccess: handleUpdated, onError });
    } else {
      creation.mutate(toLinkInput(values, guide), { onSuccess: handleCreated, onError });
    }
  }

  return { saveLink, isSaving: creation.isPending || update.isPending };
}
