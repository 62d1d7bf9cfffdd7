import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import { createApiClient } from "@/lib/api/client";
import { createTransport, REQUEST_TIMEOUT_MS } from "@/lib/api/transport";
import { registerCleanup } from "@/test/support/jest/cleanup";

/** A bare HTTP server, for the answers that come from a proxy or a bad connection. */
async function createClient(listener: RequestListener) {
  const httpServer = createServer(listener).listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  registerCleanup(() => {
    httpServer.closeAllConnections();
    httpServer.close();
  });
  const { port } = httpServer.address() as AddressInfo;
  const clock = createFakeClock(createMemoryStorage());
  const onServerTime = jest.fn();
  const transport = createTransport({ clock, onServerTime });
  return {
    api: createApiClient(`http://127.0.0.1:${port}`, transport),
    clock,
    onServerTime,
  };
}

it.each([
  [403, '{"code":"not_enrolled","detail":"x"}', "not_enrolled"],
  [413, "<html>Too large</html>", "payload_too_large"],
  [502, "<html>Bad gateway</html>", "unexpected_response"],
  [500, "", "unexpected_response"],
])("maps status %d with body %j to the code %s", async (status, body, code) => {
  const { api } = await createClient((_, response) => {
    response.writeHead(status).end(body);
  });

  await expect(api.GET("/me")).rejects.toMatchObject({ code, status });
});

it("maps a dropped connection to network_error", async () => {
  const { api } = await createClient((request) => request.socket.destroy());

  await expect(api.GET("/me")).rejects.toMatchObject({
    code: "network_error",
    status: 0,
  });
});

it("times out when no response arrives", async () => {
  const { api, clock } = await createClient(() =>
    clock.advance(REQUEST_TIMEOUT_MS),
  );

  await expect(api.GET("/me")).rejects.toMatchObject({ code: "timeout" });
});

it("times out when the body stalls", async () => {
  const { api, clock, onServerTime } = await createClient((_, response) => {
    response.write('{"id":');
  });
  onServerTime.mockImplementation(() => clock.advance(REQUEST_TIMEOUT_MS));

  await expect(api.GET("/me")).rejects.toMatchObject({ code: "timeout" });
});

it("waits for the caller's timeoutMs", async () => {
  const { api, clock } = await createClient((_, response) => {
    clock.advance(REQUEST_TIMEOUT_MS);
    response.end('{"id":"sara"}');
  });

  const { data } = await api.GET("/me", { timeoutMs: REQUEST_TIMEOUT_MS * 2 });

  expect(data).toEqual({ id: "sara" });
});

it("passes on the caller's cancellation", async () => {
  const controller = new AbortController();
  const { api } = await createClient(() => controller.abort());

  await expect(
    api.GET("/me", { signal: controller.signal }),
  ).rejects.toMatchObject({
    name: "AbortError",
  });
});

it("reports the time in the Date header", async () => {
  const { api, onServerTime } = await createClient((_, response) => {
    response.writeHead(204, { Date: "Mon, 01 Mar 2027 10:00:00 GMT" }).end();
  });

  await api.GET("/me");

  expect(onServerTime).toHaveBeenCalledWith(
    Date.parse("2027-03-01T10:00:00Z"),
    expect.any(Number),
  );
});
