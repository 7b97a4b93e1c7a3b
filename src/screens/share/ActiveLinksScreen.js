import { EmptyState, Header } from '../../components';
import { LinkList } from './LinkList';

/** Opened from the Paywall: revoking a link and ending a session need no subscription. */
export function ActiveLinksScreen({ navigation }) {
  return (
    <LinkList
      canEdit={false}
      header={<Header title="Active links" onBack={navigation.goBack} />}
      emptyState={
        <EmptyState
          icon="link-off"
          tone="neutral"
          title="No active links"
          message="Nobody can open your care guide right now."
        />
      }
    />
  );
}
