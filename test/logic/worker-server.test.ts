import { createAccount, createEmail, server } from "@/test/support/jest/server";

it("keeps an account's API client signed in past the token's expiry", async () => {
  const account = await createAccount();

  await server.advanceClock(3600);

  const { data } = await account.api.GET("/me");
  expect(data?.id).toBe(account.user.id);
});

it("reads the code that signs an address in", async () => {
  const { api } = await createAccount();
  const email = createEmail();
  await api.POST("/auth/code", { body: { email, locale: "ar" } });

  const code = await server.readSignInCode(email);

  const { response } = await api.POST("/auth/verify", {
    body: { email, code },
  });
  expect(response.status).toBe(200);
});
