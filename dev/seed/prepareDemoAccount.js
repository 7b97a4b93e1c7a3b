const { createParent } = require('./createParent');
const { DEMO_LOGIN } = require('./demoFamily');
const { createDemoLink, logDemoEntries, seedDemoGuide } = require('./seedDemoFamily');

async function createDemoAccount(api) {
  const parent = await createParent(api, DEMO_LOGIN);
  const guide = await seedDemoGuide(parent);
  const link = await createDemoLink(parent, guide);
  await logDemoEntries(parent, guide, link);
  return link;
}

/** Creates the demo account on the first run, and returns an active link of it that has no PIN. */
async function prepareDemoAccount(api) {
  const signIn = await api.request('POST', '/auth/login', DEMO_LOGIN);
  if (signIn.status === 401) return createDemoAccount(api);

  const parent = api.withToken(signIn.body.token);
  await api.post('/dev/subscriptions', { email: DEMO_LOGIN.email, status: 'active' });
  const { items: links } = await parent.get('/v1/share-links');
  const activeLink = links.find((link) => link.status === 'active' && !link.hasPin);
  return activeLink ?? createDemoLink(parent, await parent.get('/v1/guide'));
}

module.exports = { prepareDemoAccount };
