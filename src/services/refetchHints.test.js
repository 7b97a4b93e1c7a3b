import { subscribeToRefetchHints } from './refetchHints';

function subscribe() {
  const createWebSocket = jest.fn(() => ({ close: jest.fn() }));
  const options = { createWebSocket, apiBaseUrl: 'https://api.test', token: 'secret' };
  const unsubscribe = subscribeToRefetchHints(options, jest.fn());
  const getSocket = () => createWebSocket.mock.results.at(-1).value;
  return { createWebSocket, getSocket, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token as a subprotocol and not in the URL', () => {
  const { createWebSocket } = subscribe();
  expect(createWebSocket).toHaveBeenCalledWith('wss://api.test/v1/events', ['backsoon', 'secret']);
});

test('doubles the delay after each failed connection', () => {
  const { createWebSocket, getSocket } = subscribe();
  getSocket().onclose();
  jest.advanceTimersByTime(1000);
  getSocket().onclose();

  jest.advanceTimersByTime(1999);
  expect(createWebSocket).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(1);
  expect(createWebSocket).toHaveBeenCalledTimes(3);
});

test('unsubscribing cancels a scheduled reconnection', () => {
  const { createWebSocket, getSocket, unsubscribe } = subscribe();
  getSocket().onclose();
  unsubscribe();

  jest.runAllTimers();
  expect(createWebSocket).toHaveBeenCalledTimes(1);
});
