import { normalizeDigits } from "@/lib/format/digits";

import type { PaymentMethod } from "./payment-method";

const CODE_LENGTH = 16;

export const voucherMethod: PaymentMethod = {
  name: "voucher",
  inputMode: "text",
  getText: ({ t }) => ({
    title: t("payments:voucher.title"),
    fieldLabel: t("payments:voucher.fieldLabel"),
    placeholder: "XXXX-XXXX-XXXX-XXXX",
    hint: t("payments:voucher.hint"),
    invalidMessage: t("payments:voucher.invalid", { length: CODE_LENGTH }),
  }),
  // An incomplete code would cost one of the hour's five attempts, and end a hold.
  parseToken(input) {
    const code = normalizeDigits(input)
      .toUpperCase()
      .replace(/[^A-Z\d]/g, "");
    return code.length === CODE_LENGTH ? code : null;
  },
};
