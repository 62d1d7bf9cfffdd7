import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { readData } from "@/lib/api/client";
import { enterText, pressButton } from "@/test/support/controls";
import {
  createAccount,
  createEmail,
  launchApp,
  server,
  type TestApp,
} from "@/test/support/screens";

async function requestCode({ t }: TestApp, email: string) {
  await enterText(t("auth:signIn.emailLabel"), email);
  await pressButton(t("auth:signIn.submit"));
  return screen.findByLabelText(t("auth:verify.codeLabel"));
}

async function launchAtCodeScreen(language: "ar" | "en" = "en") {
  const app = await launchApp({ as: "signedOut", language });
  const email = createEmail();
  const codeField = await requestCode(app, email);
  return { app, email, codeField, code: await server.readSignInCode(email) };
}

it("acceptance 1: a new user chooses English, signs in by e-mail code and lands on the empty Home", async () => {
  const app = await launchApp({ as: "signedOut", language: null });
  const email = createEmail();

  await fireEvent.press(await screen.findByRole("radio", { name: "English" }));
  await pressButton("Continue");
  const codeField = await requestCode(app, email);
  await fireEvent.changeText(codeField, await server.readSignInCode(email));
  await enterText("Your name", "Layla Nasser");
  await pressButton("Continue");

  expect(
    await screen.findByRole("button", { name: "Browse courses" }),
  ).toBeOnTheScreen();
});

it("lays the next screen out right-to-left when Arabic is chosen on an English device", async () => {
  await launchApp({ as: "signedOut", language: null });

  await fireEvent.press(await screen.findByRole("radio", { name: "العربية" }));
  await pressButton("متابعة");

  let ancestor = (await screen.findByRole("button", { name: "إرسال الرمز" }))
    .parent;
  while (ancestor && !ancestor.props.dir) ancestor = ancestor.parent;
  expect(ancestor).toHaveStyle({ direction: "rtl" });
});

describe("the e-mail screen", () => {
  it("refuses a malformed address without calling the server", async () => {
    const app = await launchApp({ as: "signedOut" });

    await enterText("E-mail", "layla@");
    await pressButton("Send code");

    expect(
      await screen.findByText(app.t("auth:signIn.emailInvalid")),
    ).toBeOnTheScreen();
    expect(app.requests.log).not.toContain("POST /auth/code");
  });

  it("keeps the address after a network failure", async () => {
    const app = await launchApp({ as: "signedOut" });
    app.requests.abort("POST /auth/code");

    await enterText("E-mail", "layla@mudarraj.example");
    await pressButton("Send code");

    expect(
      await screen.findByText(app.t("errors.network_error")),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(
      "layla@mudarraj.example",
    );
  });

  it("returns to the code that was just sent when the same address is submitted again", async () => {
    const { app, email, code } = await launchAtCodeScreen();
    await pressButton("Back");

    await fireEvent.changeText(await requestCode(app, email), code);

    expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
  });
});

describe("the code screen", () => {
  it.each(["048213", "٠٤٨٢١٣"])(
    "shows %s as six digits from left to right in Arabic",
    async (text) => {
      const { app, codeField } = await launchAtCodeScreen("ar");
      app.requests.hold("POST /auth/verify");

      await fireEvent.changeText(codeField, text);

      const cells = screen.getAllByTestId("code-cell", {
        includeHiddenElements: true,
      });
      cells.forEach((cell, index) =>
        expect(cell).toHaveTextContent("048213"[index]),
      );
      expect(cells[0].parent?.parent).toHaveStyle({ direction: "ltr" });
    },
  );

  it("accepts a code typed in Arabic-Indic digits", async () => {
    const { app, codeField, code } = await launchAtCodeScreen("ar");

    await fireEvent.changeText(codeField, app.format.digits(code));

    expect(
      await screen.findByLabelText(app.t("profile:name.label")),
    ).toBeOnTheScreen();
  });

  it("explains a wrong code", async () => {
    const { app, codeField, code } = await launchAtCodeScreen();

    await fireEvent.changeText(
      codeField,
      code === "000000" ? "111111" : "000000",
    );

    expect(
      await screen.findByText(app.t("auth:errors.code_invalid")),
    ).toBeOnTheScreen();
  });

  it("explains an expired code", async () => {
    const { app, codeField, code } = await launchAtCodeScreen();
    await app.advanceClock(601);

    await fireEvent.changeText(codeField, code);

    expect(
      await screen.findByText(app.t("auth:errors.code_expired")),
    ).toBeOnTheScreen();
  });

  it("sends a new code only after the countdown", async () => {
    const { app, email } = await launchAtCodeScreen();
    expect(
      screen.getByRole("button", { name: /^Send a new code in/ }),
    ).toBeDisabled();

    await app.advanceClock(30);
    await pressButton("Send a new code");

    await screen.findByRole("button", { name: /^Send a new code in/ });
    expect(await server.readMail(email)).toHaveLength(2);
  });
});

describe("profile set-up", () => {
  it("requires a name", async () => {
    await launchApp({ as: await createAccount({ displayName: null }) });

    await enterText("Your name", "   ");
    await pressButton("Continue");

    expect(await screen.findByText("Enter your name.")).toBeOnTheScreen();
  });

  it("saves the name, university and major", async () => {
    const { account } = await launchApp({
      as: await createAccount({ displayName: null }),
    });
    const { universities, colleges, majors } = await readData(
      account.api.GET("/catalogue"),
    );
    const [major] = majors;
    const universityId = colleges.find(
      ({ id }) => id === major.collegeId,
    )!.universityId;
    const university = universities.find(({ id }) => id === universityId)!;

    await enterText("Your name", " Layla ");
    await pressButton(/^University/);
    await fireEvent.press(screen.getByText(university.nameEn));
    await pressButton(/^Major/);
    await fireEvent.press(screen.getAllByText(major.nameEn)[0]);
    await pressButton("Continue");

    await waitFor(async () =>
      expect(await readData(account.api.GET("/me"))).toMatchObject({
        displayName: "Layla",
        universityId,
        majorId: major.id,
      }),
    );
  });
});
