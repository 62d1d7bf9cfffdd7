import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/test/support/controls";
import { createAccount, launchApp, type TestApp } from "@/test/support/screens";
import { signInWithCode } from "@/test/support/sign-in";
import { createSoftwareAuthenticator } from "@/test/support/software-authenticator";

const OFFER_TITLE = "Sign in faster next time";

async function signOut({ services }: TestApp) {
  await act(() => services.session.signOut());
}

function launchWithAuthenticator(options: Parameters<typeof launchApp>[0]) {
  return launchApp({
    ...options,
    prepare({ adapters }) {
      adapters.passkeys = createSoftwareAuthenticator();
    },
  });
}

async function launchWithPasskey() {
  const app = await launchWithAuthenticator({ path: "/account/security" });
  await pressButton("Add a passkey");
  await screen.findByText(/^Added /);
  return app;
}

describe("passkey", () => {
  it("is offered once after a code sign-in", async () => {
    const { email } = await createAccount();
    const app = await launchWithAuthenticator({ as: "signedOut" });
    await signInWithCode(email);
    await screen.findByText(OFFER_TITLE);

    await pressButton("Not now");
    await app.relaunch();

    await screen.findByRole("tab", { name: "Home" });
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  it("signs in without an address", async () => {
    const app = await launchWithPasskey();
    await signOut(app);

    await pressButton("Sign in with a passkey");

    expect(await screen.findByText(/Sara/)).toBeOnTheScreen();
  });

  it("is refused with an explanation after its removal", async () => {
    const app = await launchWithPasskey();
    await pressButton("Remove, Preview");
    await pressButton("Remove passkey");
    await waitFor(() =>
      expect(screen.queryByText(/^Added /)).not.toBeOnTheScreen(),
    );
    await signOut(app);

    await pressButton("Sign in with a passkey");

    expect(await screen.findByText(/passkey was removed/)).toBeOnTheScreen();
  });

  it("cannot be added on a device without an authenticator", async () => {
    await launchApp({ path: "/account/security" });

    expect(
      await screen.findByText("Passkeys aren’t available here"),
    ).toBeOnTheScreen();
  });
});

it("signs another device out", async () => {
  const account = await createAccount();
  const { refreshToken } = await account.createSession();
  await launchApp({ as: account, path: "/account/security" });

  await pressButton(/^Sign out, /);
  await pressButton("Sign out device");

  await waitFor(() =>
    expect(screen.queryByText(/^Active /)).not.toBeOnTheScreen(),
  );
  const body = { refreshToken };
  const { response } = await account.api.POST("/auth/refresh", { body });
  expect(response.status).toBe(401);
});
