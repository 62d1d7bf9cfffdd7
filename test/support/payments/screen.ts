import { enterText, pressButton, pressControl } from "@/test/support/controls";

/** Pays in the open payment sheet. */
export async function payWithCard(cardNumber: string) {
  await pressControl("radio", "Test card");
  await enterText("Card number", cardNumber);
  await pressButton(/^Pay /);
}

/** Pays in the open payment sheet. */
export async function payWithVoucher(code: string) {
  await enterText("Voucher code", code);
  await pressButton(/^Pay /);
}
