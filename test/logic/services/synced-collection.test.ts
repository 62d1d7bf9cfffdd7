import { createFakeAdapters } from "@/dev/fakes/fake-adapters";
import { createOutbox } from "@/services/outbox/outbox";
import { createServerClock } from "@/services/server-clock";
import {
  type ChangePage,
  createSyncedCollection,
  type SyncedRecord,
} from "@/services/sync/synced-collection";
import { createOutboxStore } from "@/store/outbox";

interface Note extends SyncedRecord {
  body: string;
}

const PAST = "2020-01-01T00:00:00Z";
const FUTURE = "2100-01-01T00:00:00Z";

function createNotes(adapters = createFakeAdapters({ apiBaseUrl: "" })) {
  const storage = adapters.storage.device;
  const outbox = createOutbox(createOutboxStore(storage), adapters);
  const clock = createServerClock(adapters.clock, storage);
  const push = jest.fn<Promise<void>, [Note[]]>();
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

it.each([
  ["keeps an unsent edit over an earlier", PAST, "local"],
  ["replaces an unsent edit with a later", FUTURE, "remote"],
])("%s remote one", async (_, updatedAt, expectedBody) => {
  const { notes, pull } = createOfflineNotes();
  notes.save({ id: "a", body: "local" });
  pull.mockResolvedValue({
    items: [createRemoteNote({ updatedAt })],
    syncCursor: "1",
  });

  await notes.sync();

  expect(notes.get("a")?.body).toBe(expectedBody);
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
    await outbox.flush();
    return { items: [createRemoteNote({})], syncCursor: "1" };
  });

  await notes.sync();

  expect(notes.list()).toEqual([]);
});
