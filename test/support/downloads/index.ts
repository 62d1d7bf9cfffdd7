import type { Lecture } from "@/lib/catalogue/course";
import type { Download, DownloadStatus } from "@/lib/downloads/download";
import type { Account } from "@/services/account/account";
import type { Services } from "@/services/create-services";

function getAccount({ session }: Services): Account {
  const { account } = session.store.getState();
  if (!account) throw new Error("The device is signed out");
  return account;
}

/** A demo lecture's id is its course's id and a two-digit number. */
export async function loadLecture(services: Services, lectureId: string) {
  const course = await getAccount(services).catalogue.loadCourse(
    lectureId.slice(0, -3),
  );
  return course.lectures.find(({ id }) => id === lectureId) as Lecture;
}

export function waitForDownload(
  services: Services,
  lectureId: string,
  expected: DownloadStatus | ((download: Download) => boolean),
): Promise<Download> {
  const { store } = getAccount(services).downloads;
  return new Promise((resolve) => {
    function checkDownload() {
      const download = store.getState().byLectureId[lectureId];
      if (!download) return;
      const isMatch =
        typeof expected === "string"
          ? download.status === expected
          : expected(download);
      if (!isMatch) return;
      unsubscribe();
      resolve(download);
    }
    const unsubscribe = store.subscribe(checkDownload);
    checkDownload();
  });
}

export async function enqueueLectures(
  services: Services,
  ...lectureIds: string[]
) {
  const lectures = await Promise.all(
    lectureIds.map((id) => loadLecture(services, id)),
  );
  return getAccount(services).downloads.enqueue(lectures);
}

/** Downloads demo lectures and resolves when they are done. */
export async function saveLectures(
  services: Services,
  ...lectureIds: string[]
) {
  await enqueueLectures(services, ...lectureIds);
  return Promise.all(
    lectureIds.map((id) => waitForDownload(services, id, "done")),
  );
}

/** Inverts one byte of a stored file. */
export async function corruptFile(
  { adapters: { downloadFiles } }: Services,
  path: string,
  offset: number,
) {
  const [byte] = await (await downloadFiles.openReader(path)).read(offset, 1);
  await downloadFiles.write(path, offset, Uint8Array.of(~byte));
}
