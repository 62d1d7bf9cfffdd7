import type { TokenSource } from "@/lib/api/authorization";
import { type ApiClient, readData } from "@/lib/api/client";
import { isSessionRefusal } from "@/lib/api/errors";
import type { Tokens } from "@/lib/api/types";

interface TokenSourceOptions {
  /** A client that sends no token. */
  api: ApiClient;
  initialTokens: Tokens;
  saveTokens(tokens: Tokens): Promise<void>;
  onExpired(): void;
}

export function createTokenSource({
  api,
  initialTokens,
  saveTokens,
  onExpired,
}: TokenSourceOptions): TokenSource {
  let tokens = initialTokens;
  let pendingRefresh: Promise<string> | null = null;

  async function rotateTokens(): Promise<string> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const rotated = await readData(api.POST("/auth/refresh", { body }));
      // Saved before use: after a restart, a superseded token would revoke the device.
      await saveTokens(rotated);
      tokens = rotated;
      return rotated.accessToken;
    } catch (error) {
      if (isSessionRefusal(error)) onExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: () => tokens.accessToken,
    async refreshAccessToken(rejectedToken) {
      // A 401 can arrive after the refresh that another request started has ended.
      if (rejectedToken !== tokens.accessToken) return tokens.accessToken;
      pendingRefresh ??= rotateTokens();
      return pendingRefresh;
    },
    expire: onExpired,
  };
}
