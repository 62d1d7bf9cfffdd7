export interface ScreenCapture {
  prevent(): Promise<void>;
  allow(): Promise<void>;
}
