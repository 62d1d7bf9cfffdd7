import { EventEmitter } from "node:events";

import type { VideoPlayerStatus } from "expo-video";

/** The part of expo-video's player that playback uses, for tests without React Native. */
export class FakeVideoPlayer {
  uri: string | null = null;
  status: VideoPlayerStatus = "idle";
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  staysActiveInBackground = false;
  showNowPlayingNotification = false;
  private readonly events = new EventEmitter();

  addListener(name: string, listener: (payload: unknown) => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  async replaceAsync({ uri }: { uri: string }) {
    this.uri = uri;
    this.currentTime = 0;
    this.setStatus("loading");
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  setStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.events.emit("statusChange", { status });
  }

  /** Reports the position after one more second. Like Android, it does so while paused too. */
  tick() {
    if (this.playing && this.status === "readyToPlay")
      this.currentTime += this.playbackRate;
    this.events.emit("timeUpdate", { currentTime: this.currentTime });
  }

  reachEnd() {
    this.pause();
    this.events.emit("playToEnd");
  }

  private setPlaying(isPlaying: boolean) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.events.emit("playingChange", { isPlaying });
  }
}
