import { normalizeDigits } from "@/lib/format/digits";
import type { PaymentMethod } from "@/lib/payments/payment-method";

/** The dev server's fake gateway chooses the outcome by the number. */
export const TEST_CARDS = {
  succeeds: "4242 4242 4242 4242",
  declined: "4000 0000 0000 0002",
  succeedsAfterOneMinute: "4000 0000 0000 3220",
  declinedAfterOneMinute: "4000 0000 0000 9995",
  succeedsAfterElevenMinutes: "4000 0000 0000 0259",
  succeedsWithoutResponse: "4000 0000 0000 0119",
};

export const TEST_CARD_TEXT = {
  en: {
    title: "Test card",
    fieldLabel: "Card number",
    hint: "No money is charged. The example number succeeds.",
    invalidMessage: "Enter all 16 digits of the card.",
  },
  ar: {
    title: "بطاقة تجريبية",
    fieldLabel: "رقم البطاقة",
    hint: "لا يُخصم أي مبلغ. ينجح الدفع بالرقم الوارد في المثال.",
    invalidMessage: "يُرجى إدخال رقم البطاقة كاملًا.",
  },
};

export const testCardMethod: PaymentMethod = {
  name: "test_card",
  inputMode: "numeric",
  getText: ({ format }) => ({
    ...TEST_CARD_TEXT[format.language],
    placeholder: TEST_CARDS.succeeds,
  }),
  parseToken(input) {
    const cardNumber = normalizeDigits(input).replace(/\D/g, "");
    return cardNumber.length === 16 ? cardNumber : null;
  },
};
