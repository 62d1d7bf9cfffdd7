import { fireEvent, screen } from "@testing-library/react-native";

export async function pressControl(
  role: "button" | "radio" | "checkbox" | "tab" | "link",
  name: string | RegExp,
) {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

/** Pays in the open payment sheet. */
export async function payWithCard(cardNumber: string) {
  await pressControl("radio", "Test card");
  await fireEvent.changeText(
    await screen.findByLabelText("Card number"),
    cardNumber,
  );
  await pressControl("button", /^Pay /);
}

/** Pays in the open payment sheet. */
export async function payWithVoucher(code: string) {
  await fireEvent.changeText(
    await screen.findByLabelText("Voucher code"),
    code,
  );
  await pressControl("button", /^Pay /);
}
