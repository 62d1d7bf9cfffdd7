import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton, pressControl } from "@/test/support/controls";
import { payWithCard, payWithVoucher } from "@/test/support/payments/screen";
import { TEST_CARDS } from "@/test/support/payments/test-card-method";
import { createAccount, launchApp, type TestApp } from "@/test/support/screens";
import {
  bookSession,
  findSlot,
  FREE_THERAPIST_ID,
  getBooking,
  getSecondsUntil,
  holdSlot,
  listPaymentStatuses,
  listSlots,
  THERAPIST_ID,
} from "@/test/support/therapy";

const EMERGENCY_TEXT = /This service is not for crises/;

async function selectSlot(app: TestApp, therapistId?: string) {
  const slot = await findSlot(app.account, { therapistId });
  await pressControl("radio", app.format.weekdayDate(slot.startAt));
  await pressControl("radio", app.format.time(slot.startAt));
  return slot;
}

async function openCheckout(therapistId = THERAPIST_ID) {
  const app = await launchApp({ path: `/therapists/${therapistId}` });
  const slot = await selectSlot(app, therapistId);
  await pressButton("Continue");
  await screen.findByText("This time is held for you");
  return { app, slot };
}

async function launchWithBooking(path: string, hoursAhead = 48) {
  const account = await createAccount();
  const booking = await bookSession(account, { hoursAhead });
  return { booking, app: await launchApp({ as: account, path }) };
}

async function isSlotOpenToOthers(slotId: string) {
  const { slots } = await listSlots(await createAccount());
  return slots.some(({ id }) => id === slotId);
}

describe("finding a therapist", () => {
  it("filters by language", async () => {
    await launchApp();
    await pressButton(/Talk to a therapist/);
    await screen.findByText("Rana Khalil");
    await pressControl("checkbox", "French");
    await screen.findByText("Salma Yousef");
    expect(screen.queryByText("Rana Khalil")).toBeNull();
  });

  it("filters by specialty", async () => {
    await launchApp({ path: "/therapists" });
    await pressControl("checkbox", "Specialty");
    await pressControl("radio", "Exam anxiety");
    await screen.findByText("Rana Khalil");
    expect(screen.queryByText("Salma Yousef")).toBeNull();
  });

  it("calls the emergency number after an offline launch", async () => {
    const app = await launchApp();
    await app.services.session.store.getState().account?.sync();
    await app.goOffline();
    await app.relaunch("/therapists");
    await screen.findByText(EMERGENCY_TEXT);
    await pressControl("link", "Call 911");
    expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
  });

  it("disables booking with a reason while offline", async () => {
    const app = await launchApp({ path: `/therapists/${THERAPIST_ID}` });
    await selectSlot(app);
    await app.goOffline();
    await screen.findByText("Connect to the internet to book a session.");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("stays on Home when a slow hold completes after the student went back", async () => {
    const app = await launchApp();
    await app.navigate(`/therapists/${THERAPIST_ID}`);
    await selectSlot(app);
    const releaseRequest = app.requests.hold("POST /slots/");
    await pressButton("Continue");

    await pressButton("Back");
    releaseRequest();

    await screen.findByText(app.t("therapy:hold.finish"));
    expect(screen.queryByText("This time is held for you")).toBeNull();
  });

  it("removes a slot that another student took first", async () => {
    const app = await launchApp({ path: `/therapists/${THERAPIST_ID}` });
    const slot = await selectSlot(app);
    await holdSlot(await createAccount(), slot.id);
    await pressButton("Continue");
    await screen.findByText(/Someone has just taken this time/);
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });
});

describe("checkout", () => {
  it("acceptance 10: a slot is open again 10 minutes after its payment was abandoned", async () => {
    const { app, slot } = await openCheckout();
    await pressButton("Back");
    await screen.findByText("Held for you");
    expect(await isSlotOpenToOthers(slot.id)).toBe(false);

    await app.advanceClock(600);

    expect(
      await screen.findByRole("radio", { name: app.format.time(slot.startAt) }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Held for you")).toBeNull());
    expect(await isSlotOpenToOthers(slot.id)).toBe(true);
  });

  it("counts the hold down by the server's clock when the device's is an hour ahead", async () => {
    const app = await launchApp({
      path: `/therapists/${THERAPIST_ID}`,
      prepare: ({ adapters }) => adapters.clock.shiftWallClock(3_600_000),
    });
    await selectSlot(app);
    await pressButton("Continue");
    await screen.findByRole("timer");
    await app.advanceClock(245);
    await waitFor(() =>
      expect(screen.getByRole("timer")).toHaveTextContent(/^5:\d\d$/),
    );
  });

  it("books with a correct voucher after a wrong one ended the hold", async () => {
    const { app } = await openCheckout();
    await pressButton("Continue to payment");
    await payWithVoucher("AAAA-BBBB-CCCC-DDDD");
    await screen.findByText(/We don’t recognise this voucher code/);
    await payWithVoucher("DEMO-2027-0000-0500");
    await pressButton("Done");

    await screen.findByText("You’re booked");
    expect((await listPaymentStatuses(app.account)).sort()).toEqual([
      "failed",
      "succeeded",
    ]);
  });

  it("books a free session without a payment", async () => {
    const { app } = await openCheckout(FREE_THERAPIST_ID);
    await pressButton("Confirm booking");
    await screen.findByText("You’re booked");
    expect(await listPaymentStatuses(app.account)).toEqual([]);
  });

  it("releases the slot when the student chooses another time", async () => {
    const { slot } = await openCheckout();
    await pressButton("Choose another time");
    await screen.findByText("Choose a day");
    expect(await isSlotOpenToOthers(slot.id)).toBe(true);
  });

  it("refunds a payment that succeeds at minute 11 while another student holds the slot", async () => {
    const { app, slot } = await openCheckout();
    await pressButton("Continue to payment");
    await payWithCard(TEST_CARDS.succeedsAfterElevenMinutes);
    await screen.findByRole("button", { name: "Check later" });

    await app.advanceClock(605);
    const otherStudent = await createAccount();
    const otherHold = await holdSlot(otherStudent, slot.id);
    await app.advanceClock(60);

    await screen.findByText("Payment returned");
    expect(await listPaymentStatuses(app.account)).toEqual(["refunded"]);
    expect((await getBooking(otherStudent, otherHold.id)).status).toBe(
      "pending_payment",
    );
  });
});

describe("bookings", () => {
  it("acceptance 11: cancelling 48 hours ahead cancels the booking and refunds the payment", async () => {
    const { app } = await launchWithBooking("/profile");
    await pressButton("My Bookings, 1");
    await pressButton("Cancel booking");
    await screen.findByText("Full refund");
    await pressButton("Yes, cancel booking");
    await screen.findByText("No upcoming sessions");

    await pressControl("tab", "Past");
    expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
    await app.navigate("/payments");
    expect(await screen.findByText("Refunded")).toBeOnTheScreen();
    expect(await listPaymentStatuses(app.account)).toEqual(["refunded"]);
  });

  it("opens the join link of a session from Home", async () => {
    const { booking } = await launchWithBooking("/");
    await pressButton(/Support session/);
    await pressButton("Join session");
    expect(Linking.openURL).toHaveBeenCalledWith(booking.meetingUrl);
  });

  it("drops a booking from the list when its therapist cancels it", async () => {
    const { booking } = await launchWithBooking("/bookings");
    await screen.findByText("Confirmed");
    const therapist = await createAccount({ demo: "therapist" });
    await therapist.api.POST("/bookings/{id}/cancel", {
      params: { path: { id: booking.id } },
      body: { expectsRefund: true },
    });
    expect(await screen.findByText("No upcoming sessions")).toBeOnTheScreen();
  });

  it("leads from a cancelled booking to its therapist's slots", async () => {
    await launchWithBooking("/");
    await pressButton(/Support session/);
    await pressButton("Cancel booking");
    await pressButton("Yes, cancel booking");

    await pressButton("Book another session");

    expect(await screen.findByText("Choose a day")).toBeOnTheScreen();
  });

  it("does not show another student's booking", async () => {
    const booking = await bookSession(await createAccount());
    await launchApp({ path: `/bookings/${booking.id}` });
    expect(
      await screen.findByText("This booking isn’t available"),
    ).toBeOnTheScreen();
  });

  it("asks again when the refund deadline passes while the sheet is open", async () => {
    const { app, booking } = await launchWithBooking("/bookings", 25);
    await pressButton("Cancel booking");
    await screen.findByText("Full refund");
    await app.advanceClock(
      getSecondsUntil(booking.refundDeadline, app.services.clock) + 60,
    );
    await pressButton("Yes, cancel booking");

    await screen.findByText(/The refund deadline has just passed/);
    expect(screen.getByText("No refund")).toBeOnTheScreen();
    expect((await getBooking(app.account, booking.id)).status).toBe(
      "confirmed",
    );
  });
});
