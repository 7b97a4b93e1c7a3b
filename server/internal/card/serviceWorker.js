// Serves a link's offline copy when the network fails, hangs or answers 5xx. It never stores a
// response: scripts/offlineCopy.js writes one cache for each link, named by the card's path.

// Leaves time to render the copy within three seconds.
const NETWORK_TIMEOUT_MS = 2500;
const CARD_PATH_PATTERN = /^(\/c\/[\w-]+)(\/content)?$/;
const ACCESS_DENIED_PAGES = ['pin', 'locked', 'inactive'];

function findCopy(cardPath) {
  return caches.match(`${cardPath}/offline`, { cacheName: cardPath });
}

// Covers every link, since a link that has expired may never be opened again.
async function deleteExpiredCopies() {
  for (const cardPath of await caches.keys()) {
    const copy = await findCopy(cardPath);
    if (copy && Date.now() >= Number(copy.headers.get('Copy-Expires-At'))) {
      await caches.delete(cardPath);
    }
  }
}

async function fetchPage(request, cardPath) {
  const response = await fetch(request);
  if (ACCESS_DENIED_PAGES.includes(response.headers.get('Card-Page'))) {
    await caches.delete(cardPath);
  }
  return response;
}

// A connection can also stall after the headers, so the timeout covers the body.
async function waitForCompletePage(responsePromise) {
  const response = await responsePromise;
  if (response.status >= 500) return null;
  await response.clone().arrayBuffer();
  return response;
}

async function respondWithPage(request, cardPath) {
  const responsePromise = fetchPage(request, cardPath);
  const timeout = new Promise((resolve) => setTimeout(resolve, NETWORK_TIMEOUT_MS, null));
  const [response] = await Promise.all([
    Promise.race([waitForCompletePage(responsePromise).catch(() => null), timeout]),
    deleteExpiredCopies(),
  ]);
  return response ?? (await findCopy(cardPath)) ?? responsePromise;
}

async function respondWithScript(request) {
  return (await caches.match(request)) ?? fetch(request);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const cardPath = pathname.match(CARD_PATH_PATTERN)?.[1];
  if (request.mode === 'navigate' && request.method === 'GET' && cardPath) {
    event.respondWith(respondWithPage(request, cardPath));
  } else if (pathname.startsWith('/c/assets/')) {
    event.respondWith(respondWithScript(request));
  }
});
