import {
  createSavedCopies,
  openPlayback,
} from "@/test/support/player/playback-fixture";

const MINUTE_SEC = 60;

describe("signed URL", () => {
  it("resumes at 1,200 s on a new URL after a pause of 61 minutes", async () => {
    const { session, player, advanceSeconds, finishLoading } =
      await openPlayback({ storedPositionSec: 1200 });
    session.pause();
    advanceSeconds(61 * MINUTE_SEC);
    session.play();
    await finishLoading();
    expect(player).toMatchObject({
      uri: "auto:2",
      currentTime: 1200,
      playing: true,
    });
  });

  it("is renewed before it expires, at the same position and speed", async () => {
    const { settings, player, advanceSeconds, finishLoading } =
      await openPlayback();
    settings.setState({ rate: 2 });
    advanceSeconds(55 * MINUTE_SEC);
    await finishLoading();
    expect(player).toMatchObject({
      uri: "auto:2",
      currentTime: 110 * MINUTE_SEC,
      playbackRate: 2,
      playing: true,
    });
  });

  it("keeps playing when an early renewal fails", async () => {
    const { media, getState, advanceSeconds, finishLoading } =
      await openPlayback();
    media.errorStatus = 0;
    advanceSeconds(55 * MINUTE_SEC);
    await finishLoading();
    expect(getState()).toMatchObject({ status: "ready", isPlaying: true });
  });

  it("repeats a failed early renewal after 30 s", async () => {
    const { media, advanceSeconds, finishLoading } = await openPlayback();
    media.errorStatus = 0;
    advanceSeconds(55 * MINUTE_SEC + 30);
    await finishLoading();
    expect(media.requestCount).toBe(3);
  });

  it("is renewed on error, at the same position", async () => {
    const { player, advanceSeconds, failSource } = await openPlayback();
    advanceSeconds(40);
    await failSource();
    expect(player).toMatchObject({
      uri: "auto:2",
      currentTime: 40,
      playing: true,
    });
  });

  it("continues when the stop is reported before the error", async () => {
    const { player, failSource } = await openPlayback();
    player.pause();
    await failSource();
    expect(player.playing).toBe(true);
  });

  it("stays paused when it is renewed during a pause", async () => {
    const { session, player, failSource } = await openPlayback();
    session.pause();
    await failSource();
    expect(player).toMatchObject({ uri: "auto:2", playing: false });
  });

  it("is renewed only once when the renewed URL fails too", async () => {
    const { media, getState, failSource } = await openPlayback();
    await failSource();
    await failSource();
    expect([media.requestCount, getState().failure]).toEqual([2, "error"]);
  });

  it("is renewed again for an error later in the lecture", async () => {
    const { player, advanceSeconds, failSource } = await openPlayback();
    await failSource();
    advanceSeconds(MINUTE_SEC);
    await failSource();
    expect(player.uri).toBe("auto:3");
  });

  it("locks the lecture when its renewal is refused", async () => {
    const { media, getState, failSource } = await openPlayback();
    media.errorStatus = 403;
    await failSource();
    expect(getState().failure).toBe("locked");
  });

  it("is requested when the connection returns", async () => {
    const { adapters, getState, finishLoading } = await openPlayback({
      isOnline: false,
    });
    adapters.network.setStatus({ isOnline: true });
    await finishLoading();
    expect(getState().status).toBe("ready");
  });
});

describe("quality", () => {
  it("changes at the same position", async () => {
    const { session, player, advanceSeconds, finishLoading } =
      await openPlayback();
    advanceSeconds(40);
    session.selectQuality("sd");
    await finishLoading();
    expect(player).toMatchObject({ uri: "sd:2", currentTime: 40 });
  });

  it("uses the last of two quick choices", async () => {
    const { session, player, finishLoading } = await openPlayback();
    session.selectQuality("sd");
    session.selectQuality("auto");
    await finishLoading();
    expect(player.uri).toBe("auto:3");
  });

  it.each([
    ["audio", true],
    ["sd", false],
  ] as const)(
    "%s stays active in the background: %s",
    async (quality, expected) => {
      const { session, player, finishLoading } = await openPlayback();
      session.selectQuality(quality);
      await finishLoading();
      expect(player).toMatchObject({
        staysActiveInBackground: expected,
        showNowPlayingNotification: expected,
      });
    },
  );
});

describe("saved copy", () => {
  it("plays without a request", async () => {
    const { player, media } = await openPlayback({
      savedCopies: createSavedCopies(),
    });
    expect([player.uri, media.requestCount]).toEqual(["saved:1", 0]);
  });

  it("keeps the position when its URL changes", async () => {
    const savedCopies = createSavedCopies();
    const { player, advanceSeconds, finishLoading } = await openPlayback({
      savedCopies,
    });
    advanceSeconds(40);
    savedCopies.changeUrl("saved:2");
    await finishLoading();
    expect(player).toMatchObject({ uri: "saved:2", currentTime: 40 });
  });

  it("is told of a playback failure", async () => {
    const savedCopies = createSavedCopies();
    const { failSource } = await openPlayback({ savedCopies });
    await failSource();
    expect(savedCopies.copy.reportFailure).toHaveBeenCalledTimes(1);
  });

  it("is replaced by the stream after a failure", async () => {
    const { player, failSource } = await openPlayback({
      savedCopies: createSavedCopies(),
    });
    await failSource();
    expect(player.uri).toBe("auto:1");
  });

  it("is closed on exit", async () => {
    const savedCopies = createSavedCopies();
    const { detach } = await openPlayback({ savedCopies });
    detach();
    expect(savedCopies.copy.close).toHaveBeenCalledTimes(1);
  });

  it("is closed when it opens after the exit", async () => {
    const savedCopies = createSavedCopies();
    const { session, detach, finishLoading } = await openPlayback({
      savedCopies,
    });
    session.selectQuality("audio");
    detach();
    await finishLoading();
    expect(savedCopies.copy.close).toHaveBeenCalledTimes(2);
  });

  it("serves audio only from a saved video", async () => {
    const { session, player, finishLoading } = await openPlayback({
      savedCopies: createSavedCopies("hd"),
    });
    session.selectQuality("audio");
    await finishLoading();
    expect(player).toMatchObject({
      uri: "saved:1",
      staysActiveInBackground: true,
    });
  });

  it.each([
    [false, "licenceExpired"],
    [true, null],
  ])(
    "with an expired licence and isOnline %s fails with %s",
    async (isOnline, failure) => {
      const { getState } = await openPlayback({
        isOnline,
        savedCopies: { open: async () => ({ status: "expired" }) },
      });
      expect(getState().failure).toBe(failure);
    },
  );
});
