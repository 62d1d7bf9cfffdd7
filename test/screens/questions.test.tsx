import { act, screen, waitFor } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { enterText, pressButton, pressControl } from "@/test/support/controls";
import {
  ANATOMY_ID,
  askQuestion,
  enrol,
  listOwnQuestions,
  postReply,
  QUESTION_BODY,
  REPLY_BODY,
} from "@/test/support/questions";
import {
  createAccount,
  launchApp,
  server,
  type TestApp,
} from "@/test/support/screens";

const LECTURE_ID = `${ANATOMY_ID}-04`;
const LECTURE_DURATION_SEC = 192;
const ASK_PATH = `/questions/new?courseId=${ANATOMY_ID}`;

async function launchEnrolled(path: string) {
  const student = await createAccount();
  await enrol(student);
  return launchApp({ as: student, path });
}

/** A new student asks; the app starts on `path`, by default the thread. */
async function launchWithQuestion(path?: string) {
  const student = await createAccount();
  const staff = await createAccount({ demo: "staff" });
  const { id } = await askQuestion(student);
  const app = await launchApp({
    as: student,
    path: path ?? `/questions/${id}`,
  });
  return { app, staff, id };
}

function waitForAlert({ adapters }: TestApp) {
  return waitFor(() => {
    const alerts = adapters.localNotifications.listPresented();
    expect(alerts).toHaveLength(1);
    return alerts[0];
  });
}

it("acceptance 9: a reply from the staff inbox alerts the student and shows Answered", async () => {
  await server.reset();
  const studentApp = await launchEnrolled(`/course/${ANATOMY_ID}`);
  await pressControl("tab", /^Questions/);
  await pressButton("Ask a question");
  await enterText("Your question", QUESTION_BODY);
  await pressButton("Post question");
  await screen.findByText("No replies yet");
  await studentApp.quit();

  const staffApp = await launchApp({ as: "staff", path: "/inbox" });
  await pressButton("Reply to Sara Haddad");
  await enterText("Write a reply", REPLY_BODY);
  await pressButton("Send");
  await screen.findByText("1 reply");
  await staffApp.quit();

  await studentApp.relaunch();
  const alert = await waitForAlert(studentApp);
  await act(() => studentApp.adapters.localNotifications.tap(alert.id));

  expect(alert.body).toBe(REPLY_BODY);
  expect(await screen.findByText(REPLY_BODY)).toBeOnTheScreen();
  expect(screen.getByText("Answered")).toBeOnTheScreen();
});

describe("composer", () => {
  it("keeps the draft across a force-quit", async () => {
    const app = await launchEnrolled(ASK_PATH);
    await enterText("Your question", QUESTION_BODY);

    await app.relaunch(ASK_PATH);

    expect(await screen.findByDisplayValue(QUESTION_BODY)).toBeOnTheScreen();
  });

  it("keeps the text and explains a failed post", async () => {
    const app = await launchEnrolled(ASK_PATH);
    app.requests.abort("POST /questions");
    await enterText("Your question", QUESTION_BODY);

    await pressButton("Post question");

    expect(await screen.findByText(/couldn’t reach/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(QUESTION_BODY)).toBeOnTheScreen();
  });

  it("refuses 2,001 characters without cutting the text", async () => {
    await launchEnrolled(ASK_PATH);

    await enterText("Your question", "😀".repeat(2001));

    expect(screen.getByText("2,001 of 2,000")).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Post question" }),
    ).toBeDisabled();
  });

  it("disables posting offline and says why", async () => {
    const app = await launchEnrolled(ASK_PATH);
    await enterText("Your question", QUESTION_BODY);

    await app.goOffline();

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Post question" }),
    ).toBeDisabled();
  });

  it("posts a photo that opens full screen", async () => {
    await launchEnrolled(ASK_PATH);
    await enterText("Your question", QUESTION_BODY);
    await pressButton("Add a photo");
    await screen.findByRole("button", { name: "Remove photo" });

    await pressButton("Post question");
    await pressButton("View photo");

    expect(await screen.findByLabelText("Zoom in or out")).toBeOnTheScreen();
  });

  it("offers Settings when the camera is refused", async () => {
    const app = await launchEnrolled(ASK_PATH);
    app.adapters.imagePicker.setResult("denied");

    await pressButton("Take a photo");

    expect(await screen.findByText("Open Settings")).toBeOnTheScreen();
  });

  it("records the lecture and position of a question asked in the player", async () => {
    const app = await launchEnrolled(
      `/lecture/${LECTURE_ID}?courseId=${ANATOMY_ID}`,
    );
    await app.video.load(LECTURE_DURATION_SEC);
    await app.video.jumpTo(95);

    await pressButton("Ask a question");
    await enterText("Your question", QUESTION_BODY);
    await pressButton("Post question");
    await screen.findByText("No replies yet");

    expect(await listOwnQuestions(app.account)).toMatchObject([
      { lectureId: LECTURE_ID, positionSec: 95 },
    ]);
  });
});

describe("thread", () => {
  it("shows a staff reply without a refresh", async () => {
    const { staff, id } = await launchWithQuestion();
    await screen.findByText("No replies yet");

    await postReply(staff, id, "<b>The phrenic nerve</b>");

    expect(
      await screen.findByText("<b>The phrenic nerve</b>"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Lecturer")).toBeOnTheScreen();
  });

  it("opens the player at the question's timestamp", async () => {
    const app = await launchEnrolled("/questions/demo-ventricle");

    await pressButton("Play Lecture 4 · 2:10");
    await app.video.load(LECTURE_DURATION_SEC);

    await waitFor(() => expect(app.video.getPlayer().currentTime).toBe(130));
  });

  it("takes no reply after the author closes it", async () => {
    await launchWithQuestion();

    await pressButton("Close question");
    await pressButton("Yes, close it");

    expect(await screen.findByText("Closed")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Write a follow-up")).toBeNull();
  });

  it("hides the stored copy of a removed question", async () => {
    const { app, staff, id } = await launchWithQuestion();
    await screen.findByText(QUESTION_BODY);

    await staff.api.DELETE("/questions/{id}", { params: { path: { id } } });
    await app.relaunch(`/questions/${id}`);

    expect(
      await screen.findByText("This question isn’t available"),
    ).toBeOnTheScreen();
  });

  it("explains a link to the photo of a removed question", async () => {
    await launchApp({ path: "/questions/removed/image" });

    await waitFor(() =>
      expect(
        screen.getByText("This question isn’t available"),
      ).toBeOnTheScreen(),
    );
  });
});

describe("list", () => {
  it("is locked for a student who is not enrolled", async () => {
    await launchApp({ path: `/questions?courseId=${ANATOMY_ID}` });

    await waitFor(() =>
      expect(screen.getByText("Enrol to see the questions")).toBeOnTheScreen(),
    );
  });

  it("shows only the user's questions under Mine", async () => {
    await launchWithQuestion(`/questions?courseId=${ANATOMY_ID}`);

    await pressControl("radio", "Mine");

    expect(await screen.findAllByText(QUESTION_BODY)).toHaveLength(1);
    expect(screen.queryByText("Yousef Amin")).toBeNull();
  });
});

describe("inbox", () => {
  beforeEach(() => server.reset());

  it("leads from a reply to the next open question", async () => {
    await launchApp({ as: "staff", path: "/inbox" });
    await pressButton("Reply to Yousef Amin");
    await enterText("Write a reply", REPLY_BODY);
    await pressButton("Send");

    await pressButton("Next open question");

    expect(await screen.findByLabelText("View photo")).toBeOnTheScreen();
  });

  it("drops a question that staff remove", async () => {
    await launchApp({ as: "staff", path: "/inbox" });
    await pressButton("Reply to Yousef Amin");

    await pressButton("Remove question");
    await pressButton("Remove");

    expect(
      await screen.findByRole("tab", { name: /^Open\s*2/ }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Yousef Amin")).toBeNull());
  });
});

describe("notifications", () => {
  it("opens the thread from an alert tapped while the app is closed", async () => {
    const { app, staff, id } = await launchWithQuestion("/");
    await postReply(staff, id);
    const alert = await waitForAlert(app);
    await app.quit();

    app.adapters.localNotifications.tap(alert.id);
    await app.relaunch();

    expect(await screen.findByText(QUESTION_BODY)).toBeOnTheScreen();
  });

  it("clears the bell's count once the notification is opened", async () => {
    const { app, staff, id } = await launchWithQuestion("/");
    await postReply(staff, id);

    await pressButton("Notifications, 1 unread");
    await pressButton(/answered your question/);
    await screen.findByText(QUESTION_BODY);
    await app.navigate("/");

    expect(
      await screen.findByRole("button", { name: "Notifications" }),
    ).toBeOnTheScreen();
  });

  it("saves a toggle from Profile", async () => {
    const app = await launchApp({ path: "/profile" });
    await pressButton("Notifications");

    await pressControl("switch", "New lectures");

    await waitFor(async () =>
      expect(
        await readData(app.account.api.GET("/notifications/preferences")),
      ).toEqual({
        mutedKinds: ["new_lecture"],
      }),
    );
  });

  it("asks for the permission through a sheet", async () => {
    const { adapters } = await launchApp({
      path: "/notifications",
      prepare: ({ adapters }) =>
        adapters.localNotifications.setPermission("undetermined"),
    });

    await pressButton("Turn on notifications");
    await pressButton("Allow notifications");

    expect(await adapters.localNotifications.getPermission()).toBe("granted");
  });
});
