const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAXIMUM_RECONNECT_DELAY_MS = 30_000;

/** Calls `onHint` for each pushed hint and reconnects with backoff. Returns the unsubscriber. */
export function subscribeToRefetchHints({ createWebSocket, apiBaseUrl, token }, onHint) {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/v1/events`;
  let socket;
  let reconnectTimerId;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function openSocket() {
    // The token travels as a subprotocol, because a URL would reach proxy logs.
    socket = createWebSocket(url, ['backsoon', token]);
    socket.onopen = () => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    };
    socket.onmessage = (event) => onHint(JSON.parse(event.data));
    socket.onclose = () => {
      reconnectTimerId = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAXIMUM_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimerId);
    socket.onclose = null;
    socket.close();
  };
}
