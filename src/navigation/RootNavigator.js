import { NavigationContainer } from '@react-navigation/native';

import { DialogHost, useAppTheme } from '../components';
import { useAuthentication } from '../context/AuthenticationContext';
import { IncidentBanner } from '../screens/activity/IncidentBanner';
import { ConflictBanner } from '../screens/sync/ConflictBanner';
import { OfflineBanner } from '../screens/sync/OfflineBanner';
import { RefusedEditsBanner } from '../screens/sync/RefusedEditsBanner';
import { accountRoutes, paywallRoutes, signedOutRoutes } from './accountRoutes';
import { BannerHost } from './BannerHost';
import { guideRoutes } from './guideRoutes';
import { RouteStack } from './RouteStack';
import { lapsedSharingRoutes, sharingBanners, sharingRoutes } from './sharingRoutes';
import { TabNavigator } from './TabNavigator';

// Each access level registers only its own routes, so no navigation call can pass a gate.
const ACCESS_LEVELS = {
  signedOut: { routes: signedOutRoutes, banners: [OfflineBanner] },
  unsubscribed: {
    routes: [...paywallRoutes, ...lapsedSharingRoutes],
    banners: [IncidentBanner, OfflineBanner],
  },
  subscribed: {
    routes: [
      { name: 'Tabs', component: TabNavigator },
      ...guideRoutes,
      ...sharingRoutes,
      ...accountRoutes,
    ],
    banners: [...sharingBanners, OfflineBanner, ConflictBanner, RefusedEditsBanner],
  },
};

const EXPIRED_SESSION_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

function getAccessLevel({ user, isEntitled }) {
  if (!user) {
    return 'signedOut';
  }
  return isEntitled ? 'subscribed' : 'unsubscribed';
}

export function RootNavigator() {
  const authentication = useAuthentication();
  const theme = useAppTheme();
  const accessLevel = getAccessLevel(authentication);
  const { routes, banners } = ACCESS_LEVELS[accessLevel];
  const isSignInRequired = accessLevel === 'signedOut' && authentication.hasSessionExpired;

  // The key drops the history at each gate. DialogHost gives dialogs the app's contexts.
  return (
    <NavigationContainer
      key={accessLevel}
      theme={theme.navigation}
      initialState={isSignInRequired ? EXPIRED_SESSION_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <DialogHost>
        <BannerHost
          banners={banners.map((Banner, index) => (
            <Banner key={index} />
          ))}
        >
          <RouteStack routes={routes} />
        </BannerHost>
      </DialogHost>
    </NavigationContainer>
  );
}
