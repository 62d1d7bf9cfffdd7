import { useRouter } from "expo-router";

export function useClosePlayer(): () => void {
  const router = useRouter();
  // A player that a deep link opened has no history.
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
