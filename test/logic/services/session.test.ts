import { readData } from "@/lib/api/client";
import { createAccount, createEmail, server } from "@/test/support/jest/server";
import {
  enrolInFreeCourse,
  fetchServerProgress,
} from "@/test/support/services/free-course";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";

const PAST_TOKEN_LIFETIME_SEC = 16 * 60;

function countRefreshes(device: TestDevice) {
  return device.requests.log.filter((entry) => entry === "POST /auth/refresh")
    .length;
}

async function revokeDevice(device: TestDevice) {
  await device.account.api.POST("/auth/sign-out");
}

/** Leaves one progress report in the outbox, and the device offline. */
async function launchWithQueuedProgress() {
  const device = await launchServices();
  const course = await enrolInFreeCourse(device.user);
  device.goOffline();
  device.account.progress.record(course.createReport(0, 20));
  return device;
}

async function forceSignOut(device: TestDevice) {
  const stopAborting = device.requests.abort("PUT /progress");
  device.goOnline();
  await revokeDevice(device);
  await device.account.api.GET("/me").catch(() => {});
  await device.requests.waitUntilIdle();
  stopAborting();
}

describe("signing in", () => {
  it("opens the account that the mailed code belongs to", async () => {
    const device = await launchServices();
    await device.services.session.signOut();
    const email = createEmail();

    await device.services.session.requestCode(email);
    const code = await server.readSignInCode(email);
    await device.services.session.signInWithCode(email, code);

    expect(device.account.profile.getUser().email).toBe(email);
  });

  it("opens the cached account offline although its token has expired", async () => {
    const device = await launchServices();
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);
    device.goOffline();

    await device.relaunch();

    expect(device.account.profile.getUser().id).toBe(device.user.user.id);
  });

  it("sends a change of language to the server", async () => {
    const device = await launchServices();

    device.services.preferences.setState({ language: "ar" });
    await device.requests.waitUntilIdle();

    expect((await readData(device.user.api.GET("/me"))).locale).toBe("ar");
  });
});

it("starts no timer if the services stop while the session is restored", async () => {
  const device = await launchServices();
  device.goOffline();
  const relaunching = device.relaunch();
  const startTimer = jest.spyOn(device.adapters.clock, "startTimer");

  device.services.stop();
  await relaunching;

  expect(startTimer).not.toHaveBeenCalled();
});

describe("an expired access token", () => {
  it("is refreshed once for five simultaneous requests", async () => {
    const device = await launchServices();
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);

    const users = await Promise.all(
      Array.from({ length: 5 }, () => readData(device.account.api.GET("/me"))),
    );

    expect(users.map(({ id }) => id)).toEqual(
      Array(5).fill(device.user.user.id),
    );
    expect(countRefreshes(device)).toBe(1);
  });

  it("is followed by a retry with the same body", async () => {
    const device = await launchServices();
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);

    const user = await device.account.profile.update({ displayName: "ليلى" });

    expect(user.displayName).toBe("ليلى");
  });

  it("leaves rotated tokens that work after a relaunch", async () => {
    const device = await launchServices();
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);
    await device.account.sync();
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);

    await device.relaunch();

    await expect(device.account.api.GET("/me")).resolves.toBeDefined();
  });

  it("does not sign out when the refresh cannot reach the server", async () => {
    const device = await launchServices();
    device.requests.abort("POST /auth/refresh");
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);

    await expect(device.account.api.GET("/me")).rejects.toMatchObject({
      code: "network_error",
    });

    expect(device.sessionState.status).toBe("signedIn");
  });

  it("does not sign out when the refresh meets a server error", async () => {
    const device = await launchServices();
    device.requests.fail("POST /auth/refresh", 503);
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);

    await expect(device.account.api.GET("/me")).rejects.toMatchObject({
      status: 503,
    });

    expect(device.sessionState.status).toBe("signedIn");
  });
});

describe("a forced sign-out", () => {
  it("follows one refused refresh", async () => {
    const device = await launchServices();
    await revokeDevice(device);

    await expect(device.account.api.GET("/me")).rejects.toMatchObject({
      status: 401,
    });

    expect(device.sessionState).toMatchObject({
      status: "signedOut",
      hasExpired: true,
    });
    expect(countRefreshes(device)).toBe(1);
  });

  it("keeps queued changes for the same account's return", async () => {
    const device = await launchWithQueuedProgress();
    await forceSignOut(device);

    await device.signIn(device.user);

    expect(await fetchServerProgress(device.user)).toMatchObject([
      { positionSec: 20 },
    ]);
  });

  it("hides queued changes from another account", async () => {
    const device = await launchWithQueuedProgress();
    await forceSignOut(device);
    const otherUser = await createAccount();
    await enrolInFreeCourse(otherUser);

    await device.signIn(otherUser);

    expect(device.account.progress.store.getState().byLectureId).toEqual({});
    expect(await fetchServerProgress(otherUser)).toEqual([]);
  });
});

describe("signing out", () => {
  it("sends queued changes first", async () => {
    const device = await launchServices();
    const course = await enrolInFreeCourse(device.user);
    device.account.progress.record(course.createReport(0, 20));

    expect(await device.services.session.signOut()).toBe("signedOut");

    expect(await fetchServerProgress(device.user)).toHaveLength(1);
  });

  it("stays signed in when queued changes cannot be sent", async () => {
    const device = await launchWithQueuedProgress();

    expect(await device.services.session.signOut()).toBe("pendingChanges");

    expect(device.sessionState.status).toBe("signedIn");
  });

  it("revokes the device", async () => {
    const device = await launchServices();
    const { api } = device.account;

    await device.services.session.signOut();

    await expect(api.GET("/me")).rejects.toMatchObject({ status: 401 });
  });

  it("revokes the device at a later launch if it was offline", async () => {
    const device = await launchServices();
    const { api } = device.account;
    device.goOffline();
    await device.services.session.signOut();
    await server.advanceClock(PAST_TOKEN_LIFETIME_SEC);
    await device.relaunch();

    device.goOnline();
    await device.requests.waitUntilIdle();

    await expect(api.GET("/me")).rejects.toMatchObject({ status: 401 });
  });

  it("keeps no token once the device is revoked", async () => {
    const device = await launchServices();

    await device.services.session.signOut();

    expect(await device.adapters.secureStorage.getItem("signedOutTokens")).toBe(
      "[]",
    );
  });

  it("is finished at the next launch after a force-quit", async () => {
    const device = await launchServices();
    const wipeStarted = Promise.withResolvers<void>();
    jest.spyOn(device.account, "wipe").mockImplementation(() => {
      wipeStarted.resolve();
      return new Promise(() => {});
    });
    void device.services.session.signOut();
    await wipeStarted.promise;

    await device.relaunch();

    expect(await device.adapters.secureStorage.getItem("storageKeys")).toBe(
      "{}",
    );
  });

  it("removes the tokens, the key and the stored data", async () => {
    const device = await launchWithQueuedProgress();
    const { secureStorage } = device.adapters;

    await device.services.session.signOut({ discardPendingChanges: true });

    expect(await secureStorage.getItem("session")).toBeNull();
    expect(await secureStorage.getItem("storageKeys")).toBe("{}");
    expect(
      device.backingStorage.getItem(`fake.account-${device.user.user.id}`),
    ).toBeNull();
  });

  it("lets the next account see and upload nothing of the previous one", async () => {
    const device = await launchWithQueuedProgress();
    device.account.queryClient.setQueryData(["previous-account"], ["private"]);
    await device.services.session.signOut({ discardPendingChanges: true });
    const otherUser = await createAccount();
    await enrolInFreeCourse(otherUser);
    device.goOnline();

    await device.signIn(otherUser);

    expect(device.account.progress.store.getState().byLectureId).toEqual({});
    expect(
      device.account.queryClient.getQueryData(["previous-account"]),
    ).toBeUndefined();
    expect(device.requests.log).not.toContain("PUT /progress");
  });

  it("leaves the next account signed in when an old request is refused late", async () => {
    const device = await launchServices();
    const previousApi = device.account.api;
    await device.services.session.signOut();
    const otherUser = await createAccount();
    await device.signIn(otherUser);

    await previousApi.GET("/me").catch(() => {});

    await device.relaunch();
    expect(device.account.userId).toBe(otherUser.user.id);
  });
});
