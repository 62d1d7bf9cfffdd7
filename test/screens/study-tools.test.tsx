import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { readData } from "@/lib/api/client";
import { enterText, pressButton, pressControl } from "@/test/support/controls";
import { saveLectures } from "@/test/support/downloads";
import {
  COURSE_PATH,
  createNotes,
  fetchNotes,
  FIRST_CUE_TEXT,
  getLecturePath,
  LECTURE_DURATION_SEC,
  LECTURE_ID,
  SEARCH_PATH,
} from "@/test/support/player/demo-lecture";
import {
  createEnrolledAccount,
  INCLUDE_HIDDEN,
  launchPlayer,
} from "@/test/support/player/screen";
import { launchApp, type TestApp } from "@/test/support/screens";

const MAX_MOUNTED_NOTE_COUNT = 40;

async function createAccountWithNote() {
  const account = await createEnrolledAccount();
  await createNotes(account, [{ positionSec: 150, text: "Revise this" }]);
  return account;
}

async function saveNoteText(text: string) {
  await enterText("Your note", text);
  await pressButton("Save");
}

async function saveLecture(app: TestApp) {
  await saveLectures(app.services, LECTURE_ID);
  await app.requests.waitUntilIdle();
}

describe("notes", () => {
  it("uploads a note written offline after reconnecting", async () => {
    const app = await launchPlayer();
    await app.video.jumpTo(75);
    await app.goOffline();
    await pressButton("Add note");
    await saveNoteText("Written on the bus");
    await screen.findByRole("button", { name: /^1:15.*Written on the bus/ });
    await app.goOnline();
    await waitFor(async () =>
      expect(await fetchNotes(app.account)).toMatchObject([
        { positionSec: 75, text: "Written on the bus" },
      ]),
    );
  });

  it("pauses playback only while a note is written", async () => {
    const app = await launchPlayer();
    await pressButton("Add note");
    expect(app.video.getPlayer().playing).toBe(false);
    await saveNoteText("A thought");
    await waitFor(() => expect(app.video.getPlayer().playing).toBe(true));
  });

  it("marks a note on the seek bar", async () => {
    await launchPlayer({ as: await createAccountWithNote() });
    const marker = await screen.findByTestId("note-marker", INCLUDE_HIDDEN);
    expect(marker).toHaveStyle({ start: "25%" });
  });

  it("draws one marker for notes within one percent of the duration", async () => {
    const account = await createEnrolledAccount();
    await createNotes(account, [
      { positionSec: 150, text: "First" },
      { positionSec: 151, text: "Second" },
    ]);
    await launchPlayer({ as: account });
    expect(
      await screen.findAllByTestId("note-marker", INCLUDE_HIDDEN),
    ).toHaveLength(1);
  });

  it.each([
    ["course page", `${COURSE_PATH}?tab=notes`],
    ["player", getLecturePath()],
  ])("mounts few of 100 notes in the %s", async (_screenName, path) => {
    const account = await createEnrolledAccount();
    await createNotes(
      account,
      Array.from({ length: 100 }, (_, positionSec) => ({
        positionSec,
        text: "Revise this",
      })),
    );
    await launchApp({ as: account, path });
    expect((await screen.findAllByText("Revise this")).length).toBeLessThan(
      MAX_MOUNTED_NOTE_COUNT,
    );
  });

  it("seeks to a tapped note", async () => {
    const app = await launchPlayer({ as: await createAccountWithNote() });
    await pressButton(/Revise this/);
    expect(app.video.getPlayer().currentTime).toBe(150);
  });

  it("saves an edit at the note's own position", async () => {
    const app = await launchPlayer({ as: await createAccountWithNote() });
    await pressButton("Options for the note at 2:30");
    await pressButton("Edit");
    await saveNoteText("Revised");
    await waitFor(async () =>
      expect(await fetchNotes(app.account)).toMatchObject([
        { positionSec: 150, text: "Revised" },
      ]),
    );
  });

  it("keeps both texts when another device edits the open note", async () => {
    const app = await launchPlayer({ as: await createAccountWithNote() });
    await pressButton("Options for the note at 2:30");
    await pressButton("Edit");
    await enterText("Your note", "Typed here");
    const [note] = await fetchNotes(app.account);
    const items = [
      { ...note, text: "Typed elsewhere", updatedAt: "2026-02-01T00:00:00Z" },
    ];
    await readData(app.account.api.PUT("/notes", { body: { items } }));
    await act(() =>
      app.services.session.store.getState().account?.notes.sync(),
    );
    await pressButton("Save");
    await waitFor(async () => {
      const text = (await fetchNotes(app.account))
        .map((row) => row.text)
        .join();
      expect(text).toContain("Typed here");
      expect(text).toContain("Typed elsewhere");
    });
  });

  it("deletes a note after a confirmation", async () => {
    const app = await launchPlayer({ as: await createAccountWithNote() });
    await pressButton("Options for the note at 2:30");
    await pressButton("Delete");
    await pressButton("Delete note");
    await waitFor(async () =>
      expect(await fetchNotes(app.account)).toEqual([]),
    );
  });

  it("shares a course's notes as text, in lecture order", async () => {
    const share = jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "sharedAction" });
    const account = await createEnrolledAccount();
    await createNotes(account, [
      { lectureId: "removed", positionSec: 1, text: "Third" },
      { positionSec: 150, text: "Second" },
      { positionSec: 5, text: "First" },
    ]);
    await launchApp({ as: account, path: COURSE_PATH });
    await pressControl("tab", /^Notes/);
    await pressButton("Share all notes");
    expect(share).toHaveBeenCalledWith({
      message:
        "Human Anatomy I\n\nThe thoracic wall\n[0:05] First\n[2:30] Second\n\nRemoved lectures\n[0:01] Third",
    });
  });
});

describe("transcripts", () => {
  it("overlays the caption of the position", async () => {
    await launchPlayer();
    await pressButton("Captions");
    await pressControl("radio", "English");
    expect(await screen.findByTestId("caption")).toHaveTextContent(
      FIRST_CUE_TEXT,
    );
  });

  it("highlights the cue that is playing", async () => {
    const app = await launchPlayer();
    await pressControl("tab", "Transcript");
    await screen.findByText(FIRST_CUE_TEXT);
    await app.video.jumpTo(31);
    expect(screen.getByTestId("current-cue")).toHaveTextContent(/^0:30/);
  });

  it("offers to follow playback after the user scrolls", async () => {
    await launchPlayer();
    await pressControl("tab", "Transcript");
    await fireEvent(await screen.findByTestId("cue-list"), "scrollBeginDrag");
    expect(
      screen.getByRole("button", { name: "Follow playback" }),
    ).toBeEnabled();
  });

  it("opens the player at a search match", async () => {
    const account = await createEnrolledAccount();
    const app = await launchApp({ as: account, path: SEARCH_PATH });
    await fireEvent.changeText(
      await screen.findByRole("searchbox"),
      "coronary sinus",
    );
    await pressButton(/Lungs and pleura/);
    await app.video.load(LECTURE_DURATION_SEC);
    expect(app.video.getPlayer().currentTime).toBe(48);
  });

  it("shows a saved lecture's transcript after an offline launch", async () => {
    const app = await launchPlayer();
    await saveLecture(app);
    await app.goOffline();
    await app.relaunch(getLecturePath());
    await pressControl("tab", "Transcript");
    expect(await screen.findByText(FIRST_CUE_TEXT)).toBeOnTheScreen();
  });

  it("searches saved lectures' transcripts offline", async () => {
    const app = await launchPlayer();
    await saveLecture(app);
    await app.goOffline();
    await app.navigate(SEARCH_PATH);
    await fireEvent.changeText(await screen.findByRole("searchbox"), "GLAD");
    expect(await screen.findByText(FIRST_CUE_TEXT)).toBeOnTheScreen();
  });
});
