import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";

import { readData } from "@/lib/api/client";
import { pressButton, pressControl } from "@/test/support/controls";
import { createAccount, launchApp } from "@/test/support/screens";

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
    expect(screen.getAllByRole("button", { name: /lectures/ })).toHaveLength(1),
  );
  expect(screen.getByText("Physiology")).toBeOnTheScreen();
});

it("finds الإِحْصَاء from احصاء", async () => {
  await launchApp({ language: "ar", path: "/browse" });
  await searchFor("احصاء");
  expect(await screen.findByText("مبادئ الإِحْصَاء")).toBeOnTheScreen();
});

it("returns to the universities from a search without results", async () => {
  await launchApp({ path: "/browse" });
  await searchFor("astrology");
  await pressButton("Clear search");
  expect(await screen.findByText("Universities")).toBeOnTheScreen();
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

it("shows an enrolment after going back from the course", async () => {
  await launchApp({ path: "/browse" });
  await searchFor("physiology");
  await pressButton(/Physiology/);
  await pressButton("Enrol");
  await screen.findByRole("button", { name: "Continue" });
  await pressButton("Back");
  expect(await screen.findByText("Enrolled")).toBeOnTheScreen();
});

it("clears a language filter on a second press", async () => {
  await launchApp({ path: "/browse" });
  await openGeneralMedicine();
  await pressControl("checkbox", "English");
  await pressControl("checkbox", "English");
  expect(screen.getByRole("checkbox", { name: "All" })).toBeChecked();
});

it("opens the courses of the student's own major offline", async () => {
  const account = await createAccount();
  const body = { universityId: "al-noor", majorId: "mathematics" };
  await readData(account.api.PATCH("/me", { body }));
  const app = await launchApp({ as: account });
  await app.relaunchOffline("/browse");
  await pressButton(/Mathematics/);
  expect(await screen.findByText("Calculus II")).toBeOnTheScreen();
});
