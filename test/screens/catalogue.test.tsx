import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";

import { readData } from "@/lib/api/client";
import { getCourseQuery } from "@/services/catalogue/queries";
import { enrolInCourses, watchLectures } from "@/test/support/courses";
import { createAccount, launchApp, type TestApp } from "@/test/support/screens";

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

async function openGeneralMedicine() {
  await pressButton(/Al-Noor University/);
  await pressButton(/Medicine/);
  await pressButton(/General Medicine/);
  await screen.findByText("Physiology");
}

async function searchFor(text: string) {
  await fireEvent.changeText(await screen.findByRole("searchbox"), text);
}

/** The direction that an element inherits from the views around it. */
function getLayoutDirection({
  parent,
}: ReturnType<typeof screen.getByText>): string | undefined {
  if (!parent) return undefined;
  return (
    StyleSheet.flatten(parent.props.style)?.direction ??
    getLayoutDirection(parent)
  );
}

async function relaunchOffline(app: TestApp, path: string) {
  await app.services.session.store.getState().account?.sync();
  await app.goOffline();
  await app.relaunch(path);
}

describe("Home", () => {
  it("leads a new student to Browse", async () => {
    await launchApp();
    await pressButton("Browse courses");
    expect(await screen.findByText("Universities")).toBeOnTheScreen();
  });

  it("suggests the first lecture of a course that is not started", async () => {
    const account = await createAccount();
    await enrolInCourses(account, "human-anatomy-1");
    await launchApp({ as: account });
    expect(await screen.findByText("The thoracic wall")).toBeOnTheScreen();
    expect(screen.getByText("Up next")).toBeOnTheScreen();
  });

  it("lists the last three lectures in progress, the latest first", async () => {
    const account = await createAccount();
    await watchLectures(account, {
      "human-anatomy-1-01": 0.5,
      "human-anatomy-1-03": 0.5,
      "human-anatomy-1-02": 0.5,
      "human-anatomy-1-04": 0.5,
      "human-anatomy-1-05": 1,
    });
    await launchApp({ as: account });
    await screen.findByText("Continue watching");
    const cards = screen.getAllByRole("button", { name: /Human Anatomy/ });
    expect(cards).toHaveLength(3);
    expect(cards[0]).toHaveTextContent(/The heart and great vessels/);
    expect(cards[1]).toHaveTextContent(/Lungs and pleura/);
    expect(cards[2]).toHaveTextContent(/The diaphragm/);
  });

  it("shows a refused change until the user gives it up", async () => {
    const app = await launchApp();
    app.requests.fail("PUT /notes", 422);
    const reportError = jest.spyOn(app.adapters.errorReporter, "report");
    reportError.mockImplementation();
    await act(() =>
      app.services.session.store.getState().account?.notes.save({
        courseId: "physiology",
        lectureId: "physiology-01",
        positionSec: 0,
        text: "Refused",
      }),
    );
    await screen.findByText(app.t("home:refusedChanges.title"));
    await pressButton("Stop trying");
    expect(screen.queryByText(app.t("home:refusedChanges.title"))).toBeNull();
  });

  it("renders from the cache while every request is pending", async () => {
    const account = await createAccount();
    await watchLectures(account, { "human-anatomy-1-02": 0.5 });
    const app = await launchApp({ as: account });
    await screen.findByText("Continue watching");
    await app.requests.waitUntilIdle();
    const release = app.requests.hold(/./);
    await app.relaunch();
    expect(await screen.findByText("Lungs and pleura")).toBeOnTheScreen();
    release();
  });
});

describe("Browse", () => {
  it("acceptance 2: is right-to-left with Arabic names", async () => {
    await launchApp({ language: "ar", path: "/browse" });
    const name = await screen.findByText("جامعة النور");
    expect(getLayoutDirection(name)).toBe("rtl");
    expect(screen.queryByText("Al-Noor University")).not.toBeOnTheScreen();
  });

  it("shows a course's lecturer, lecture count, language and price", async () => {
    await launchApp({ path: "/browse" });
    await openGeneralMedicine();
    expect(
      screen.getByRole("button", { name: /Medical Biochemistry/ }),
    ).toHaveTextContent(/Dr\. .*8 lectures.*العربية.*JOD\s12\.500/);
  });

  it("returns to a college through the breadcrumb", async () => {
    await launchApp({ path: "/browse" });
    await openGeneralMedicine();
    await pressButton("Medicine");
    expect(await screen.findByText("Dentistry")).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    it("goes up one level on the back button", async () => {
      const app = await launchApp({ path: "/browse" });
      await openGeneralMedicine();
      await app.pressHardwareBack();
      expect(await screen.findByText("Dentistry")).toBeOnTheScreen();
    });
  }

  it("combines the Free and language filters", async () => {
    await launchApp({ path: "/browse" });
    await openGeneralMedicine();
    await fireEvent.press(screen.getByRole("checkbox", { name: "Free" }));
    await fireEvent.press(screen.getByRole("checkbox", { name: "العربية" }));
    await waitFor(() =>
      expect(screen.getAllByRole("button", { name: /lectures/ })).toHaveLength(
        1,
      ),
    );
    expect(screen.getByText("Physiology")).toBeOnTheScreen();
  });

  it("finds الإِحْصَاء from احصاء", async () => {
    await launchApp({ language: "ar", path: "/browse" });
    await searchFor("احصاء");
    expect(await screen.findByText("مبادئ الإِحْصَاء")).toBeOnTheScreen();
  });

  it("sends no search for one character", async () => {
    const app = await launchApp({ path: "/browse" });
    await searchFor("a");
    await app.advanceClock(1);
    expect(
      screen.getByText("Type at least 2 characters to search."),
    ).toBeOnTheScreen();
    expect(app.requests.log).not.toContainEqual(
      expect.stringContaining("query="),
    );
  });

  it("repeats a failed search on Retry", async () => {
    const app = await launchApp({ path: "/browse" });
    const restore = app.requests.abort("GET /courses?");
    await searchFor("calculus");
    await screen.findByText("This didn’t load");
    restore();
    await pressButton("Retry");
    expect(await screen.findByText("Calculus II")).toBeOnTheScreen();
  });

  it("uses the Arabic plural form of each card's lecture count", async () => {
    await launchApp({ language: "ar", path: "/browse" });
    await searchFor("الطب العام");
    expect(await screen.findByText("محاضرتان")).toBeOnTheScreen();
    expect(screen.getByText("٩ محاضرات")).toBeOnTheScreen();
    expect(screen.getByText("١٢ محاضرة")).toBeOnTheScreen();
  });

  it("gives a mixed-script title the direction of its first letter", async () => {
    await launchApp({ language: "ar", path: "/browse" });
    await searchFor("CS101");
    expect(await screen.findByText(/مقدمة في .?C\+\+/)).toHaveStyle({
      writingDirection: "rtl",
    });
  });
});

describe("course", () => {
  it("shows an enrolment in Browse after going back", async () => {
    await launchApp({ path: "/browse" });
    await searchFor("physiology");
    await pressButton(/Physiology/);
    await pressButton("Enrol");
    await screen.findByRole("button", { name: "Continue" });
    await pressButton("Back");
    expect(await screen.findByText("Enrolled")).toBeOnTheScreen();
  });

  it("continues with the lecture after the last completed one", async () => {
    const account = await createAccount();
    await watchLectures(account, { "physiology-01": 1 });
    const app = await launchApp({ as: account, path: "/course/physiology" });
    await screen.findByText("1/9 lectures completed");
    await pressButton("Continue");
    await waitFor(() =>
      expect(app.requests.log).toContainEqual(
        expect.stringContaining("GET /lectures/physiology-02/media"),
      ),
    );
  });

  it("replaces the lectures with the selected tab's content", async () => {
    const account = await createAccount();
    await enrolInCourses(account, "physiology");
    await launchApp({ as: account, path: "/course/physiology" });
    await screen.findByText("Homeostasis");
    await fireEvent.press(screen.getByRole("tab", { name: "Notes" }));
    expect(
      await screen.findByRole("tab", { name: "Notes", selected: true }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Homeostasis")).not.toBeOnTheScreen();
  });

  it("reports a failed enrolment and offers it again", async () => {
    const app = await launchApp({ path: "/course/physiology" });
    app.requests.abort("POST /enrolments");
    await pressButton("Enrol");
    expect(
      await screen.findByText(app.t("common:errors.network_error")),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole("button", { name: "Enrol", disabled: false }),
    ).toBeOnTheScreen();
  });

  it("keeps a paid course's lecture locked", async () => {
    await launchApp({ path: "/course/medical-biochemistry" });
    await pressButton(/^Lecture 1,.*Locked/);
    expect(
      await screen.findByText("This lecture unlocks when you buy the course."),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Buy" })).toBeEnabled();
  });

  it("unlocks a paid course for its staff", async () => {
    await launchApp({ as: "staff", path: "/course/head-and-neck-anatomy" });
    expect(
      await screen.findByRole("button", { name: "Continue" }),
    ).toBeOnTheScreen();
  });

  it("offers nothing to continue in a course without lectures", async () => {
    const account = await createAccount();
    await enrolInCourses(account, "physiology");
    const app = await launchApp({ as: account, path: "/course/physiology" });
    await screen.findByRole("button", { name: "Continue" });
    await app.requests.waitUntilIdle();
    // Every demo course has lectures.
    app.services.session.store
      .getState()
      .account?.queryClient.setQueryData(
        getCourseQuery(account.api, "physiology").queryKey,
        (course) => course && { ...course, lectures: [], lectureCount: 0 },
      );
    expect(await screen.findByText("No lectures yet")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: "Continue" }),
    ).not.toBeOnTheScreen();
  });

  it("leads from an unknown course to Browse", async () => {
    const app = await launchApp({ path: "/profile" });
    await screen.findByRole("tab", { name: "Profile" });
    await app.navigate("/course/withdrawn");
    await screen.findByText("Course not found");
    await pressButton("Browse courses");
    expect(await screen.findByText("Universities")).toBeOnTheScreen();
  });
});

describe("My Learning", () => {
  it("shows a course's percentage and viewing time", async () => {
    const account = await createAccount();
    await watchLectures(account, { "first-aid-essentials-01": 1 });
    const { items } = await readData(account.api.GET("/progress"));
    const app = await launchApp({ as: account, path: "/learning" });
    expect(await screen.findByText("50%")).toBeOnTheScreen();
    expect(
      screen.getByText(`${app.format.duration(items[0].watchedSec)} watched`),
    ).toBeOnTheScreen();
  });
});

describe("offline", () => {
  it("opens an enrolled course that was never opened online", async () => {
    const account = await createAccount();
    await enrolInCourses(account, "human-anatomy-1");
    await relaunchOffline(
      await launchApp({ as: account, path: "/profile" }),
      "/learning",
    );
    await pressButton(/Human Anatomy I/);
    expect(await screen.findByText("Lungs and pleura")).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it("opens the courses of the student's own major", async () => {
    const account = await createAccount();
    const body = { universityId: "al-noor", majorId: "mathematics" };
    await readData(account.api.PATCH("/me", { body }));
    await relaunchOffline(await launchApp({ as: account }), "/browse");
    await pressButton(/Mathematics/);
    expect(await screen.findByText("Calculus II")).toBeOnTheScreen();
  });

  it("disables Enrol and says why", async () => {
    const app = await launchApp({ path: "/course/physiology" });
    await screen.findByRole("button", { name: "Enrol" });
    await app.goOffline();
    expect(screen.getByRole("button", { name: "Enrol" })).toBeDisabled();
    expect(
      screen.getByText("Connect to the internet to enrol."),
    ).toBeOnTheScreen();
  });
});
