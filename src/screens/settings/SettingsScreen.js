import { useState } from 'react';

import {
  Avatar,
  Card,
  ListRow,
  PendingBadge,
  Screen,
  SectionTitle,
  TabHeader,
} from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { useGuide } from '../../hooks/useGuide';
import { useIsPending } from '../../hooks/useSyncStatus';
import { ExportRow } from './ExportRow';
import { SignOutDialog } from './SignOutDialog';
import { SubscriptionRow } from './SubscriptionRow';

export function SettingsScreen({ navigation }) {
  const { user } = useAuthentication();
  const parentName = useGuide().data?.profile.name;
  const isProfilePending = useIsPending('profile');
  const [isSigningOut, setIsSigningOut] = useState(false);

  function renderLinkRow(routeName, rowProps) {
    return <ListRow {...rowProps} onPress={() => navigation.navigate(routeName)} />;
  }

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <Card variant="list">
        {renderLinkRow('Profile', {
          title: parentName || 'Your profile',
          detail: 'Name, phone and time zone',
          left: <Avatar name={parentName || user.email} size={40} />,
          right: isProfilePending && <PendingBadge />,
        })}
        <SubscriptionRow />
      </Card>

      <SectionTitle>Your guide</SectionTitle>
      <Card variant="list">
        {renderLinkRow('PrintGuide', {
          title: 'Print the guide',
          detail: 'Or a sheet for the fridge',
          icon: 'print',
          tone: 'purple',
        })}
        <ExportRow />
      </Card>

      <SectionTitle>Account</SectionTitle>
      <Card variant="list">
        {renderLinkRow('ChangeEmail', { title: 'Change e-mail', detail: user.email, icon: 'mail' })}
        {renderLinkRow('ChangePassword', { title: 'Change password', icon: 'key', tone: 'orange' })}
      </Card>

      <SectionTitle>Backsoon</SectionTitle>
      <Card variant="list">
        {renderLinkRow('About', { title: 'About', icon: 'favorite', tone: 'pink' })}
        {renderLinkRow('Privacy', { title: 'Privacy', icon: 'shield', tone: 'teal' })}
        {renderLinkRow('Terms', { title: 'Terms', icon: 'description', tone: 'purple' })}
      </Card>

      <Card variant="list">
        <ListRow
          title="Sign out"
          icon="logout"
          tone="neutral"
          hasChevron={false}
          onPress={() => setIsSigningOut(true)}
        />
        {renderLinkRow('DeleteAccount', {
          title: 'Delete account',
          icon: 'delete',
          isDestructive: true,
        })}
      </Card>
      <SignOutDialog isVisible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </Screen>
  );
}
