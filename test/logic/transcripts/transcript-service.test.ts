import {
  enrolInDemoCourse,
  LECTURE_ID,
} from "@/test/support/player/demo-lecture";
import { launchServices } from "@/test/support/services/launch-services";

async function launchEnrolledDevice() {
  const device = await launchServices();
  await enrolInDemoCourse(device.user);
  return device;
}

it("stores nothing for a lecture that is only viewed", async () => {
  const { transcripts } = (await launchEnrolledDevice()).account;
  await transcripts.fetch(LECTURE_ID);
  expect(transcripts.getSaved(LECTURE_ID)).toBeUndefined();
});

it("saves at the next sync what could not be kept offline", async () => {
  const device = await launchEnrolledDevice();
  device.goOffline();
  await device.account.transcripts.keep(LECTURE_ID);
  device.goOnline();
  await device.account.sync();
  expect(device.account.transcripts.getSaved(LECTURE_ID)).toHaveLength(2);
});

it("removes kept transcripts", async () => {
  const { transcripts } = (await launchEnrolledDevice()).account;
  await transcripts.keep(LECTURE_ID);
  transcripts.remove(LECTURE_ID);
  expect(transcripts.getSaved(LECTURE_ID)).toBeUndefined();
});

it("stores nothing for a lecture removed during its request", async () => {
  const { transcripts } = (await launchEnrolledDevice()).account;
  const saving = transcripts.keep(LECTURE_ID);
  transcripts.remove(LECTURE_ID);
  await saving;
  expect(transcripts.getSaved(LECTURE_ID)).toBeUndefined();
});
