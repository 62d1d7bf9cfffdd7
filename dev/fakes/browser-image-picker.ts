import { MAX_IMAGE_SIDE_PX } from "@/lib/device/image-picker";

import {
  createFakeImagePicker,
  type FakeImagePicker,
} from "./fake-image-picker";

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function scaleToDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const longestSidePx = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / longestSidePx);
  const canvas = document.createElement("canvas");
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/webp", 0.7);
}

/** Opens the browser's file dialog for either source. */
export function createBrowserImagePicker(): FakeImagePicker {
  const picker = createFakeImagePicker();
  return {
    ...picker,
    async pick(source) {
      const file = await chooseFile();
      picker.setResult(
        file ? { uri: await scaleToDataUrl(file) } : "cancelled",
      );
      return picker.pick(source);
    },
  };
}
