import { setImmediate } from "node:timers/promises";

import { createFakeAdapters } from "@/dev/fakes/fake-adapters";
import { ApiError } from "@/lib/api/errors";
import { createOutbox } from "@/services/outbox/outbox";
import { createServerClock } from "@/services/server-clock";
import {
  type ChangePage,
  createSyncedCollection,
  type SyncedRecord,
} from "@/services/sync/synced-collection";
import {
  createOutboxStore,
  selectIsOverRecordLimit,
  selectPendingCount,
} from "@/store/outbox";

interface Note extends SyncedRecord {
  body: string;
}

const PAST = "2020-01-01T00:00:00Z";
const LIMIT_REFUSAL = new ApiError("record_limit_reached", 409, "");
const FUTURE = "2100-01-01T00:00:00Z";

function createNotes(
  adapters = createFakeAdapters({ apiBaseUrl: "", onError: jest.fn() }),
) {
  const storage = adapters.storage.device;
  const outbox = createOutbox(createOutboxStore(storage), adapters);
  const clock = createServerClock(adapters.clock, storage);
  const push = jest.fn(async (_changes: Note[]) => ({ items: [] as Note[] }));
  const pull = jest.fn<Promise<ChangePage<Note>>, [string | undefined]>();
  const notes = createSyncedCollection<Note>(
    { adapters, clock, outbox, storage },
    { name: "notes", version: 1, push, pull },
  );
  return { adapters, notes, outbox, pull, push };
}

function createOfflineNotes() {
  const fixture = createNotes();
  fixture.adapters.network.setStatus({ isOnline: false });
  return fixture;
}

function createRemoteNote(fields: Partial<Note>): Note {
  return {
    id: "a",
    body: "remote",
    updatedAt: PAST,
    deleted: false,
    ...fields,
  };
}

it("pushes a new record under an id made on the device", async () => {
  const { notes, outbox, push } = createNotes();

  const { id } = notes.save({ body: "local" });
  await outbox.flush();

  expect(push.mock.calls).toMatchObject([[[{ id, body: "local" }]]]);
});

it("pushes a tombstone for a removed record and stops listing it", async () => {
  const { notes, outbox, push } = createNotes();
  notes.save({ id: "a", body: "local" });

  notes.remove("a");
  await outbox.flush();

  expect(push.mock.calls).toMatchObject([[[{ id: "a", deleted: true }]]]);
  expect(notes.list()).toEqual([]);
});

it("orders two edits although the device's clock was set back between them", () => {
  const { adapters, notes } = createOfflineNotes();
  const first = notes.save({ id: "a", body: "first" });
  adapters.clock.shiftWallClock(-60_000);

  const second = notes.save({ id: "a", body: "second" });

  expect(second.updatedAt > first.updatedAt).toBe(true);
});

it("follows every page and resumes from the last cursor after a restart", async () => {
  const { adapters, notes, pull } = createNotes();
  pull
    .mockResolvedValueOnce({
      items: [createRemoteNote({ id: "a" })],
      nextCursor: "1",
      syncCursor: "1",
    })
    .mockResolvedValueOnce({
      items: [createRemoteNote({ id: "b" })],
      nextCursor: null,
      syncCursor: "2",
    });
  await notes.sync();
  const restarted = createNotes(adapters);
  restarted.pull.mockResolvedValue({ items: [], syncCursor: "2" });

  await restarted.notes.sync();

  expect(restarted.pull.mock.calls).toEqual([["2"]]);
  expect(
    restarted.notes
      .list()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(["a", "b"]);
});

it("keeps an unsent edit during a pull", async () => {
  const { notes, pull } = createOfflineNotes();
  notes.save({ id: "a", body: "local" });
  pull.mockResolvedValue({
    items: [createRemoteNote({ updatedAt: FUTURE })],
    syncCursor: "1",
  });

  await notes.sync();

  expect(notes.get("a")?.body).toBe("local");
});

it("sends consecutive unsent edits as one change from the first base", async () => {
  const { notes, outbox, push } = createNotes();
  const base = notes.save({ id: "a", body: "first" });
  await outbox.flush();

  notes.save({ id: "a", body: "second" });
  notes.save({ id: "a", body: "third" });
  await outbox.flush();

  expect(push.mock.calls.slice(1)).toMatchObject([[[{ body: "third", base }]]]);
});

it("keeps an edit that is made while the previous one is in transit", async () => {
  const { adapters, notes, outbox, push } = createNotes();
  push.mockImplementationOnce(async (items) => {
    adapters.network.setStatus({ isOnline: false });
    notes.save({ id: "a", body: "second" });
    return { items };
  });

  notes.save({ id: "a", body: "first" });
  await outbox.flush();

  expect(notes.get("a")?.body).toBe("second");
});

it("does not let a slow push response replace a later pull", async () => {
  const { notes, outbox, pull, push } = createNotes();
  const response = Promise.withResolvers<{ items: Note[] }>();
  push.mockReturnValueOnce(response.promise);
  const local = notes.save({ id: "a", body: "local" });
  await setImmediate();
  pull.mockImplementation(() =>
    setImmediate({ items: [createRemoteNote({})], syncCursor: "2" }),
  );

  const pulling = notes.sync();
  await setImmediate();
  await setImmediate();
  response.resolve({ items: [local] });
  await Promise.all([pulling, outbox.flush()]);

  expect(notes.get("a")?.body).toBe("remote");
});

describe("a record beyond the server's limit", () => {
  async function createRefusedNote() {
    const fixture = createNotes();
    fixture.push.mockRejectedValueOnce(LIMIT_REFUSAL);
    fixture.notes.save({ id: "a", body: "local" });
    await fixture.outbox.flush();
    return fixture;
  }

  it("stays on the device", async () => {
    const { notes } = await createRefusedNote();

    expect(notes.get("a")?.body).toBe("local");
  });

  it("is reported with its reason", async () => {
    const { outbox } = await createRefusedNote();

    expect(selectIsOverRecordLimit(outbox.store.getState())).toBe(true);
  });

  it("leaves the outbox when it is removed", async () => {
    const { notes, outbox } = await createRefusedNote();

    notes.remove("a");
    await outbox.flush();

    expect(selectPendingCount(outbox.store.getState())).toBe(0);
  });
});

it("takes the server's copy of a record that was already sent", async () => {
  const { notes, outbox, pull } = createNotes();
  notes.save({ id: "a", body: "local" });
  await outbox.flush();
  pull.mockResolvedValue({ items: [createRemoteNote({})], syncCursor: "1" });

  await notes.sync();

  expect(notes.get("a")?.body).toBe("remote");
});

it("does not restore a record that was removed during a pull", async () => {
  const { notes, outbox, pull } = createNotes();
  notes.save({ id: "a", body: "local" });
  await outbox.flush();
  pull.mockImplementation(async () => {
    notes.remove("a");
    return { items: [createRemoteNote({})], syncCursor: "1" };
  });

  await notes.sync();

  expect(notes.list()).toEqual([]);
});
