import { shareAsync } from "expo-sharing";
import { NativeModules } from "react-native";
import { Passkey } from "react-native-passkey";

import { nativeFileSharing } from "@/lib/device/native/file-sharing";
import { nativePasskeys } from "@/lib/device/native/passkeys";

const mockFiles = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: function Directory() {
    return { exists: mockFiles.size > 0, delete: () => mockFiles.clear() };
  },
  File: function File(_directory: unknown, uri: string) {
    return {
      uri,
      create: () => mockFiles.set(uri, ""),
      write: async (content: string) => mockFiles.set(uri, content),
    };
  },
}));
// The library reads its native module at import, so the module must exist first.
jest.mock("react-native-passkey", () => {
  require("react-native").NativeModules.Passkey = { get: jest.fn() };
  return jest.requireActual("react-native-passkey");
});

describe("file sharing", () => {
  it("shares the whole content", async () => {
    let sharedContent;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedContent = mockFiles.get(uri);
    });

    await nativeFileSharing.shareJson("data.json", "{}");

    expect(sharedContent).toBe("{}");
  });

  it("leaves no file after the sheet closes", async () => {
    jest.mocked(shareAsync).mockResolvedValue();

    await nativeFileSharing.shareJson("data.json", "{}");

    expect(mockFiles.size).toBe(0);
  });

  it("leaves no file when the sheet fails to open", async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error("no activity"));

    await expect(
      nativeFileSharing.shareJson("data.json", "{}"),
    ).rejects.toThrow("no activity");

    expect(mockFiles.size).toBe(0);
  });
});

describe("passkeys", () => {
  function getCredential() {
    jest.spyOn(Passkey, "isSupported").mockReturnValue(true);
    return nativePasskeys.get({
      challenge: "Y2hhbGxlbmdl",
      rpId: "mudarraj.example",
      timeout: 60_000,
      userVerification: "required",
    });
  }

  it("returns the credential of the native module", async () => {
    NativeModules.Passkey.get.mockResolvedValue('{"id":"AQ"}');

    expect(await getCredential()).toEqual({ id: "AQ" });
  });

  it("returns null when the user cancels", async () => {
    NativeModules.Passkey.get.mockRejectedValue({ code: "UserCancelled" });

    expect(await getCredential()).toBeNull();
  });

  it.each([
    ["NoCredentials", "passkey_missing"],
    ["CredentialAlreadyExists", "passkey_exists"],
    ["NoCreateOption", "passkey_provider_missing"],
    ["BadConfiguration", "passkey_failed"],
  ])("maps the native error %s to %s", async (code, expected) => {
    NativeModules.Passkey.get.mockRejectedValue({ code });

    await expect(getCredential()).rejects.toMatchObject({ code: expected });
  });
});
