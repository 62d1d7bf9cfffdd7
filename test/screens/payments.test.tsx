import { screen } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { pressButton } from "@/test/support/controls";
import { dropNextResponse } from "@/test/support/drop-response";
import { payWithCard, payWithVoucher } from "@/test/support/payments/screen";
import { TEST_CARDS } from "@/test/support/payments/test-card-method";
import { launchApp } from "@/test/support/screens";
import { listPaymentStatuses } from "@/test/support/therapy";

const COURSE_PATH = "/course/medical-biochemistry";
const LOCKED_LECTURE = { name: /^Lecture 1,.*Locked/ };

async function openPaymentSheet() {
  const app = await launchApp({ path: COURSE_PATH });
  await pressButton("Buy");
  return app;
}

it("acceptance 4: a test card unlocks a paid course and the payment shows as succeeded", async () => {
  const app = await launchApp({ path: COURSE_PATH });
  await screen.findByRole("button", LOCKED_LECTURE);

  await pressButton("Buy");
  await payWithCard(TEST_CARDS.succeeds);
  await screen.findByText("Payment successful");
  await pressButton("Done");

  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", LOCKED_LECTURE)).toBeNull();
  await app.navigate("/payments");
  expect(await screen.findByText("Succeeded")).toBeOnTheScreen();
});

it("shows 12500 minor units of JOD as 12.500", async () => {
  await openPaymentSheet();
  expect(
    await screen.findByRole("button", { name: /^Pay JOD\s12\.500$/ }),
  ).toBeOnTheScreen();
});

it("keeps the code and says why a voucher failed", async () => {
  await openPaymentSheet();
  await payWithVoucher("DEMO-2027-0000-0005");
  expect(await screen.findByText(/balance doesn’t cover/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Voucher code")).toHaveDisplayValue(
    "DEMO-2027-0000-0005",
  );
});

it("refuses an incomplete code without a request", async () => {
  const app = await openPaymentSheet();
  await payWithVoucher("DEMO-2027");
  await screen.findByText(/Enter all 16 letters and digits/);
  expect(app.requests.log).not.toContain("POST /payments");
});

it("makes one payment and one enrolment when the response is lost and the user taps again", async () => {
  const app = await openPaymentSheet();
  dropNextResponse("POST /payments");
  const restoreRequests = app.requests.abort("GET /payments/");
  await payWithCard(TEST_CARDS.succeeds);
  await screen.findByText("Payment not confirmed yet");
  await pressButton("Close");

  await pressButton("Payment status");
  expect(screen.queryByRole("button", { name: /^Pay / })).toBeNull();
  restoreRequests();
  await pressButton("Check again");
  await screen.findByText("Payment successful");

  expect(await listPaymentStatuses(app.account)).toEqual(["succeeded"]);
  expect(
    (await readData(app.account.api.GET("/enrolments"))).items,
  ).toHaveLength(1);
});

it("unlocks the course when a payment that was pending at a force-quit succeeds", async () => {
  const app = await openPaymentSheet();
  await payWithCard(TEST_CARDS.succeedsAfterOneMinute);
  await screen.findByText("Payment pending");

  await app.relaunch(COURSE_PATH);
  await screen.findByRole("button", { name: "Payment status" });
  await app.advanceClock(60);

  expect(
    await screen.findByRole("button", { name: "Continue" }),
  ).toBeOnTheScreen();
});

it("announces a decline that arrives after the sheet was closed", async () => {
  const app = await openPaymentSheet();
  await payWithCard(TEST_CARDS.declinedAfterOneMinute);
  await pressButton("Check later");
  await app.advanceClock(60);
  expect(
    await screen.findByText("Payment didn’t go through"),
  ).toBeOnTheScreen();
});

it("disables paying with a reason when the connection drops", async () => {
  const app = await openPaymentSheet();
  await app.goOffline();
  await screen.findByText(/Connect to the internet to pay/);
  expect(screen.getByRole("button", { name: /^Pay / })).toBeDisabled();
});
