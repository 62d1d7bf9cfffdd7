import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/support/controls";
import { launchApp } from "@/test/support/screens";

describe("unknown link", () => {
  it("leads to Home", async () => {
    await launchApp({ path: "/no/such/page" });

    await pressButton("Go to Home");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  it("leads to sign-in when signed out", async () => {
    await launchApp({ as: "signedOut", path: "/no/such/page" });

    await pressButton("Go to Home");

    expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  });
});

describe("error boundary", () => {
  async function launchAndCrashScreen() {
    jest.spyOn(console, "error").mockImplementation();
    const app = await launchApp({ path: "/profile" });
    const report = jest.spyOn(app.adapters.errorReporter, "report");
    const { queryClient } = app.services.session.store.getState().account!;
    app.requests.abort("GET /me/devices");
    queryClient.setQueryData(["account", "devices"], "not a list");
    await pressButton("Passkeys and devices");
    await screen.findByText("Something went wrong");
    return report;
  }

  it("reports the error", async () => {
    expect(await launchAndCrashScreen()).toHaveBeenCalledWith(
      expect.any(TypeError),
    );
  });

  it("leaves the screen that failed", async () => {
    await launchAndCrashScreen();

    await pressButton("Retry");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});
