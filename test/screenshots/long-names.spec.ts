import { rewriteResponses } from "@/test/support/browser/rewrite-responses";
import { expect, test } from "@/test/support/browser/screenshot-fixtures";
import { watchLectures } from "@/test/support/courses";
import { createPlan } from "@/test/support/plans";
import { waitUntilPlaying } from "@/test/support/player/browser";
import {
  COURSE_ID,
  getLecturePath,
  LECTURE_ID,
} from "@/test/support/player/demo-lecture";
import { askQuestion } from "@/test/support/questions";
import { THERAPIST_ID } from "@/test/support/therapy";

const LONG_NAMES = {
  en: "Abdulrahman-Muhammad bin Abdulaziz Al-Muwallad Al-Hashimi Al-Qurashi Al-Madani",
  ar: "عبد الرحمن محمد بن عبد العزيز بن عبد الله المولد الهاشمي القرشي المدني الحجازي",
};
const LONG_SUFFIXES = {
  En: ": advanced principles, laboratory methods and clinical applications",
  Ar: ": المبادئ المتقدمة والأساليب المخبرية والتطبيقات السريرية المعاصرة",
};

function lengthenName(key: string, value: unknown): unknown {
  const suffix = /^(?:title|name|lecturerName)(En|Ar)$/.exec(key)?.[1];
  return suffix ? value + LONG_SUFFIXES[suffix as "En" | "Ar"] : value;
}

test("long names", async ({ app, page, language, createAccount, capture }) => {
  await app.launch({ as: "signedOut" });
  await rewriteResponses(
    page,
    /\/(catalogue|courses|enrolments|therapists)\b/,
    lengthenName,
  );
  const name = LONG_NAMES[language];
  const account = await createAccount({ displayName: name });
  await watchLectures(account, { [LECTURE_ID]: 0.5, "physiology-01": 0.2 });
  const plan = await createPlan(account, { name, lectureIds: [LECTURE_ID] });
  const question = await askQuestion(
    await createAccount({ displayName: name }),
  );
  const paths = {
    home: "/",
    browse: "/browse",
    course: `/course/${COURSE_ID}`,
    player: getLecturePath(),
    learning: "/learning",
    plan: `/plans/${plan.id}`,
    thread: `/questions/${question.id}`,
    therapists: "/therapists",
    therapist: `/therapists/${THERAPIST_ID}`,
    profile: "/profile",
  };
  await page.evaluate(
    (session) => window.appServices.session.signIn(session),
    await account.createSession(),
  );

  for (const [screenName, path] of Object.entries(paths)) {
    await app.relaunch(path);
    await expect(
      page.getByText(/laboratory|المخبرية|Hashimi|الهاشمي/).first(),
    ).toBeVisible();
    if (path === paths.player) await waitUntilPlaying(page);
    await capture(screenName);
  }
});
