import { act, render } from "@testing-library/react-native";
import { ExpoRoot, type Href, router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";

import {
  createFakeAdapters,
  type FakeAdapters,
} from "@/dev/fakes/fake-adapters";
import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import { ServicesContext } from "@/hooks/use-services";
import { getLocalization } from "@/lib/i18n/localization";
import { createServices, type Services } from "@/services/create-services";

import { registerCleanup } from "../jest/cleanup";
import { server } from "../jest/server";
import {
  DEVICE_LOCALES,
  type LaunchOptions,
  requireAccount,
  resolveAccount,
} from "../launch-options";
import { RequestRules } from "../request-rules";
import { interceptFetch } from "./intercept-fetch";
import { createVideoControls } from "./video";

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

interface ScreenLaunchOptions extends LaunchOptions {
  /** Runs before the app starts, to set the state of a fake or to add a request rule. */
  prepare?(device: { adapters: FakeAdapters; requests: RequestRules }): void;
}

const OFFLINE_STATUS = { isOnline: false, isWifi: false };

const routes = getMockContext("./app");
// Transforming a route blocks the event loop, which during a test would time its requests out.
for (const route of routes.keys()) routes(route);

/** Renders on real timers; expo-router's renderRouter always installs fake ones. */
function renderRoutes(services: Services, path: string) {
  return render(
    <ServicesContext value={services}>
      <ExpoRoot context={routes} location={path} />
    </ServicesContext>,
  );
}

/** Starts the real app on a new device with in-memory adapters, against the worker's server. */
export async function launchApp({
  path = "/",
  as,
  language = "en",
  prepare,
}: ScreenLaunchOptions = {}) {
  const account = await resolveAccount(server, { as, language });
  const backingStorage = createMemoryStorage();
  const adapters = createFakeAdapters({
    apiBaseUrl: await server.getUrl(),
    backingStorage,
    locale: DEVICE_LOCALES[language ?? "en"],
  });
  adapters.clock.advance(server.clockOffsetSec * 1000);
  const requests = new RequestRules();
  interceptFetch(requests);
  prepare?.({ adapters, requests });

  let services = createServices(adapters);
  registerCleanup(async () => {
    services.stop();
    requests.isOffline = true;
    await requests.waitUntilIdle();
  });
  services.preferences.setState({ language });
  if (account) await services.session.signIn(await account.createSession());
  let view = await renderRoutes(services, path);

  async function quit() {
    await requests.waitUntilIdle();
    services.stop();
    // A killed process runs no effect clean-up, so whatever unmounting writes or sends is dropped.
    const setItem = jest.spyOn(backingStorage, "setItem").mockReturnValue();
    const restoreRequests = requests.abort(/./);
    await view.unmount();
    await requests.waitUntilIdle();
    restoreRequests();
    setItem.mockRestore();
  }

  async function relaunch(nextPath = "/") {
    await quit();
    services = createServices(adapters);
    view = await renderRoutes(services, nextPath);
  }

  function setNetwork(status: { isOnline: boolean; isWifi: boolean }) {
    requests.isOffline = !status.isOnline;
    return act(() => adapters.network.setStatus(status));
  }

  async function advanceClock(seconds: number) {
    // A request in transit would otherwise reach its timeout.
    await requests.waitUntilIdle();
    await server.advanceClock(seconds);
    await requests.waitUntilIdle();
    await act(() => adapters.clock.advance(seconds * 1000));
  }

  const { t, format } = getLocalization({
    language: language ?? "en",
    digits: "arabic",
  });

  return {
    adapters,
    requests,
    t,
    format,
    video: createVideoControls(advanceClock),
    get account() {
      return requireAccount(account);
    },
    get services() {
      return services;
    },
    /** Moves the server's clock and the device's clock together, and fires the timers that are due. */
    advanceClock,
    /** Force-quits the app. */
    quit,
    /** Force-quits the app and starts it with the same storage. */
    relaunch,
    /** Completes a sync, then relaunches without a connection. */
    async relaunchOffline(nextPath: string) {
      await services.session.store.getState().account?.sync();
      await setNetwork(OFFLINE_STATUS);
      await relaunch(nextPath);
    },
    goOffline: () => setNetwork(OFFLINE_STATUS),
    goOnline: ({ isWifi = true } = {}) =>
      setNetwork({ isOnline: true, isWifi }),
    setForeground: (isActive: boolean) =>
      act(() => adapters.appState.setActive(isActive)),
    navigate: (href: Href) => act(() => router.navigate(href)),
    /** Presses Android's back button; iOS has none and ignores it. */
    pressHardwareBack: () =>
      act(() => DeviceEventEmitter.emit("hardwareBackPress")),
  };
}
