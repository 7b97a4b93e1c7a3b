const REQUEST_TIMEOUT_MS = 8000;

/** `/c/<token>`, also on the pages below that path. */
export const CARD_PATH = location.pathname.split('/').slice(0, 3).join('/');

/** Resolves with the whole body. Rejects on a network error or after REQUEST_TIMEOUT_MS. */
export async function sendRequest(url, options) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } finally {
    clearTimeout(timeoutId);
  }
}

export function postJson(url, value) {
  return sendRequest(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(value),
  });
}

/** Returns the server's message for the sitter, preferring the one about a field. */
export function getErrorMessage(response) {
  const { message, fields } = JSON.parse(response.body);
  return Object.values(fields)[0] ?? message;
}

export function parsePage(response) {
  return new DOMParser().parseFromString(response.body, 'text/html');
}
