export interface DeviceInfo {
  /** The model, such as "Pixel 9", for the list of signed-in devices. */
  getName(): string;
  /** A BCP 47 tag, such as "ar-JO". */
  getLocale(): string;
}
