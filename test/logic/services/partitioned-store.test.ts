import * as fc from "fast-check";

import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import { createPersistedStore } from "@/store/persisted-store";

function openStore(storage: KeyValueStorage) {
  return createPersistedStore(storage, {
    name: "records",
    version: 1,
    initialState: { byId: {} as Record<string, number>, cursor: "" },
    partitionedField: "byId",
  });
}

it("restores the last state after any sequence of changes and restarts", () => {
  const step = fc.record({
    byId: fc.dictionary(fc.stringMatching(/^[a-c]{1,4}$/), fc.nat(2)),
    cursor: fc.string(),
    isRestarted: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const storage = createMemoryStorage();
      let store = openStore(storage);
      for (const { isRestarted, ...state } of steps) {
        if (isRestarted) store = openStore(storage);
        store.setState(state);
      }
      expect(openStore(storage).getState()).toEqual(store.getState());
    }),
    { seed: 2027 },
  );
});

it("rewrites a small part of the records when one changes", () => {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  const byId = Object.fromEntries(
    Array.from({ length: 2400 }, (_, index) => [`lecture-${index}`, 0]),
  );
  store.setState({ byId });
  const setItem = jest.spyOn(storage, "setItem");

  store.setState({ byId: { ...byId, "lecture-0": 15 } });

  expect(setItem.mock.calls.join().length).toBeLessThan(
    JSON.stringify(byId).length / 20,
  );
});
