import { enrolInCourses } from "../courses";
import { createAccount } from "../jest/server";
import { launchServices } from "../services/launch-services";
import { enqueueLectures, loadLecture, saveLectures, waitForDownload } from ".";
import { interceptParts } from "./media-requests";

export const COURSE_ID = "human-anatomy-1";
export const LECTURE_ID = `${COURSE_ID}-01`;
export const OTHER_LECTURE_ID = `${COURSE_ID}-02`;

/** An enrolled student's device, with shorthands for the download of one lecture. */
export async function launchDownloadDevice() {
  const user = await createAccount();
  await enrolInCourses(user, COURSE_ID);
  const device = await launchServices(user);
  const lecture = await loadLecture(device.services, LECTURE_ID);
  const parts = interceptParts();

  return Object.assign(device, {
    lecture,
    parts,
    getDownload: (lectureId = LECTURE_ID) =>
      device.account.downloads.store.getState().byLectureId[lectureId],
    waitFor: (expected: Parameters<typeof waitForDownload>[2]) =>
      waitForDownload(device.services, LECTURE_ID, expected),
    enqueue: () => enqueueLectures(device.services, LECTURE_ID),
    save: async () => (await saveLectures(device.services, LECTURE_ID))[0],
    openCopy: (onUrlChange = (_url: string) => {}) =>
      device.account.downloads.savedCopies.open(LECTURE_ID, onUrlChange),
    /** Starts the download and stalls the first part past 40%. Returns that part's offset. */
    async stallAt40Percent() {
      const stalled = parts.stallFrom(lecture.sizeSdBytes * 0.4);
      await enqueueLectures(device.services, LECTURE_ID);
      const offset = await stalled;
      parts.reset();
      return offset;
    },
  });
}
