import { readData } from "@/lib/api/client";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/transport";
import { getItemKey, type PaymentItem } from "@/lib/payments/payment";
import { dropNextResponse } from "@/test/support/drop-response";
import { server } from "@/test/support/jest/server";
import { TEST_CARDS } from "@/test/support/payments/test-card-method";
import {
  launchServices,
  type TestDevice,
} from "@/test/support/services/launch-services";
import { listPaymentStatuses } from "@/test/support/therapy";

const COURSE: PaymentItem = { kind: "course", id: "medical-biochemistry" };

function buyCourse(
  device: TestDevice,
  cardNumber = TEST_CARDS.succeeds,
  expectedAmountMinor = 12_500,
) {
  return device.account.payments.pay(COURSE, {
    courseId: COURSE.id,
    method: "test_card",
    token: cardNumber.replaceAll(" ", ""),
    expectedAmountMinor,
  });
}

function getState(device: TestDevice) {
  return device.account.payments.store.getState()[getItemKey(COURSE)];
}

function countCharges(device: TestDevice) {
  return device.requests.log.filter((request) => request === "POST /payments")
    .length;
}

/** Returns the idempotency key of a payment request that never reached the server. */
async function buyWithAbortedRequest(device: TestDevice) {
  const restoreRequests = device.requests.abort("POST /payments");
  await buyCourse(device);
  restoreRequests();
  const statusRequest = device.requests.log.find((request) =>
    request.includes("/by-key/"),
  );
  return statusRequest?.split("/").at(-1) ?? "";
}

async function buyWithUnknownOutcome(device: TestDevice) {
  dropNextResponse("POST /payments");
  const restoreRequests = device.requests.abort("GET /payments/");
  await buyCourse(device);
  restoreRequests();
}

it("finds the success of a payment whose response was lost", async () => {
  const device = await launchServices();
  dropNextResponse("POST /payments");
  await buyCourse(device);
  expect(getState(device)).toEqual({ status: "succeeded" });
});

it("finds the success of a payment whose gateway did not answer", async () => {
  const device = await launchServices();
  await buyCourse(device, TEST_CARDS.succeedsWithoutResponse);
  expect(getState(device)).toEqual({ status: "succeeded" });
});

it("sends no second charge while the outcome is unknown", async () => {
  const device = await launchServices();
  await buyWithUnknownOutcome(device);
  await buyCourse(device);
  expect(countCharges(device)).toBe(1);
});

it("sends no second charge while the first is pending", async () => {
  const device = await launchServices();
  await buyCourse(device, TEST_CARDS.succeedsAfterOneMinute);

  await buyCourse(device);

  expect(countCharges(device)).toBe(1);
});

it("sends one charge for two simultaneous taps", async () => {
  const device = await launchServices();
  await Promise.all([buyCourse(device), buyCourse(device)]);
  expect(countCharges(device)).toBe(1);
});

it("resolves an unknown outcome by its stored key after a force-quit", async () => {
  const device = await launchServices();
  await buyWithUnknownOutcome(device);
  await device.relaunch();
  await device.account.sync();
  expect(getState(device)).toEqual({ status: "succeeded" });
});

it("checks the status after a timeout, before it reports that nothing was charged", async () => {
  const device = await launchServices();
  device.requests.hold("POST /payments");
  const payment = buyCourse(device);
  await device.requests.waitUntilIdle();
  device.adapters.clock.advance(REQUEST_TIMEOUT_MS);
  await payment;
  expect(getState(device)).toEqual({
    status: "failed",
    code: "payment_not_found",
  });
});

it("sends the same key again when the server never saw the request", async () => {
  const device = await launchServices();
  const key = await buyWithAbortedRequest(device);

  await buyCourse(device);

  const payment = await readData(
    device.user.api.GET("/payments/by-key/{key}", {
      params: { path: { key } },
    }),
  );
  expect(payment.status).toBe("succeeded");
});

it("reports the success of a late request when the retry uses another method", async () => {
  const device = await launchServices();
  const idempotencyKey = await buyWithAbortedRequest(device);
  const token = TEST_CARDS.succeeds.replaceAll(" ", "");
  await device.user.api.POST("/payments", {
    body: { idempotencyKey, courseId: COURSE.id, method: "test_card", token },
  });

  await device.account.payments.pay(COURSE, {
    courseId: COURSE.id,
    method: "voucher",
    token: "DEMO202700000500",
  });

  expect(getState(device)).toEqual({ status: "succeeded" });
});

it("makes a new payment after a decline", async () => {
  const device = await launchServices();
  await buyCourse(device, TEST_CARDS.declined);
  await buyCourse(device);
  expect((await listPaymentStatuses(device.user)).sort()).toEqual([
    "failed",
    "succeeded",
  ]);
});

it("charges nothing when the displayed price is outdated", async () => {
  const device = await launchServices();
  await buyCourse(device, TEST_CARDS.succeeds, 10_000);
  expect(getState(device)).toEqual({ status: "failed", code: "price_changed" });
});

it("reports the decline of a payment that was pending at a force-quit", async () => {
  const device = await launchServices();
  await buyCourse(device, TEST_CARDS.declinedAfterOneMinute);
  await device.relaunch();
  await device.requests.waitUntilIdle();
  await server.advanceClock(60);
  await device.account.sync();
  expect(getState(device)).toEqual({ status: "failed", code: "card_declined" });
});

it("stores no card number with an unresolved payment", async () => {
  const device = await launchServices();
  await buyWithUnknownOutcome(device);
  const stored = device.account.storage.getItem("paymentAttempts");
  expect(stored).toContain("idempotencyKey");
  expect(stored).not.toContain("42424242");
});
