import { EmptyState, Header } from '../../components';
import { useExpiryReminders } from '../../hooks/useExpiryReminders';
import { LinkList } from './LinkList';

/** Opened from the Paywall: revoking a link and ending a session need no subscription. */
export function ActiveLinksScreen({ navigation }) {
  // LiveUpdates is not mounted behind the Paywall, and a revoked link needs no reminder.
  useExpiryReminders();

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
