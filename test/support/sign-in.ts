import { fireEvent, screen } from "@testing-library/react-native";

import { enterText, pressButton } from "./controls";
import { server } from "./screens";

export async function signInWithCode(email: string) {
  await enterText("E-mail", email);
  await pressButton("Send code");
  const codeField = await screen.findByLabelText("Sign-in code");
  await fireEvent.changeText(codeField, await server.readSignInCode(email));
}
