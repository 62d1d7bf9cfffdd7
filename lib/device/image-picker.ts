export type ImageSource = "library" | "camera";

/** A JPEG in the app's cache, at most `MAX_IMAGE_SIDE_PX` a side. */
export interface PickedImage {
  uri: string;
}

export type PickResult = PickedImage | "cancelled" | "denied";

/** Keeps handwriting readable in a file that a weak connection can upload. */
export const MAX_IMAGE_SIDE_PX = 1600;

export interface ImagePicker {
  pick(source: ImageSource): Promise<PickResult>;
  /** Returns a part for `FormData`, or null when the system has cleared the cache. */
  openFile(image: PickedImage): Promise<Blob | null>;
  deleteFile(image: PickedImage): void;
}
