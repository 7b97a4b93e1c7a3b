import { format } from 'date-fns/format';

import { ListRow } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';

export function SubscriptionRow() {
  const { subscriptionStatus, subscriptionRenewsAt } = useAuthentication().user;
  const statusLabel = subscriptionStatus === 'trialing' ? 'Free trial' : 'Active';
  // The app cannot know whether the parent has cancelled, so it promises no renewal.
  const detail = subscriptionRenewsAt
    ? `${statusLabel} through ${format(subscriptionRenewsAt, 'MMM d, yyyy')}`
    : statusLabel;

  return <ListRow icon="verified" tone="green" title="Subscription" detail={detail} />;
}
