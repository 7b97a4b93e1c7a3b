import { randomUUID } from 'node:crypto';
import { loadContract } from '../../dev/memoryApi/contract';
import { startMemoryServer } from '../../dev/memoryApi/startMemoryServer';
import { createApiClient, createHttpSender } from '../../dev/seed/apiClient';
import { createParent } from '../../dev/seed/createParent';
import { DEMO_COLLECTIONS, DEMO_SINGLETONS } from '../../dev/seed/demoFamily';
import { createDemoLink, seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import { test as goTest, expect } from '../support/fixtures';

const memoryTest = goTest.extend({
  server: async ({}, use) => {
    const server = await startMemoryServer(0);
    await use(server);
    server.stop();
  },
});

const contractPromise = loadContract();

/** Returns a client that fails the test on any response that server/openapi.yaml does not allow. */
async function createValidatingClient(baseUrl) {
  const contract = await contractPromise;
  const send = createHttpSender(baseUrl);
  return createApiClient(async (request) => {
    const response = await send(request);
    const operation = contract.router.matchOperation(request);
    if (operation && typeof response.body === 'object') {
      const { errors } = contract.validateResponse(response.body, operation, response.status);
      expect(errors, `${request.method} ${request.path}`).toBeFalsy();
    }
    return response;
  });
}

function defineCollectionTests(test, path, values) {
  test(`${path} lists a created record`, async ({ parent }) => {
    await parent.post(path, values);
    expect(await parent.get(path)).toMatchObject({ items: [{ ...values, version: 1 }] });
  });

  test(`${path} stores a repeated create once`, async ({ parent }) => {
    const id = randomUUID();
    await parent.post(path, { ...values, id });
    await parent.post(path, { ...values, id });
    expect((await parent.get(path)).items).toHaveLength(1);
  });

  test(`${path} answers a stale update with the current record`, async ({ parent }) => {
    const record = await parent.post(path, values);
    await parent.put(`${path}/${record.id}`, record);
    expect(await parent.request('PUT', `${path}/${record.id}`, record)).toMatchObject({
      status: 409,
      body: { current: { version: 2 } },
    });
  });

  test(`${path} does not find a deleted record`, async ({ parent }) => {
    const { id } = await parent.post(path, values);
    await parent.delete(`${path}/${id}`);
    expect((await parent.request('GET', `${path}/${id}`)).status).toBe(404);
  });

  test(`${path} refuses a record without its required fields`, async ({ parent }) => {
    expect((await parent.request('POST', path, {})).status).toBe(400);
  });
}

for (const [serverName, baseTest] of Object.entries({ Go: goTest, 'in-memory': memoryTest })) {
  const test = baseTest.extend({
    parent: async ({ server }, use) =>
      use(await createParent(await createValidatingClient(server.url))),
  });

  test.describe(`${serverName} server`, () => {
    for (const [path, [values]] of Object.entries(DEMO_COLLECTIONS)) {
      defineCollectionTests(test, path, values);
    }

    for (const [path, values] of Object.entries(DEMO_SINGLETONS)) {
      test(`${path} returns what was stored`, async ({ parent }) => {
        await parent.put(path, { ...(await parent.get(path)), ...values });
        expect(await parent.get(path)).toMatchObject({ ...values, version: 2 });
      });
    }

    test('refuses a signed-out token', async ({ parent }) => {
      await parent.post('/auth/logout');
      expect((await parent.request('GET', '/v1/guide')).status).toBe(401);
    });

    test('refuses an edit without a subscription', async ({ parent }) => {
      await parent.setSubscription('expired');
      expect((await parent.request('PUT', '/v1/household', {})).status).toBe(402);
    });

    test('answers every other read within the contract', async ({ parent }) => {
      const guide = await seedDemoGuide(parent);
      const link = await createDemoLink(parent, guide);
      for (const path of [
        '/v1/me',
        '/v1/billing/plans',
        '/v1/live-status',
        '/v1/share-links',
        `/v1/share-links/${link.id}`,
        '/v1/sessions',
        `/v1/sessions/${link.liveSessionId}`,
        `/v1/sessions/${link.liveSessionId}/entries`,
        `/v1/sitters/${guide.sitters[0].id}/timesheet`,
      ]) {
        expect((await parent.request('GET', path)).status, path).toBe(200);
      }
    });
  });
}
