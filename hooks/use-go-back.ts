import { useRouter } from "expo-router";

export function useGoBack(): () => void {
  const router = useRouter();
  // A page that a deep link opened has no history.
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
