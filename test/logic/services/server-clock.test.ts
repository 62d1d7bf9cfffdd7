import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import { createServerClock } from "@/services/server-clock";

const DEVICE_TIME_MS = Date.parse("2027-03-01T10:00:00Z");
const HOUR_MS = 3_600_000;

function createClock(storage = createMemoryStorage()) {
  const deviceClock = {
    ...createFakeClock(storage),
    getTimeMs: () => DEVICE_TIME_MS,
  };
  return createServerClock(deviceClock, storage);
}

it("applies the stored offset at the next launch", () => {
  const storage = createMemoryStorage();
  createClock(storage).observeServerTime(DEVICE_TIME_MS + HOUR_MS, 0);

  expect(createClock(storage).createTimestamp()).toBe(
    "2027-03-01T11:00:00.000Z",
  );
});

it("ignores a difference within the Date header's resolution", () => {
  const clock = createClock();

  clock.observeServerTime(DEVICE_TIME_MS - 999, 0);

  expect(clock.getTimeMs()).toBe(DEVICE_TIME_MS);
});

it("is not set back by a response that was slow to arrive", () => {
  const clock = createClock();

  clock.observeServerTime(DEVICE_TIME_MS - 12_000, 13_000);

  expect(clock.getTimeMs()).toBe(DEVICE_TIME_MS);
});

it("corrects a device clock that is ahead", () => {
  const clock = createClock();

  clock.observeServerTime(DEVICE_TIME_MS - HOUR_MS, 13_000);

  expect(clock.getTimeMs()).toBe(DEVICE_TIME_MS - HOUR_MS);
});
