import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { User, UserChanges } from "@/lib/api/types";

import { useAccount } from "./use-account";

export function useMe(): User {
  return useStore(useAccount().profile.store, (state) => state.user);
}

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  return useMutation({ mutationFn: useAccount().profile.update });
}
