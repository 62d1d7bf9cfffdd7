import { createContext, use } from "react";

import type { Account } from "@/services/account/account";

export const AccountContext = createContext<Account | null>(null);

/** For the screens that only a signed-in user reaches. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires a signed-in session");
  return account;
}
