import { readData } from "@/lib/api/client";
import { registerCleanup } from "@/test/support/jest/cleanup";
import { createAccount } from "@/test/support/jest/server";
import { askQuestion, postReply, REPLY_BODY } from "@/test/support/questions";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";

/** Records the app's sockets, and lets a test wait for the server's next message of a type. */
function observeSockets() {
  const RealWebSocket = globalThis.WebSocket;
  const sockets: WebSocket[] = [];
  const events = new EventTarget();
  let readyCount = 0;
  globalThis.WebSocket = class extends RealWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
      this.addEventListener("message", ({ data }) => {
        const { type } = JSON.parse(data);
        if (type === "ready") readyCount++;
        setImmediate(() => events.dispatchEvent(new Event(type)));
      });
    }
  } as typeof WebSocket;
  registerCleanup(async () => {
    globalThis.WebSocket = RealWebSocket;
  });

  const waitForMessage = (type: string) =>
    new Promise((resolve) =>
      events.addEventListener(type, resolve, { once: true }),
    );

  return {
    waitForMessage,
    async waitUntilReady(connectionCount: number) {
      while (readyCount < connectionCount) await waitForMessage("ready");
    },
    dropConnection: () => sockets.at(-1)?.close(),
  };
}

async function launchWithQuestion() {
  const sockets = observeSockets();
  const device = await launchServices();
  const staff = await createAccount({ demo: "staff" });
  const question = await askQuestion(device.user);
  await sockets.waitUntilReady(1);
  await device.account.notifications.poll();
  return {
    device,
    sockets,
    question,
    present: jest.spyOn(device.adapters.localNotifications, "present"),
    postStaffReply: () => postReply(staff, question.id),
  };
}

function waitForSignOut({ services }: TestDevice) {
  return new Promise((resolve) => services.session.store.subscribe(resolve));
}

it("alerts once for a reply that both the socket and a poll deliver", async () => {
  const { device, sockets, question, present, postStaffReply } =
    await launchWithQuestion();

  await Promise.all([sockets.waitForMessage("notification"), postStaffReply()]);
  await device.account.notifications.poll();

  expect(present.mock.calls).toEqual([
    [
      expect.objectContaining({
        body: REPLY_BODY,
        link: `/questions/${question.id}`,
      }),
    ],
  ]);
});

it("alerts once for a reply sent while offline, also after a relaunch", async () => {
  const { device, sockets, present, postStaffReply } =
    await launchWithQuestion();
  device.goOffline();
  await postStaffReply();
  expect(present).not.toHaveBeenCalled();

  device.goOnline();
  await sockets.waitUntilReady(2);
  await device.account.sync();
  await device.relaunch();
  await device.account.sync();

  expect(present).toHaveBeenCalledTimes(1);
});

it("reconnects after the connection drops", async () => {
  const { sockets, present, postStaffReply } = await launchWithQuestion();

  sockets.dropConnection();
  await sockets.waitUntilReady(2);
  await Promise.all([sockets.waitForMessage("notification"), postStaffReply()]);

  expect(present).toHaveBeenCalledTimes(1);
});

it("alerts from the background task while the app has no socket", async () => {
  const { device, present, postStaffReply } = await launchWithQuestion();
  device.adapters.appState.setActive(false);
  await device.relaunch();
  await device.account.sync();
  await postStaffReply();
  expect(present).not.toHaveBeenCalled();

  await device.adapters.backgroundTask.run();
  await device.adapters.backgroundTask.run();

  expect(present).toHaveBeenCalledTimes(1);
});

it("raises no alert for a muted kind", async () => {
  const { device, sockets, present, postStaffReply } =
    await launchWithQuestion();
  await device.user.api.PUT("/notifications/preferences/{kind}", {
    params: { path: { kind: "reply" } },
    body: { isMuted: true },
  });

  await Promise.all([sockets.waitForMessage("notification"), postStaffReply()]);
  await device.account.notifications.poll();

  expect(present).not.toHaveBeenCalled();
});

it("raises no alert for the previous account on the device", async () => {
  const { device, present, postStaffReply } = await launchWithQuestion();
  await device.services.session.signOut();
  await device.signIn(await createAccount());

  await postStaffReply();
  await device.adapters.backgroundTask.run();

  expect(present).not.toHaveBeenCalled();
});

it("removes alerts and the background task at sign-out", async () => {
  const { device, postStaffReply } = await launchWithQuestion();
  await postStaffReply();
  await device.account.notifications.poll();

  await device.services.session.signOut();

  expect(device.adapters.localNotifications.listPresented()).toEqual([]);
  expect(device.adapters.backgroundTask.isRegistered()).toBe(false);
});

it("ends the session when the device is revoked elsewhere", async () => {
  const { device } = await launchWithQuestion();
  const { items } = await readData(device.account.api.GET("/me/devices"));
  const params = { path: { id: items[0].id } };

  await Promise.all([
    waitForSignOut(device),
    device.user.api.DELETE("/me/devices/{id}", { params }),
  ]);

  expect(device.sessionState).toMatchObject({
    status: "signedOut",
    hasExpired: true,
  });
});
