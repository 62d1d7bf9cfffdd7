import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import {
  createQueryClient,
  persistQueryCache,
} from "@/services/account/query-cache";
import { MAX_STORED_QUERY_COUNT } from "@/services/account/query-persister";

const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

async function openCache(storage = createMemoryStorage()) {
  const queryClient = createQueryClient();
  const onRestoreError = jest.fn();
  const stop = await persistQueryCache(queryClient, storage, onRestoreError);
  return {
    queryClient,
    async reopen() {
      stop();
      return (await openCache(storage)).queryClient;
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("restores a response after a month without a launch", async () => {
  const storage = createMemoryStorage();
  const { queryClient } = await openCache(storage);
  queryClient.setQueryData(["catalogue"], "cached");
  await jest.advanceTimersByTimeAsync(MONTH_MS);

  const restored = (await openCache(storage)).queryClient;

  expect(restored.getQueryData(["catalogue"])).toBe("cached");
});

it("keeps a response whose latest refresh failed", async () => {
  const { queryClient, reopen } = await openCache();
  queryClient.setQueryData(["catalogue"], "cached");
  await queryClient.prefetchQuery({
    queryKey: ["catalogue"],
    queryFn: () => Promise.reject(new Error("offline")),
    staleTime: 0,
  });

  expect((await reopen()).getQueryState(["catalogue"])).toMatchObject({
    data: "cached",
    status: "success",
  });
});

it("does not store a query that opts out", async () => {
  const { queryClient, reopen } = await openCache();
  await queryClient.prefetchQuery({
    queryKey: ["media"],
    queryFn: async () => "signed URL",
    meta: { persist: false },
  });

  expect((await reopen()).getQueryData(["media"])).toBeUndefined();
});

it("evicts the least recently fetched query past the limit", async () => {
  const { queryClient, reopen } = await openCache();
  for (let index = 0; index <= MAX_STORED_QUERY_COUNT; index++) {
    queryClient.setQueryData([index], "course", { updatedAt: index + 1 });
  }

  const restored = await reopen();

  expect(restored.getQueryData([0])).toBeUndefined();
  expect(restored.getQueryData([1])).toBe("course");
});

it("writes no other query when one changes", async () => {
  const storage = createMemoryStorage();
  const { queryClient } = await openCache(storage);
  queryClient.setQueryData(["first"], "unchanged response");
  const setItem = jest.spyOn(storage, "setItem");

  queryClient.setQueryData(["second"], "new response");

  expect(setItem.mock.calls.join()).not.toContain("unchanged response");
});

it("does not restore a query that was removed", async () => {
  const { queryClient, reopen } = await openCache();
  queryClient.setQueryData(["question"], "removed by staff");

  queryClient.removeQueries({ queryKey: ["question"] });

  expect((await reopen()).getQueryData(["question"])).toBeUndefined();
});

it("restores an invalidated query as invalidated", async () => {
  const { queryClient, reopen } = await openCache();
  queryClient.setQueryData(["enrolments"], "outdated");

  await queryClient.invalidateQueries();

  expect((await reopen()).getQueryState(["enrolments"])).toMatchObject({
    isInvalidated: true,
  });
});
