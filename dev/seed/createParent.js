const { randomUUID } = require('node:crypto');

const TEST_PASSWORD = 'correct horse battery';

/**
 * Signs up a parent and returns an API client for the account, with `email`, `password`,
 * `token`, `user` and `setSubscription(status)`.
 */
async function createParent(api, options = {}) {
  const {
    email = `parent-${randomUUID().slice(0, 8)}@example.com`,
    password = TEST_PASSWORD,
    subscriptionStatus = 'active',
  } = options;
  const { token, user } = await api.post('/auth/signup', { email, password });
  const setSubscription = (status) => api.post('/dev/subscriptions', { email, status });
  await setSubscription(subscriptionStatus);
  return { ...api.withToken(token), email, password, token, user, setSubscription };
}

module.exports = { createParent, TEST_PASSWORD };
