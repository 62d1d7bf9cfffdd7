import { server } from "@/test/support/jest/server";
import { launchServices } from "@/test/support/services/launch-services";
import { bookSession, getSecondsUntil } from "@/test/support/therapy";

it("does not cancel a booking whose displayed refund has expired", async () => {
  const { account, user } = await launchServices();
  const booking = await bookSession(user, { hoursAhead: 25 });

  await server.advanceClock(
    getSecondsUntil(booking.refundDeadline, account.clock) + 60,
  );

  await expect(account.bookings.cancel(booking)).rejects.toMatchObject({
    code: "refund_deadline_passed",
  });
});
