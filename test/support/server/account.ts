import { randomUUID } from "node:crypto";
import createClient from "openapi-fetch";

import type { Language } from "@/constants/preferences";
import type { paths } from "@/lib/api/schema";
import type { Credentials } from "@/lib/api/types";

import { sendRequest } from "./send-request";
import type { WorkerServer } from "./worker-server";

export type DemoRole = "student" | "staff" | "therapist";
export type Account = Awaited<ReturnType<typeof openAccount>>;

export interface AccountOptions {
  /** Opens the demo account of this role, which the worker's tests share, instead of a new student. */
  demo?: DemoRole;
  email?: string;
  /** With null, the account has yet to set up its profile. */
  displayName?: string | null;
  /** The locale of a new account, and the script of its default display name. */
  language?: Language;
}

const DISPLAY_NAMES = { en: "Sara Haddad", ar: "سارة حداد" };

export function createEmail(): string {
  return `sara.${randomUUID().slice(0, 8)}@mudarraj.example`;
}

export async function openAccount(
  server: WorkerServer,
  {
    demo,
    email = demo ? `${demo}@mudarraj.example` : createEmail(),
    language = "en",
    displayName = demo ? null : DISPLAY_NAMES[language],
  }: AccountOptions = {},
) {
  const requestSession = (profile?: object) =>
    server.callDevRoute<Credentials>("/dev/sessions", { email, locale: language, ...profile });
  const firstSession = await requestSession(
    displayName === null ? undefined : { displayName },
  );
  const unusedSessions = [firstSession];
  let { accessToken } = firstSession;

  function sendWithToken(request: Request): Promise<Response> {
    request.headers.set("Authorization", `Bearer ${accessToken}`);
    return sendRequest(request);
  }

  // A test may advance the clock past the token's expiry, or sign its device out.
  async function sendWithValidToken(request: Request): Promise<Response> {
    const response = await sendWithToken(request.clone());
    if (response.status !== 401) return response;
    ({ accessToken } = await requestSession());
    return sendWithToken(request);
  }

  return {
    email,
    user: firstSession.user,
    /** Calls the API as this user, outside the app. */
    api: createClient<paths>({
      baseUrl: await server.getUrl(),
      fetch: sendWithValidToken,
    }),
    /** Returns tokens for one more device of this account. */
    createSession: async () => unusedSessions.pop() ?? requestSession(),
  };
}
