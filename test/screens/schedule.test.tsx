import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { pressButton, pressControl } from "@/test/support/controls";
import { dropNextResponse } from "@/test/support/drop-response";
import {
  createAccount,
  launchApp,
  server,
  type TestApp,
} from "@/test/support/screens";
import {
  bookSession,
  findSlot,
  getBooking,
  getSecondsUntil,
  listPaymentStatuses,
  listSlots,
} from "@/test/support/therapy";

async function openSection(name: string) {
  const app = await launchApp({ as: "therapist", path: "/schedule" });
  await pressControl("tab", name);
  return app;
}

function getSchedule(app: TestApp) {
  return readData(app.account.api.GET("/schedule"));
}

async function launchWithBooking() {
  await server.reset();
  const student = await createAccount();
  const booking = await bookSession(student, { hoursAhead: 1 });
  const app = await launchApp({ as: "therapist", path: "/schedule" });
  return { app, booking, student };
}

describe("availability", () => {
  it("adds a weekly slot on each chosen day", async () => {
    const app = await openSection("Slots");
    await pressButton("Add a weekly slot");
    await pressControl("checkbox", "Sun");
    await pressControl("checkbox", "Tue");
    await pressControl("radio", "PM");
    await pressControl("radio", "7");
    await pressControl("radio", "7:30");
    await pressButton("Add slot");

    await screen.findByRole("button", { name: "Remove Sunday at 7:30 PM" });
    const { rules } = await getSchedule(app);
    const addedRules = rules.filter(({ localTime }) => localTime === "19:30");
    expect(addedRules.map(({ weekday }) => weekday).sort()).toEqual([2, 7]);
  });

  it("lists a weekly slot whose response was lost", async () => {
    await openSection("Slots");
    await pressButton("Add a weekly slot");
    await pressControl("checkbox", "Thu");
    await pressControl("radio", "5");
    dropNextResponse("POST /schedule/rules");

    await pressButton("Add slot");
    await screen.findByText(/We couldn’t reach Mudarraj/);
    await pressButton("Close");

    expect(
      await screen.findByRole("button", { name: "Remove Thursday at 5:00 AM" }),
    ).toBeOnTheScreen();
  });

  it("says that a slot overlaps another", async () => {
    await openSection("Slots");
    await pressButton("Add a weekly slot");
    await pressControl("checkbox", "Mon");
    await pressButton("Add slot");
    expect(await screen.findByText(/This overlaps a slot/)).toBeOnTheScreen();
  });

  it("removes a weekly slot after confirmation", async () => {
    await openSection("Slots");
    const name = "Remove Friday at 5:00 PM";
    await pressButton(name);
    await pressButton("Remove");
    await waitFor(() =>
      expect(screen.queryByRole("button", { name })).toBeNull(),
    );
  });

  it("closes the slots of a day off", async () => {
    const student = await createAccount();
    const slot = await findSlot(student);
    const app = await openSection("Days off");
    const name = app.format.weekdayDate(slot.startAt);
    await screen.findByText("Choose your days off");
    if (!screen.queryByRole("checkbox", { name }))
      await pressButton("Next month");

    await pressControl("checkbox", name);

    await screen.findByRole("checkbox", { name, checked: true });
    expect((await listSlots(student)).slots).not.toContainEqual(slot);
  });
});

describe("profile", () => {
  it("shows the fee in Arabic with the Arabic decimal separator", async () => {
    await launchApp({ as: "therapist", path: "/schedule", language: "ar" });

    await pressControl("tab", "ملفي");

    expect(
      await screen.findByDisplayValue(/^[٠-٩]+٫[٠-٩]{3}$/),
    ).toBeOnTheScreen();
  });

  it("saves a fee typed in Arabic-Indic digits", async () => {
    const app = await openSection("About");
    await fireEvent.changeText(
      await screen.findByDisplayValue(/^\d+\.\d{3}$/),
      "٢٢٫٥",
    );
    await pressButton("Save");
    await screen.findByText("Your details are saved.");
    expect((await getSchedule(app)).profile?.feeMinor).toBe(22_500);
  });

  it("keeps a draft through a failed save and a visit to another section", async () => {
    const app = await openSection("About");
    app.requests.abort("PUT /schedule/profile");
    await fireEvent.changeText(
      await screen.findByDisplayValue(/clinical psychologist/),
      "A new bio",
    );
    await pressButton("Save");
    await screen.findByText(/We couldn’t reach Mudarraj/);
    await pressControl("tab", "Slots");
    await pressControl("tab", "About");
    expect(await screen.findByDisplayValue("A new bio")).toBeOnTheScreen();
  });
});

describe("bookings", () => {
  it("confirms a booking only with an HTTPS link", async () => {
    const { booking, student } = await launchWithBooking();
    await pressButton("Confirm");
    const field = await screen.findByLabelText("Join link");
    await fireEvent.changeText(field, "http://clinic.mudarraj.example/rana");
    await pressButton("Confirm booking");
    await screen.findByText(/Enter a secure link/);

    await fireEvent.changeText(field, "https://clinic.mudarraj.example/rana");
    await pressButton("Confirm booking");

    await screen.findByText("Confirmed");
    expect((await getBooking(student, booking.id)).meetingUrl).toBe(
      "https://clinic.mudarraj.example/rana",
    );
  });

  it("refunds the student when the therapist cancels at short notice", async () => {
    const { student } = await launchWithBooking();
    await pressButton("Cancel booking");
    await screen.findByText(/The student gets JOD\s20\.000 back/);
    await pressButton("Yes, cancel booking");
    await screen.findByText("No upcoming sessions");
    expect(await listPaymentStatuses(student)).toEqual(["refunded"]);
  });

  it("marks a no-show once the session is 15 minutes old", async () => {
    const { app, booking } = await launchWithBooking();
    await screen.findByRole("button", { name: "Confirm" });
    await app.advanceClock(
      getSecondsUntil(booking.startAt, app.services.clock) + 16 * 60,
    );
    await pressButton("Mark no-show");
    await pressButton("Yes, mark no-show");
    await pressControl("radio", "Past");
    expect(await screen.findByText("No-show")).toBeOnTheScreen();
  });
});
