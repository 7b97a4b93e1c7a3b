import { useState } from 'react';
import { View } from 'react-native';

import { CheckRow } from '../../components';
import { ActionDialog } from '../../components/ActionDialog';
import { useToast } from '../../context/ToastContext';
import { useDeferredSubjects } from '../../hooks/useDeferredSubjects';
import { useDraft } from '../../hooks/useDraft';
import { useGuide } from '../../hooks/useGuide';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareLinks, useUpdateShareLink } from '../../hooks/useShareLinks';
import { useTimeContext } from '../../hooks/useTimeContext';
import { setMembership } from '../../utils/composerValues';
import { describeTimeLeft, findUnsharedSubject, getLinkTitle } from '../../utils/shareLink';

function NewSubjectDialog({ subject, links, guide, timeContext, onAnswered }) {
  const { showToast } = useToast();
  const { mutateAsync: updateLink } = useUpdateShareLink();
  const { record, idsField } = subject;
  // A single link is the question itself. Among several, each is the parent's explicit choice.
  const [selectedIds, setSelectedIds] = useState(links.length === 1 ? [links[0].id] : []);
  const selectedLinks = links.filter((link) => selectedIds.includes(link.id));

  async function addToLinks() {
    if (selectedLinks.length === 0) {
      throw new Error('Choose at least one link, or tap “Not now”.');
    }
    for (const link of selectedLinks) {
      await updateLink({ linkId: link.id, update: { [idsField]: [...link[idsField], record.id] } });
    }
    onAnswered();
    showToast(`Your sitter can now see ${record.name}`);
  }

  return (
    <ActionDialog
      title={`Add ${record.name} to your links?`}
      message={`Your active links don’t show ${record.name} yet. Choose the ones that should. You can change this later in the Share tab.`}
      confirmLabel={selectedLinks.length > 1 ? 'Add to links' : 'Add to link'}
      cancelLabel="Not now"
      onConfirm={addToLinks}
      onCancel={onAnswered}
    >
      <View>
        {links.map((link) => (
          <CheckRow
            key={link.id}
            title={getLinkTitle(link, guide)}
            detail={describeTimeLeft(link, timeContext)}
            icon="link"
            tone="blue"
            isChecked={selectedIds.includes(link.id)}
            onChange={(isChecked) => setSelectedIds(setMembership(selectedIds, link.id, isChecked))}
          />
        ))}
      </View>
    </ActionDialog>
  );
}

/**
 * Asks which active links should include a new child or pet. The question is derived from the
 * guide and the links, so it is also asked for a record that was saved offline, once it is synced.
 */
export function NewSubjectPrompt() {
  const guide = useGuide().data;
  const links = useShareLinks().data;
  const isOnline = useIsOnline();
  const timeContext = useTimeContext();
  const { deferredIdsByLinkId } = useDeferredSubjects();
  const storedAnswers = useDraft('answeredSubjectIds');
  const [answeredIds, setAnsweredIds] = useState(storedAnswers.initialValue ?? []);

  const question =
    guide &&
    links &&
    isOnline &&
    findUnsharedSubject({ guide, links, answeredIds, deferredIdsByLinkId, ...timeContext });
  if (!question) {
    return null;
  }
  const subjectId = question.subject.record.id;

  function handleAnswered() {
    const nextAnsweredIds = [...answeredIds, subjectId];
    setAnsweredIds(nextAnsweredIds);
    storedAnswers.saveDraft(nextAnsweredIds);
  }

  return (
    <NewSubjectDialog
      key={subjectId}
      {...question}
      guide={guide}
      timeContext={timeContext}
      onAnswered={handleAnswered}
    />
  );
}
