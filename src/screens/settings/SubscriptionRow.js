import { format } from 'date-fns';

import { Badge, ListRow } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';

export function SubscriptionRow() {
  const { subscriptionStatus, subscriptionRenewsAt } = useAuthentication().user;
  const isTrial = subscriptionStatus === 'trialing';
  // The app cannot know whether the parent has cancelled, so it promises no renewal.
  const detail = subscriptionRenewsAt
    ? `${isTrial ? 'Free' : 'Paid'} until ${format(subscriptionRenewsAt, 'MMM d, yyyy')}`
    : 'No end date';

  return (
    <ListRow
      icon="verified"
      tone="green"
      title="Subscription"
      detail={detail}
      right={<Badge tone="green" label={isTrial ? 'Trial' : 'Active'} />}
    />
  );
}
