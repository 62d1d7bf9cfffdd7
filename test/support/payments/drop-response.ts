/** Lets the app's next POST /payments reach the server, and then fails it as a network error. */
export function dropNextPaymentResponse(): void {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const request = new Request(input, init);
    const response = await sendRequest(request);
    if (request.method !== "POST" || !request.url.endsWith("/payments"))
      return response;
    globalThis.fetch = sendRequest;
    throw new TypeError("Network request failed");
  };
}
