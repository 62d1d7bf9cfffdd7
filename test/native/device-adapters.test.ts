import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { AppState, type AppStateStatus } from "react-native";

import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import { nativeAppState } from "@/lib/device/native/app-state";
import { createNativeNetwork } from "@/lib/device/native/network";
import { createNativeSecureStorage } from "@/lib/device/native/secure-storage";

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (name: string) => keychain.get(name) ?? null,
    setItemAsync: async (name: string, value: string) =>
      keychain.set(name, value),
    deleteItemAsync: async (name: string) => keychain.delete(name),
  };
});

function emitAppStates(...states: AppStateStatus[]) {
  const [, listener] = jest
    .mocked(AppState.addEventListener)
    .mock.calls.at(-1)!;
  for (const state of states) listener(state);
}

describe("app state", () => {
  it("stays in the foreground under a system overlay", () => {
    const listener = jest.fn();
    nativeAppState.subscribe(listener);

    emitAppStates("inactive", "active");

    expect(listener).not.toHaveBeenCalled();
  });

  it("reports a trip to the background once in each direction", () => {
    const listener = jest.fn();
    nativeAppState.subscribe(listener);

    emitAppStates("inactive", "background", "inactive", "active");

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe("secure storage", () => {
  it("keeps secrets across launches", async () => {
    const deviceStorage = createMemoryStorage();
    await createNativeSecureStorage(deviceStorage).setItem("session", "tokens");

    const relaunched = createNativeSecureStorage(deviceStorage);

    expect(await relaunched.getItem("session")).toBe("tokens");
  });

  it("clears secrets that survived a reinstall", async () => {
    await createNativeSecureStorage(createMemoryStorage()).setItem(
      "session",
      "tokens",
    );

    const reinstalled = createNativeSecureStorage(createMemoryStorage());

    expect(await reinstalled.getItem("session")).toBeNull();
  });
});

describe("network", () => {
  it("probes our own server", () => {
    createNativeNetwork("https://api.example.edu");

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({
        reachabilityUrl: "https://api.example.edu/health",
      }),
    );
  });

  it("reads the status again on return to the foreground", () => {
    createNativeNetwork("https://api.example.edu");

    emitAppStates("background", "active");

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["wifi", true, true, { isOnline: true, isWifi: true }],
    ["wifi", true, false, { isOnline: false, isWifi: true }],
    ["cellular", true, null, { isOnline: true, isWifi: false }],
    ["none", false, false, { isOnline: false, isWifi: false }],
  ])(
    "maps type %s, connected %s and reachable %s to %j",
    (type, isConnected, isInternetReachable, expected) => {
      const network = createNativeNetwork("https://api.example.edu");
      const [listener] = jest
        .mocked(NetInfo.addEventListener)
        .mock.calls.at(-1)!;

      listener({ type, isConnected, isInternetReachable } as NetInfoState);

      expect(network.getStatus()).toEqual(expected);
    },
  );
});
