import { createStore, type StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
import type { Credentials } from "@/lib/api/types";
import { type Account, openAccount } from "@/services/account/account";
import type { DeviceContext } from "@/services/device-context";
import { selectPendingCount } from "@/store/outbox";
import { createPersistedStore } from "@/store/persisted-store";
import { selectLanguage } from "@/store/preferences";

import { createRevocationQueue } from "./revocation-queue";
import {
  readCredentials,
  removeCredentials,
  writeCredentials,
} from "./stored-credentials";
import { createTokenSource } from "./token-source";

export interface SessionState {
  status: "restoring" | "signedOut" | "signedIn";
  account: Account | null;
  /** The server ended the last session; its data waits for the same account. */
  hasExpired: boolean;
}

export type SignOutResult = "signedOut" | "pendingChanges";

export interface Session {
  store: StoreApi<SessionState>;
  /** Resolves when the stored session, if there is one, is open. */
  restored: Promise<void>;
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  /** Starts a session with the result of any sign-in method. */
  signIn(credentials: Credentials): Promise<void>;
  /** Sends queued changes first, and stays signed in if some remain unsent. */
  signOut(options?: { discardPendingChanges: boolean }): Promise<SignOutResult>;
  /** Signs out without calling the server, which has already revoked the device. */
  wipeAccount(account: Account): Promise<void>;
  stop(): void;
}

export function createSession(context: DeviceContext): Session {
  const { adapters, api, preferences } = context;
  const { deviceInfo, errorReporter, secureStorage, storage } = adapters;
  const store = createStore<SessionState>(() => ({
    status: "restoring",
    account: null,
    hasExpired: false,
  }));
  // The credentials outlive a wipe, so that the next launch can finish an interrupted one.
  const wipeStore = createPersistedStore(storage.device, {
    name: "accountWipe",
    version: 1,
    initialState: { isInProgress: false },
  });
  const revocations = createRevocationQueue(context);
  let lastCleanup: Promise<void> = Promise.resolve();
  let isStopped = false;

  async function loadAccount(credentials: Credentials): Promise<Account> {
    // A response can arrive after sign-out, when the credentials are someone else's.
    const isCurrent = (): boolean => store.getState().account === account;
    const tokens = createTokenSource({
      api,
      initialTokens: credentials,
      async saveTokens(rotated) {
        if (!isCurrent()) return;
        const user = account.profile.getUser();
        await writeCredentials(secureStorage, { ...rotated, user });
      },
      onExpired() {
        if (!isCurrent()) return;
        void endSession(account, {
          hasExpired: !account.privacy.isDeletionRequestSent(),
        });
      },
    });
    const account = await openAccount(context, credentials.user, tokens);
    return account;
  }

  function activateAccount(account: Account): void {
    // `stop` can be called while the account opens.
    if (isStopped) return account.stop();
    store.setState({ status: "signedIn", account, hasExpired: false });
    account.start();
  }

  async function removeAccountData(account: Account): Promise<void> {
    wipeStore.setState({ isInProgress: true });
    await account.wipe();
    await removeCredentials(secureStorage);
    wipeStore.setState({ isInProgress: false });
  }

  /** Keeps the account's data only if the session has expired. Never rejects. */
  function endSession(
    account: Account,
    { hasExpired }: Pick<SessionState, "hasExpired">,
  ): Promise<void> {
    account.stop();
    store.setState({ status: "signedOut", account: null, hasExpired });
    lastCleanup = (
      hasExpired ? removeCredentials(secureStorage) : removeAccountData(account)
    ).catch(errorReporter.report);
    return lastCleanup;
  }

  async function wipeAccount(account: Account): Promise<void> {
    await lastCleanup;
    const state = store.getState();
    // A refused request can have wiped it already, and another account can have signed in since.
    if (state.account !== account && !state.hasExpired) return;
    await endSession(account, { hasExpired: false });
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await readCredentials(secureStorage);
      if (credentials) {
        const account = await loadAccount(credentials);
        return wipeStore.getState().isInProgress
          ? endSession(account, { hasExpired: false })
          : activateAccount(account);
      }
    } catch (error) {
      errorReporter.report(error);
    }
    store.setState({ status: "signedOut", account: null });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await restored;
    await lastCleanup;
    store.getState().account?.stop();
    wipeStore.setState({ isInProgress: false });
    await writeCredentials(secureStorage, credentials);
    const account = await loadAccount(credentials);
    // Data kept from a forced sign-out holds an older copy of the user.
    account.profile.store.setState({ user: credentials.user });
    activateAccount(account);
  }

  async function signOut(options?: {
    discardPendingChanges: boolean;
  }): Promise<SignOutResult> {
    const { account } = store.getState();
    if (!account) return "signedOut";

    if (!options?.discardPendingChanges) {
      await account.outbox.flush();
      if (selectPendingCount(account.outbox.store.getState()) > 0) {
        return "pendingChanges";
      }
    }
    await revocations.add(account.tokens.getAccessToken());
    await Promise.all([wipeAccount(account), revocations.flush()]);
    return "signedOut";
  }

  const restored = restoreSession();
  void revocations.flush();

  return {
    store,
    restored,
    signIn,
    signOut,
    async requestCode(email) {
      const locale = selectLanguage(preferences.getState(), deviceInfo);
      await api.POST("/auth/code", { body: { email, locale } });
    },
    async signInWithCode(email, code) {
      const locale = selectLanguage(preferences.getState(), deviceInfo);
      const body = { email, code, locale, deviceName: deviceInfo.getName() };
      await signIn(await readData(api.POST("/auth/verify", { body })));
    },
    wipeAccount,
    stop() {
      isStopped = true;
      revocations.stop();
      store.getState().account?.stop();
    },
  };
}
