import { dropNextResponse } from "@/test/support/drop-response";
import { createAccount } from "@/test/support/jest/server";
import { createPlan, getLectureReferences } from "@/test/support/plans";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";

const NOTE = {
  id: "note",
  courseId: "physiology",
  lectureId: "physiology-01",
  positionSec: 200,
  text: "original",
};

/** Two offline devices of one account, which both have a note and a plan of two lectures. */
async function launchOfflineDevices() {
  const user = await createAccount();
  const { id: planId } = await createPlan(user, {
    lectureIds: ["physiology-01", "physiology-02"],
  });
  const phone = await launchServices(user);
  phone.account.notes.save(NOTE);
  await phone.account.sync();
  const tablet = await launchServices(user);
  phone.goOffline();
  tablet.goOffline();

  /** Syncs both devices, and returns the value that `select` has on both. */
  async function syncAndSelect(select: (device: TestDevice) => unknown) {
    // The tablet's request rules apply to both devices.
    tablet.requests.isOffline = false;
    for (const device of [phone, tablet, phone]) {
      device.goOnline();
      await device.account.sync();
    }
    expect(select(phone)).toEqual(select(tablet));
    return select(phone);
  }

  /** Sends the tablet's changes, and leaves it offline without the response. */
  async function sendWithLostResponse(methodAndPath: string) {
    dropNextResponse(methodAndPath, tablet.goOffline);
    tablet.goOnline();
    await tablet.account.sync();
  }

  return { phone, tablet, planId, syncAndSelect, sendWithLostResponse };
}

function selectTexts({ account }: TestDevice) {
  return account.notes
    .list()
    .map(({ text }) => text)
    .sort();
}

function selectPlans({ account }: TestDevice) {
  return account.plans.collection.list().map(({ name, items }) => ({
    name,
    lectureIds: items.map(({ lectureId }) => lectureId),
  }));
}

it("merges the edits of a plan", async () => {
  const { phone, tablet, planId, syncAndSelect } = await launchOfflineDevices();
  phone.account.plans.addLectures(
    planId,
    getLectureReferences("physiology-03"),
  );
  phone.account.plans.update(planId, { name: "Finals" });
  tablet.account.plans.removeLecture(planId, "physiology-01");
  await tablet.relaunch();
  tablet.account.plans.addLectures(
    planId,
    getLectureReferences("physiology-04"),
  );

  expect(await syncAndSelect(selectPlans)).toEqual([
    {
      name: "Finals",
      lectureIds: ["physiology-02", "physiology-03", "physiology-04"],
    },
  ]);
});

it("keeps an edited plan that the other device deleted", async () => {
  const { phone, tablet, planId, syncAndSelect } = await launchOfflineDevices();
  phone.account.plans.collection.remove(planId);
  tablet.account.plans.update(planId, { name: "Finals" });

  expect(await syncAndSelect(selectPlans)).toEqual([
    { name: "Finals", lectureIds: ["physiology-01", "physiology-02"] },
  ]);
});

it("keeps both texts of a note", async () => {
  const { phone, tablet, syncAndSelect } = await launchOfflineDevices();
  phone.account.notes.save({ ...NOTE, text: "phone" });
  tablet.account.notes.save({ ...NOTE, text: "tablet" });

  expect(await syncAndSelect(selectTexts)).toEqual(["phone", "tablet"]);
});

it("keeps a text that arrived while the editor was open", async () => {
  const { phone, tablet, syncAndSelect } = await launchOfflineDevices();
  const openedNote = tablet.account.notes.get(NOTE.id);
  phone.account.notes.save({ ...NOTE, text: "phone" });
  await syncAndSelect(selectTexts);

  tablet.account.notes.save({ ...NOTE, text: "tablet" }, openedNote);

  expect(await syncAndSelect(selectTexts)).toEqual(["phone", "tablet"]);
});

describe("after a lost response", () => {
  it("a further edit of the note does not conflict with the first", async () => {
    const { tablet, sendWithLostResponse, syncAndSelect } =
      await launchOfflineDevices();
    tablet.account.notes.save({ ...NOTE, text: "first" });
    await sendWithLostResponse("PUT /notes");

    tablet.account.notes.save({ ...NOTE, text: "second" });

    expect(await syncAndSelect(selectTexts)).toEqual(["second"]);
  });

  it("an added lecture can be removed again", async () => {
    const { tablet, planId, sendWithLostResponse, syncAndSelect } =
      await launchOfflineDevices();
    tablet.account.plans.addLectures(
      planId,
      getLectureReferences("physiology-03"),
    );
    await sendWithLostResponse("PUT /plans");

    tablet.account.plans.removeLecture(planId, "physiology-03");

    expect(await syncAndSelect(selectPlans)).toMatchObject([
      { lectureIds: ["physiology-01", "physiology-02"] },
    ]);
  });
});
