export interface ScreenReader {
  /** True while VoiceOver or TalkBack is on. */
  isEnabled(): Promise<boolean>;
}
