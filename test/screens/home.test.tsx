import { act, screen } from "@testing-library/react-native";

import { pressButton } from "@/test/support/controls";
import { enrolInCourses, watchLectures } from "@/test/support/courses";
import { createAccount, launchApp } from "@/test/support/screens";

const MAX_PLAN_GROUP_COUNT = 200;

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

it("shows a refused change until the user discards it", async () => {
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

it("names the limit when an account has too many folders", async () => {
  const account = await createAccount();
  const updatedAt = new Date().toISOString();
  const items = Array.from({ length: MAX_PLAN_GROUP_COUNT }, (_, index) => ({
    id: `group-${index}`,
    name: "Term",
    updatedAt,
    deleted: false,
  }));
  await account.api.PUT("/plan-groups", { body: { items } });
  const app = await launchApp({ as: account });
  jest.spyOn(app.adapters.errorReporter, "report").mockImplementation();

  await act(() =>
    app.services.session.store
      .getState()
      .account?.plans.groups.save({ name: "One more" }),
  );

  expect(
    await screen.findByText(app.t("home:refusedChanges.limitMessage")),
  ).toBeOnTheScreen();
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
