import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, launchApp } from "../screens";
import {
  enrolInDemoCourse,
  getLecturePath,
  LECTURE_DURATION_SEC,
} from "./demo-lecture";

export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export async function createEnrolledAccount() {
  const account = await createAccount();
  await enrolInDemoCourse(account);
  return account;
}

/** Opens the first demo lecture and waits until it plays. */
export async function launchPlayer(options?: Parameters<typeof launchApp>[0]) {
  const app = await launchApp({
    path: getLecturePath(),
    ...options,
    as: options?.as ?? (await createEnrolledAccount()),
  });
  await app.video.load(LECTURE_DURATION_SEC);
  return app;
}

export async function dragSeekBar(positionSec: number) {
  const slider = screen.getByTestId("seek-slider", INCLUDE_HIDDEN);
  await fireEvent(slider, "slidingStart", 0);
  await fireEvent(slider, "slidingComplete", positionSec);
}
