/** Lets the app's next `METHOD /path` reach the server, and then fails it as a network error. */
export function dropNextResponse(
  methodAndPath: string,
  onDrop?: () => void,
): void {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const request = new Request(input, init);
    const response = await sendRequest(request);
    const { pathname } = new URL(request.url);
    if (`${request.method} ${pathname}` !== methodAndPath) return response;
    globalThis.fetch = sendRequest;
    onDrop?.();
    throw new TypeError("Network request failed");
  };
}
