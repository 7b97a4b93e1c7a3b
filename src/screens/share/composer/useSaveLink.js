import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useDeferredSubjects } from '../../../hooks/useDeferredSubjects';
import { useReminderPermission } from '../../../hooks/useExpiryReminders';
import { useCreateShareLink, useUpdateShareLink } from '../../../hooks/useShareLinks';
import { showFieldErrors } from '../../../hooks/useValidatedForm';
import { toLinkInput, toLinkUpdate } from '../../../utils/composerValues';
import { closeScreen, openTab } from '../../../utils/navigation';
import { getUnsyncedSubjectIds } from '../../../utils/shareLink';
import { useSendLink } from '../useSendLink';

/** Creates a link from the composer's values, or updates `link`, and then leaves the composer. */
export function useSaveLink({ form, guide, link, discardDraft }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const { requestPermission } = useReminderPermission();
  const { deferSubjects } = useDeferredSubjects();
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

  function handleUpdated(updatedLink, { pin }) {
    discardDraft();
    if (pin) {
      openTab(navigation, 'Share', 'LinkReady', { linkId: updatedLink.id, pin });
    } else {
      closeScreen(navigation);
    }
    showToast('Link updated');
  }

  function saveLink(values) {
    function onError(error) {
      showFieldErrors(form, error.fields);
      const message = `The link isn’t saved yet. ${error.message}`;
      showError({ ...error, message }, form.handleSubmit(saveLink));
    }
    function deferUnsyncedSubjects(savedLink) {
      deferSubjects(savedLink.id, getUnsyncedSubjectIds(values, guide));
      return savedLink;
    }
    // Unlike the callbacks of `mutate`, the promise also settles after the screen has closed.
    if (link) {
      const changes = toLinkUpdate(values, link, guide);
      update
        .mutateAsync({ linkId: link.id, update: changes })
        .then(deferUnsyncedSubjects)
        .then((updatedLink) => handleUpdated(updatedLink, changes), onError);
    } else {
      const input = toLinkInput(values, guide);
      creation
        .mutateAsync(input)
        .then(deferUnsyncedSubjects)
        .then((createdLink) => handleCreated(createdLink, input), onError);
    }
  }

  return { saveLink, isSaving: creation.isPending || update.isPending };
}
