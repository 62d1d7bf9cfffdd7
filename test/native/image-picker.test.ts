import { ImageManipulator } from "expo-image-manipulator";
import * as systemPicker from "expo-image-picker";

import { nativeImagePicker } from "@/lib/device/native/image-picker";

const mockDeletedUris: string[] = [];

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      release: () => undefined,
      renderAsync: async () => ({
        release: () => undefined,
        saveAsync: async () => ({ uri: "file:///cache/scaled.jpg" }),
      }),
    })),
  },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///cache/" } },
  File: function File(uri: string) {
    return { exists: true, delete: () => mockDeletedUris.push(uri) };
  },
}));

function pickFromLibrary(uri: string) {
  jest.mocked(systemPicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, width: 8000, height: 6000 }],
  });
  return nativeImagePicker.pick("library");
}

beforeEach(() => {
  mockDeletedUris.length = 0;
});

it("returns a copy that is scaled down to 1,600 pixels", async () => {
  const image = await pickFromLibrary("file:///cache/original.jpg");

  expect(image).toEqual({ uri: "file:///cache/scaled.jpg" });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    "file:///cache/original.jpg",
    { maxWidth: 1600, maxHeight: 1600 },
  );
});

it("deletes the picker's cached copy and never a file outside the cache", async () => {
  await pickFromLibrary("file:///cache/original.jpg");
  await pickFromLibrary("file:///photos/original.jpg");

  expect(mockDeletedUris).toEqual(["file:///cache/original.jpg"]);
});

it("reports a refused camera permission", async () => {
  jest
    .mocked(systemPicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as systemPicker.PermissionResponse);

  expect(await nativeImagePicker.pick("camera")).toBe("denied");
});
