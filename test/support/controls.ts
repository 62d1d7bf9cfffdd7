import { fireEvent, screen } from "@testing-library/react-native";

type ControlRole = "button" | "checkbox" | "link" | "radio" | "switch" | "tab";

/** Waits until the control exists and is enabled. */
export async function pressControl(role: ControlRole, name: string | RegExp) {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
