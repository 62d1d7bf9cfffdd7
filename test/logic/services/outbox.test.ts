import { setImmediate } from "node:timers/promises";

import { createFakeAdapters } from "@/dev/fakes/fake-adapters";
import { ApiError } from "@/lib/api/errors";
import {
  createOutbox,
  FIRST_RETRY_DELAY_MS,
  type OutboxHandler,
} from "@/services/outbox/outbox";
import {
  createOutboxStore,
  selectPendingCount,
  selectRefusedCount,
} from "@/store/outbox";
import { registerCleanup } from "@/test/support/jest/cleanup";

const NETWORK_ERROR = new ApiError("network_error", 0, "unreachable");
const REFUSAL = new ApiError("validation_error", 422, "invalid item");

function createTestOutbox(
  handler: Partial<OutboxHandler<string>> = {},
  adapters = createFakeAdapters({ apiBaseUrl: "", onError: jest.fn() }),
) {
  const outbox = createOutbox(
    createOutboxStore(adapters.storage.device),
    adapters,
  );
  registerCleanup(outbox.stop);
  const send = jest.fn<Promise<void>, [string[]]>();
  const queue = outbox.register<string>("note", { send, ...handler });
  return {
    adapters,
    outbox,
    queue,
    send,
    getPendingCount: () => selectPendingCount(outbox.store.getState()),
    getRefusedCount: () => selectRefusedCount(outbox.store.getState()),
    async advanceClock(durationMs: number) {
      await setImmediate();
      adapters.clock.advance(durationMs);
      await setImmediate();
    },
  };
}

it("sends only the latest payload of a key", async () => {
  const { outbox, queue, send } = createTestOutbox();
  queue.enqueue("a", "first");
  queue.enqueue("a", "second");

  await outbox.flush();

  expect(send.mock.calls).toEqual([[["second"]]]);
});

it("splits entries into batches of batchSize", async () => {
  const { outbox, queue, send } = createTestOutbox({ batchSize: 2 });
  for (const key of ["a", "b", "c"]) queue.enqueue(key, key);

  await outbox.flush();

  expect(send.mock.calls).toEqual([[["a", "b"]], [["c"]]]);
});

it("sends a payload that replaced one during its send", async () => {
  const { outbox, queue, send } = createTestOutbox();
  send.mockImplementationOnce(async () => queue.enqueue("a", "second"));
  queue.enqueue("a", "first");

  await outbox.flush();
  await setImmediate();

  expect(send.mock.calls).toEqual([[["first"]], [["second"]]]);
});

it("skips an entry that is removed while an earlier batch is in transit", async () => {
  const { outbox, queue, send } = createTestOutbox({ batchSize: 1 });
  send.mockImplementationOnce(async () => queue.remove("b"));
  for (const key of ["a", "b"]) queue.enqueue(key, key);

  await outbox.flush();

  expect(send.mock.calls).toEqual([[["a"]]]);
});

it("sends nothing while offline", async () => {
  const { adapters, outbox, queue, send } = createTestOutbox();
  adapters.network.setStatus({ isOnline: false });
  queue.enqueue("a", "first");

  await outbox.flush();

  expect(send).not.toHaveBeenCalled();
});

it("doubles the delay before each retry", async () => {
  const { advanceClock, queue, send } = createTestOutbox();
  send.mockRejectedValue(NETWORK_ERROR);
  queue.enqueue("a", "first");

  const attemptCounts = [];
  for (let step = 0; step < 3; step++) {
    await advanceClock(FIRST_RETRY_DELAY_MS);
    attemptCounts.push(send.mock.calls.length);
  }

  expect(attemptCounts).toEqual([2, 2, 3]);
});

it("does not retry after stop", async () => {
  const { advanceClock, outbox, queue, send } = createTestOutbox();
  send.mockRejectedValue(NETWORK_ERROR);
  queue.enqueue("a", "first");
  await setImmediate();

  outbox.stop();
  await advanceClock(FIRST_RETRY_DELAY_MS);

  expect(send).toHaveBeenCalledTimes(1);
});

it.each([
  ["no response", NETWORK_ERROR],
  ["an expired session", new ApiError("unauthorized", 401, "")],
  ["a rate limit", new ApiError("rate_limited", 429, "")],
  ["a server error", new ApiError("internal_error", 500, "")],
  ["a proxy's refusal", new ApiError("unexpected_response", 403, "")],
])("keeps an entry after %s", async (_, error) => {
  const { getPendingCount, outbox, queue, send } = createTestOutbox();
  send.mockRejectedValue(error);
  queue.enqueue("a", "first");

  await outbox.flush();

  expect(getPendingCount()).toBe(1);
});

it("delivers the rest of a batch that has a refused entry", async () => {
  const delivered: string[] = [];
  const { outbox, queue } = createTestOutbox({
    async send(payloads) {
      if (payloads.includes("c")) throw REFUSAL;
      delivered.push(...payloads);
    },
  });
  for (const key of ["a", "b", "c", "d", "e"]) queue.enqueue(key, key);

  await outbox.flush();

  expect(delivered).toEqual(["a", "b", "d", "e"]);
});

describe("a refused entry", () => {
  async function createOutboxWithRefusal() {
    const fixture = createTestOutbox();
    fixture.send.mockRejectedValueOnce(REFUSAL);
    fixture.queue.enqueue("a", "refused");
    await setImmediate();
    return fixture;
  }

  it("stays in the outbox, marked as refused", async () => {
    const { getPendingCount, getRefusedCount } =
      await createOutboxWithRefusal();

    expect([getPendingCount(), getRefusedCount()]).toEqual([1, 1]);
  });

  it("is not sent again before the next launch", async () => {
    const { outbox, send } = await createOutboxWithRefusal();

    await outbox.flush();

    expect(send).toHaveBeenCalledTimes(1);
  });

  it("is sent again at the next launch", async () => {
    const { adapters } = await createOutboxWithRefusal();
    const { outbox, send } = createTestOutbox({}, adapters);

    await outbox.flush();

    expect(send).toHaveBeenCalledWith(["refused"]);
  });

  it("is replaced by a later edit", async () => {
    const { getPendingCount, outbox, queue } = await createOutboxWithRefusal();

    queue.enqueue("a", "corrected");
    await outbox.flush();

    expect(getPendingCount()).toBe(0);
  });

  it("is discarded without the entries that wait for a connection", async () => {
    const { adapters, outbox, queue } = await createOutboxWithRefusal();
    adapters.network.setStatus({ isOnline: false });
    queue.enqueue("b", "unsent");

    outbox.discardRefused();

    expect(queue.listEntries()).toMatchObject([{ payload: "unsent" }]);
  });
});

it("sends other types while one type fails", async () => {
  const { outbox, queue, send } = createTestOutbox();
  send.mockRejectedValue(new ApiError("internal_error", 500, ""));
  const sendPlans = jest.fn();
  queue.enqueue("a", "note");
  outbox.register("plan", { send: sendPlans }).enqueue("a", "plan");

  await outbox.flush();

  expect(sendPlans).toHaveBeenCalledWith(["plan"]);
});

it("refuses a second handler for one type", () => {
  const { outbox, send } = createTestOutbox();

  expect(() => outbox.register("note", { send })).toThrow("already registered");
});
