import type { Account } from "@/services/account/account";
import type { Session } from "@/services/session/session";

/** Requests the deletion, signs out and removes the account's data from the device. */
export async function deleteAccount(
  session: Session,
  account: Account,
): Promise<void> {
  await account.privacy.requestDeletion();
  await session.wipeAccount(account);
}
