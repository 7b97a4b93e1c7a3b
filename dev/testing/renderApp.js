import { render } from '@testing-library/react-native';
import { App } from '../../App';
import { createTokenStore } from '../../src/services/tokenStore';
import { createParent } from '../seed/createParent';
import { createTestApi } from './createTestApi';
import { createTestServices } from './createTestServices';

/**
 * Renders the whole app against the in-memory API.
 *
 * @param options.isSignedIn Whether to sign the parent in first. Default true.
 * @param options.subscriptionStatus Default 'active'.
 * @param options.seed `async (parent) => …` stores records before the app starts.
 * @param options.handlers Responses by operationId; see `createTestApi`.
 * @param options.services Overrides for `createTestServices`.
 */
export async function renderApp(options = {}) {
  const { isSignedIn = true, subscriptionStatus, seed, handlers } = options;
  const api = await createTestApi(handlers);
  const parent = await createParent(api.client, { subscriptionStatus });
  const seedResult = await seed?.(parent);
  const services = createTestServices({ apiBaseUrl: api.baseUrl, ...options.services });
  if (isSignedIn) {
    const user = await parent.get('/v1/me');
    await createTokenStore(services.secretStore).save({ token: parent.token, user });
  }

  let view = render(<App services={services} />);

  /** Kills the app and starts it again with the same device storage. */
  function restartApp() {
    view.unmount();
    view = render(<App services={services} />);
  }

  return { api, parent, seedResult, services, restartApp };
}
