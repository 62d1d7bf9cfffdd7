import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import {
  type ImagePicker,
  MAX_IMAGE_SIDE_PX,
  type PickedImage,
} from "../image-picker";

const JPEG_QUALITY = 0.7;
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ["images"],
  // iOS returns HEIC otherwise.
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function deleteCachedFile({ uri }: PickedImage): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Re-encoding also drops the GPS tags that Android's picker keeps. */
async function scaleDown({ uri }: PickedImage): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_IMAGE_SIDE_PX,
    maxHeight: MAX_IMAGE_SIDE_PX,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri: saved.uri };
}

export const nativeImagePicker: ImagePicker = {
  async pick(source) {
    // The system's library picker needs no permission.
    const isCamera = source === "camera";
    if (isCamera && !(await requestCameraPermissionsAsync()).granted) {
      return "denied";
    }
    const launchPicker = isCamera ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launchPicker(PICKER_OPTIONS);
    if (result.canceled) return "cancelled";
    const [original] = result.assets;
    return scaleDown(original).finally(() => deleteCachedFile(original));
  },
  async openFile({ uri }) {
    const file = new File(uri);
    return file.exists ? file : null;
  },
  deleteFile: deleteCachedFile,
};
