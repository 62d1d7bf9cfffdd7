import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { getCourseQuery } from "@/services/catalogue/queries";
import { pressButton } from "@/test/support/controls";
import { enrolInCourses, watchLectures } from "@/test/support/courses";
import { createAccount, launchApp } from "@/test/support/screens";

describe("course page", () => {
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

  it("disables Enrol offline and says why", async () => {
    const app = await launchApp({ path: "/course/physiology" });
    await screen.findByRole("button", { name: "Enrol" });
    await app.goOffline();
    expect(screen.getByRole("button", { name: "Enrol" })).toBeDisabled();
    expect(
      screen.getByText("Connect to the internet to enrol."),
    ).toBeOnTheScreen();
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

  it("opens offline a course that was never opened online", async () => {
    const account = await createAccount();
    await enrolInCourses(account, "human-anatomy-1");
    const app = await launchApp({ as: account, path: "/profile" });
    await app.relaunchOffline("/learning");
    await pressButton(/Human Anatomy I/);
    expect(await screen.findByText("Lungs and pleura")).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });
});
