import * as fc from "fast-check";

import { formatAmountInput, parseAmount } from "@/lib/payments/amount";
import { voucherMethod } from "@/lib/payments/voucher-method";

describe("voucher codes", () => {
  it("ignores case, separators and the script of digits", () => {
    expect(voucherMethod.parseToken(" demo-٢٠٢٧ 0000–۰۵۰۰")).toBe(
      "DEMO202700000500",
    );
  });

  it.each(["", "DEMO-2027-0000-050", "DEMO-2027-0000-05000"])(
    "refuses %j",
    (input) => {
      expect(voucherMethod.parseToken(input)).toBeNull();
    },
  );
});

describe("amounts", () => {
  it.each([
    ["12.5", "JOD", 12_500],
    ["١٢٫٥٠٠", "JOD", 12_500],
    ["12,05", "SAR", 1_205],
    ["20.000", "SAR", 2_000],
    ["0", "JOD", 0],
  ])("reads %s %s as %i minor units", (text, currency, expected) => {
    expect(parseAmount(text, currency)).toBe(expected);
  });

  it.each(["", "-1", "1e3", "1.005", "1.2.3", "99999999"])(
    "refuses %j in SAR",
    (text) => {
      expect(parseAmount(text, "SAR")).toBeNull();
    },
  );

  it("reads back every amount that it formats", () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom("JOD", "SAR", "JPY"),
        (amountMinor, currency) => {
          expect(
            parseAmount(formatAmountInput(amountMinor, currency), currency),
          ).toBe(amountMinor);
        },
      ),
      { seed: 2027 },
    );
  });
});
