import {
  DURATION_SEC,
  openPlayback,
} from "@/test/support/player/playback-fixture";

describe("viewing time", () => {
  it("counts 20 s for 10 s of play, a seek to 300 s and 10 s at 2x", async () => {
    const { session, settings, progress, advanceSeconds } =
      await openPlayback();
    advanceSeconds(10);
    session.seekTo(300);
    settings.setState({ rate: 2 });
    advanceSeconds(10);
    session.pause();
    expect(progress.get()).toMatchObject({ positionSec: 320, watchedSec: 20 });
  });

  it("adds nothing below 1x", async () => {
    const { settings, progress, advanceSeconds, detach } = await openPlayback();
    settings.setState({ rate: 0.75 });
    advanceSeconds(20);
    detach();
    expect(progress.get()).toMatchObject({ positionSec: 15, watchedSec: 0 });
  });

  it("adds nothing while paused", async () => {
    const { session, progress, advanceSeconds, detach } = await openPlayback();
    advanceSeconds(5);
    session.pause();
    advanceSeconds(60);
    detach();
    expect(progress.get().watchedSec).toBe(5);
  });

  it("adds nothing while buffering", async () => {
    const { player, progress, advanceSeconds, detach } = await openPlayback();
    advanceSeconds(5);
    player.setStatus("loading");
    advanceSeconds(60);
    player.setStatus("readyToPlay");
    advanceSeconds(5);
    detach();
    expect(progress.get().watchedSec).toBe(10);
  });

  it("adds nothing after the system pauses the player during buffering", async () => {
    const { player, progress, advanceSeconds, detach } = await openPlayback();
    advanceSeconds(5);
    player.setStatus("loading");
    player.pause();
    player.setStatus("readyToPlay");
    advanceSeconds(60);
    detach();
    expect(progress.get().watchedSec).toBe(5);
  });

  it("stops when the system pauses the player", async () => {
    const { player, progress, advanceSeconds, detach } = await openPlayback();
    advanceSeconds(5);
    player.pause();
    advanceSeconds(60);
    detach();
    expect(progress.get().watchedSec).toBe(5);
  });
});

describe("reports", () => {
  it("reports every 15 s", async () => {
    const { progress, advanceSeconds } = await openPlayback();
    advanceSeconds(50);
    const positions = progress.record.mock.calls.map(
      ([row]) => row.positionSec,
    );
    expect(positions).toEqual([15, 30, 45]);
  });

  it("reports on exit", async () => {
    const { progress, advanceSeconds, detach } = await openPlayback();
    advanceSeconds(200);
    detach();
    expect(progress.get().positionSec).toBe(200);
  });

  it("reports the full duration at the end", async () => {
    const { player, progress } = await openPlayback();
    player.reachEnd();
    expect(progress.get()).toMatchObject({
      positionSec: DURATION_SEC,
      completed: true,
    });
  });

  it("reports nothing for a lecture that is closed unplayed", async () => {
    const { progress, detach } = await openPlayback({ storedPositionSec: 120 });
    detach();
    expect(progress.record).not.toHaveBeenCalled();
  });

  it("reports nothing for a seek in a lecture that never loaded", async () => {
    const { session, progress } = await openPlayback({ mediaErrorStatus: 403 });
    session.seekTo(DURATION_SEC);
    expect(progress.record).not.toHaveBeenCalled();
  });
});

describe("in the background", () => {
  it("pauses a video and reports its position", async () => {
    const { adapters, player, progress, advanceSeconds } = await openPlayback();
    advanceSeconds(7);
    adapters.appState.setActive(false);
    expect([player.playing, progress.get().positionSec]).toEqual([false, 7]);
  });

  it("keeps counting audio only", async () => {
    const { adapters, session, progress, advanceSeconds, finishLoading } =
      await openPlayback();
    session.selectQuality("audio");
    await finishLoading();
    adapters.appState.setActive(false);
    advanceSeconds(60);
    expect(progress.get()).toMatchObject({ positionSec: 60, watchedSec: 60 });
  });
});

describe("resume", () => {
  it("starts at the stored position", async () => {
    const { player } = await openPlayback({ storedPositionSec: 200 });
    expect(player).toMatchObject({ currentTime: 200, playing: true });
  });

  it("reopens a finished lecture at the start", async () => {
    const { player } = await openPlayback({ storedPositionSec: DURATION_SEC });
    expect(player.currentTime).toBe(0);
  });

  it("prefers a requested position to the stored one", async () => {
    const { player } = await openPlayback({
      storedPositionSec: 200,
      startPositionSec: 30,
    });
    expect(player.currentTime).toBe(30);
  });

  it("moves to a newer position that arrives after opening", async () => {
    const { player, progress } = await openPlayback({ storedPositionSec: 120 });
    progress.setPosition(600);
    expect(player.currentTime).toBe(600);
  });

  it("keeps a requested position when a newer one arrives", async () => {
    const { player, progress } = await openPlayback({ startPositionSec: 30 });
    progress.setPosition(600);
    expect(player.currentTime).toBe(30);
  });

  it("ignores another device during established playback", async () => {
    const { player, progress, advanceSeconds } = await openPlayback();
    advanceSeconds(20);
    progress.setPosition(600);
    expect(player.currentTime).toBe(20);
  });

  it("follows another device while paused", async () => {
    const { session, player, progress, advanceSeconds } = await openPlayback();
    advanceSeconds(20);
    session.pause();
    progress.setPosition(600);
    expect(player.currentTime).toBe(600);
  });

  it("replays from the start after the end", async () => {
    const { session, player, advanceSeconds } = await openPlayback();
    advanceSeconds(5);
    player.reachEnd();
    session.play();
    expect(player).toMatchObject({ currentTime: 0, playing: true });
  });
});
