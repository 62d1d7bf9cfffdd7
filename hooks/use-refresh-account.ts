import { useAccount } from "./use-account";

/** For pull to refresh: refetches the mounted queries and syncs every feature. */
export function useRefreshAccount(): () => Promise<unknown> {
  const { queryClient, sync } = useAccount();
  return () =>
    Promise.all([queryClient.refetchQueries({ type: "active" }), sync()]);
}
