// Taken before a screen test replaces it: the test's own calls work while the app is offline.
const nodeFetch = globalThis.fetch;

/** Sends `request` on a connection of its own. */
export function sendRequest(request: Request): Promise<Response> {
  // Loading modules blocks Jest's event loop, so it can miss the server closing an idle connection.
  request.headers.set("Connection", "close");
  return nodeFetch(request);
}
