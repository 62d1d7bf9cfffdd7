import { createApiClient } from "@/lib/api/client";
import { createTokenSource } from "@/services/session/token-source";

it("does not end the session when a proxy answers the refresh with 401", async () => {
  const onExpired = jest.fn();
  const tokens = createTokenSource({
    api: createApiClient(
      "http://127.0.0.1",
      async () =>
        new Response("<html>Sign in to Wi-Fi</html>", { status: 401 }),
    ),
    initialTokens: { accessToken: "access", refreshToken: "refresh" },
    saveTokens: jest.fn(),
    onExpired,
  });

  await expect(tokens.refreshAccessToken("access")).rejects.toThrow();

  expect(onExpired).not.toHaveBeenCalled();
});
