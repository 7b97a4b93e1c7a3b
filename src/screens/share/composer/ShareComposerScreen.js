import { useShareLinks } from '../../../hooks/useShareLinks';
import { GuideGate } from '../../records/GuideGate';
import { ComposerForm } from './ComposerForm';

/** Creates a link, optionally for `sitterId`, or edits the active link `linkId`. */
export function ShareComposerScreen({ route }) {
  const { linkId, sitterId } = route.params ?? {};
  const links = useShareLinks().data ?? [];
  const title = linkId ? 'Edit link' : 'New link';

  return (
    <GuideGate title={title}>
      {(guide) => (
        <ComposerForm
          title={title}
          guide={guide}
          editedLink={links.find((link) => link.id === linkId)}
          lastLink={links[0]}
          sitterId={sitterId}
        />
      )}
    </GuideGate>
  );
}
