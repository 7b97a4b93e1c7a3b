import { Notice } from '../../components';
import { getRecordName, resources } from '../../data/resources';
import { joinNames } from '../../utils/text';

export function describeUnsentEdits(edits) {
  const names = edits.map((edit) => getRecordName(resources[edit.resourceKey], edit.record));
  return `Your changes to ${joinNames([...new Set(names)])} are only on this phone so far.`;
}

export function UnsentEditsNotice({ edits }) {
  if (edits.length === 0) {
    return null;
  }
  return <Notice icon="schedule" title="Not sent yet" message={describeUnsentEdits(edits)} />;
}
