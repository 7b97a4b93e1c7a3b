import { createTestServices } from '../../../dev/testing/createTestServices';
import { createQueryClient } from '../queryClient';
import { openAccountStorage } from './accountStorage';
import { persistQueries } from './persistQueries';

jest.useFakeTimers();

const DAY_MS = 24 * 60 * 60 * 1000;
let storage;
let queryClient;

beforeEach(async () => {
  storage = await openAccountStorage(createTestServices(), 'ana');
  queryClient = createQueryClient();
  await persistQueries(queryClient, storage);
});

async function cacheQuery(name, data, meta) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
  await jest.runAllTimersAsync();
}

async function listRestoredNames() {
  const restoredClient = createQueryClient();
  await persistQueries(restoredClient, storage);
  const queries = restoredClient.getQueryCache().getAll();
  return queries.map(({ queryKey: [name] }) => name).sort();
}

test('a query is restored a year later', async () => {
  await cacheQuery('links', []);
  jest.advanceTimersByTime(365 * DAY_MS);

  expect(await listRestoredNames()).toEqual(['links']);
});

test('a query whose last fetch failed keeps its data', async () => {
  await cacheQuery('links', []);
  const queryFn = () => Promise.reject(new Error('No signal'));
  await queryClient.prefetchQuery({ queryKey: ['links'], queryFn });
  await jest.runAllTimersAsync();

  expect(await listRestoredNames()).toEqual(['links']);
});

test('a query can opt out', async () => {
  await cacheQuery('preview', '<html>', { isPersisted: false });

  expect(await listRestoredNames()).toEqual([]);
});

test('beyond the limit, the oldest history goes before any current data', async () => {
  const largeData = 'x'.repeat(400_000);
  await cacheQuery('links', largeData);
  await cacheQuery('older history', largeData, { isHistory: true });
  await cacheQuery('newer history', largeData, { isHistory: true });

  expect(await listRestoredNames()).toEqual(['links', 'newer history']);
});
