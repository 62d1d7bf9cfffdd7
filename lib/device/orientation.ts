export type OrientationLock = "portrait" | "landscape" | "any";

export interface Orientation {
  lock(orientationLock: OrientationLock): Promise<void>;
}
