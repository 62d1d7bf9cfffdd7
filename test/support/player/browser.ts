import { expect, type Page } from "@playwright/test";

export function readVideo(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => ({
    positionSec: video.currentTime,
    isPlaying: !video.paused && video.readyState >= video.HAVE_FUTURE_DATA,
    url: video.currentSrc,
    height: video.videoHeight,
  }));
}

export async function waitUntilPlaying(page: Page, minPositionSec = 0) {
  await expect
    .poll(async () => {
      const { isPlaying, positionSec } = await readVideo(page);
      return isPlaying && positionSec > minPositionSec;
    })
    .toBe(true);
}

/** The controls hide by themselves, so a tap that misses them is repeated. */
async function runWithControls(page: Page, action: () => Promise<void>) {
  await expect(async () => {
    const showButton = page.getByTestId("show-controls");
    if (await showButton.isVisible()) await showButton.click({ timeout: 2000 });
    await action();
  }).toPass();
}

export function pressControl(page: Page, name: string | RegExp) {
  return runWithControls(page, () =>
    page.getByRole("button", { name, exact: true }).click({ timeout: 2000 }),
  );
}

/** Taps the seek bar at `fraction` of its track, measured from the left. */
export function tapSeekBar(page: Page, fraction: number) {
  const thumbSize = 20;
  const slider = page.getByTestId("seek-slider");
  return runWithControls(page, async () => {
    const { width, height } = await slider.evaluate((element) =>
      element.getBoundingClientRect().toJSON(),
    );
    const x = thumbSize / 2 + (width - thumbSize) * fraction;
    await slider.click({ position: { x, y: height / 2 }, timeout: 2000 });
  });
}
