import { globSync } from "node:fs";

import { screen, waitFor } from "@testing-library/react-native";

import { watchLectures } from "@/test/support/courses";
import type { LaunchOptions } from "@/test/support/launch-options";
import { createPlan } from "@/test/support/plans";
import {
  COURSE_ID,
  getLecturePath,
  LECTURE_ID,
} from "@/test/support/player/demo-lecture";
import { askQuestion } from "@/test/support/questions";
import { createAccount, launchApp } from "@/test/support/screens";
import type { Account } from "@/test/support/server/account";
import {
  bookSession,
  findSlot,
  holdSlot,
  THERAPIST_ID,
} from "@/test/support/therapy";

// Exposes the current route, so that a redirect cannot pass for the route under test.
jest.mock("@/components/layout/root-stack", () => {
  const { useSegments } = require("expo-router");
  const { View } = require("react-native");
  const actual = jest.requireActual("@/components/layout/root-stack");
  return {
    RootStack: function RootStack() {
      return (
        <View
          testID="route"
          nativeID={useSegments().join("/")}
          style={{ flex: 1 }}
        >
          <actual.RootStack />
        </View>
      );
    },
  };
});

type RouteEntry = LaunchOptions | ((as: Account) => Promise<LaunchOptions>);

function createPlanEntry(suffix: string): RouteEntry {
  return async (as) => {
    const plan = await createPlan(as, { lectureIds: [LECTURE_ID] });
    return { path: `/plans/${plan.id}${suffix}` };
  };
}

function createQuestionEntry(suffix: string): RouteEntry {
  return async (as) => ({
    path: `/questions/${(await askQuestion(as)).id}${suffix}`,
  });
}

/** How to reach each file in app/. The default account is a student who has started a lecture. */
const ROUTE_ENTRIES: Record<string, RouteEntry> = {
  "(auth)/language": { language: null },
  "(auth)/profile-setup": async () => ({
    as: await createAccount({ displayName: null }),
  }),
  "(auth)/sign-in": { as: "signedOut" },
  "(auth)/verify": { as: "signedOut", path: "/verify?email=sara@example.edu" },
  "(auth)/withdraw-deletion": async (as) => {
    // The request revokes the sessions that exist.
    await as.createSession();
    await as.api.DELETE("/me");
    return {};
  },
  "(pages)/account/about": { path: "/account/about" },
  "(pages)/account/appearance": { path: "/account/appearance" },
  "(pages)/account/deletion": { path: "/account/deletion" },
  "(pages)/account/security": { path: "/account/security" },
  "(pages)/bookings": { as: "student", path: "/bookings" },
  "(pages)/bookings/[id]": async (as) => ({
    path: `/bookings/${(await bookSession(as)).id}`,
  }),
  "(pages)/bookings/checkout": async (as) => {
    const hold = await holdSlot(as, (await findSlot(as)).id);
    return { path: `/bookings/checkout?id=${hold.id}` };
  },
  "(pages)/course/[id]": { path: `/course/${COURSE_ID}` },
  "(pages)/downloads/manage": { path: "/downloads/manage" },
  "(pages)/edit-profile": { path: "/edit-profile" },
  "(pages)/lecture/[id]": { path: getLecturePath() },
  "(pages)/notifications": { as: "student", path: "/notifications" },
  "(pages)/notifications/settings": { path: "/notifications/settings" },
  "(pages)/payments": { as: "student", path: "/payments" },
  "(pages)/plans/[id]": createPlanEntry(""),
  "(pages)/plans/[id]/add": createPlanEntry("/add"),
  "(pages)/plans/[id]/exam": createPlanEntry("/exam"),
  "(pages)/plans/[id]/reorder": createPlanEntry("/reorder"),
  "(pages)/plans/from-course/[courseId]": {
    path: `/plans/from-course/${COURSE_ID}`,
  },
  "(pages)/questions": { path: `/questions?courseId=${COURSE_ID}` },
  "(pages)/questions/[id]": createQuestionEntry(""),
  "(pages)/questions/[id]/image": createQuestionEntry("/image"),
  "(pages)/questions/new": { path: `/questions/new?courseId=${COURSE_ID}` },
  "(pages)/therapists": { path: "/therapists" },
  "(pages)/therapists/[id]": { path: `/therapists/${THERAPIST_ID}` },
  "(pages)/transcripts/[courseId]": { path: `/transcripts/${COURSE_ID}` },
  "(tabs)": { path: "/" },
  "(tabs)/browse": { path: "/browse" },
  "(tabs)/focus": { path: "/focus" },
  "(tabs)/inbox": { as: "staff", path: "/inbox" },
  "(tabs)/learning": { path: "/learning" },
  "(tabs)/profile": { path: "/profile" },
  "(tabs)/schedule": { as: "therapist", path: "/schedule" },
  "+not-found": { path: "/unknown" },
};

const routes = globSync("**/*.tsx", { cwd: "app" })
  .filter((file) => !file.endsWith("_layout.tsx"))
  .map((file) => file.replace(/(\/index)?\.tsx$/, ""))
  .sort();

// Any console warning or error fails a test. Arabic, because most other tests run in English.
it.each(routes)("renders %s in Arabic without a warning", async (route) => {
  const entry = ROUTE_ENTRIES[route];
  if (!entry) throw new Error(`ROUTE_ENTRIES has no entry for ${route}`);
  const as = await createAccount({ language: "ar" });
  await watchLectures(as, { [LECTURE_ID]: 0.5 });
  const options = typeof entry === "function" ? await entry(as) : entry;

  const app = await launchApp({ as, language: "ar", ...options });

  await waitFor(() =>
    expect(screen.getByTestId("route")).toHaveProp("nativeID", route),
  );
  await waitFor(async () => {
    await app.requests.waitUntilIdle();
    expect(screen.queryByLabelText(app.t("loading"))).toBeNull();
  });
  expect(screen.queryByText(app.t("loadFailed"))).toBeNull();
  expect(screen.queryByText(app.t("account:crash.title"))).toBeNull();
});
