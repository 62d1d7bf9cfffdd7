import { ApiError } from "@/lib/api/errors";
import type { Account } from "@/services/account/account";
import type { Session, SessionState } from "@/services/session/session";

/** No response arrived, or a proxy answered in place of the server. */
function isOutcomeUnknown(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 0 || error.status >= 500)
  );
}

function wipeOnRevocation(session: Session, account: Account): void {
  const unsubscribe = session.store.subscribe(handleSessionState);
  handleSessionState(session.store.getState());

  function handleSessionState(state: SessionState): void {
    if (state.account === account) return;
    unsubscribe();
    if (state.hasExpired) {
      session.wipeAccount(account).catch(account.adapters.errorReporter.report);
    }
  }
}

/** Requests the deletion, signs out and removes the account's data from the device. */
export async function deleteAccount(
  session: Session,
  account: Account,
): Promise<void> {
  try {
    await account.privacy.requestDeletion();
  } catch (error) {
    // If only the response was lost, a forced sign-out follows, and that alone keeps the data.
    if (isOutcomeUnknown(error)) wipeOnRevocation(session, account);
    throw error;
  }
  await session.wipeAccount(account);
}
