import { useState } from 'react';
import { View } from 'react-native';

import { Card, Hero, ListRow, QueryState, Screen, Skeleton } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { usePlans } from '../../hooks/useBilling';
import { BenefitsCard } from '../about/BenefitsCard';
import { FooterLinks } from '../about/FooterLinks';
import { ExportRow } from '../settings/ExportRow';
import { SignOutDialog } from '../settings/SignOutDialog';
import { PlanPicker } from './PlanPicker';
import { RestoreButton } from './RestoreButton';
import { UnsentEditsCard } from './UnsentEditsCard';

export function PaywallScreen({ navigation }) {
  const hasLapsed = useAuthentication().user.subscriptionStatus !== 'none';
  const plansQuery = usePlans();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const accountLinks = [
    { label: 'Sign out', onPress: () => setIsSigningOut(true) },
    { label: 'Delete account', onPress: () => navigation.navigate('DeleteAccount') },
  ];

  return (
    <Screen isCentered onRefresh={plansQuery.refetch}>
      {hasLapsed ? (
        <Hero
          title={'Your subscription\nhas ended'}
          message="Your links still work, but they tell sitters that the guide isn’t being updated."
        />
      ) : (
        <>
          <Hero title={'Write it once.\nLeave without worry.'} />
          <BenefitsCard />
        </>
      )}
      <UnsentEditsCard />
      <QueryState query={plansQuery} skeleton={<Skeleton rowCount={2} />}>
        {({ items, isCheckoutAvailable }) => (
          <PlanPicker plans={items} isCheckoutAvailable={isCheckoutAvailable} />
        )}
      </QueryState>
      <View>
        <RestoreButton />
        {hasLapsed && (
          <Card variant="list">
            <ListRow
              icon="link"
              title="Your links"
              detail="Revoke a link or end a session"
              onPress={() => navigation.navigate('ActiveLinks')}
            />
            <ExportRow />
          </Card>
        )}
        <FooterLinks extraLinks={accountLinks} />
      </View>
      <SignOutDialog isVisible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </Screen>
  );
}
