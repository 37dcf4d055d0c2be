import {
  deleteAccount,
  getAccount,
  getDeletionSummary,
  updateAccount,
} from "@rostrum/api/resources/account";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { clearCredentials, updateStoredAccount } from "../stores/authStore";
import { useServices } from "./useServices";
import { useSignedInAccount } from "./useSignedInAccount";

const ACCOUNT_KEY = ["account", "profile"];

/** Synchronizes the stored account with the server, where the other app can rename it too. */
export function useAccountSync() {
  const { secureStorage } = useServices();
  const { data: account } = useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: getAccount,
    enabled: Boolean(useSignedInAccount()),
    persister: undefined,
  });

  useEffect(() => {
    if (account) updateStoredAccount(secureStorage, account);
  }, [secureStorage, account]);
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    async onSuccess(account) {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
      queryClient.setQueryData(ACCOUNT_KEY, account);
    },
  });
}

export function useDeletionSummary() {
  return useQuery({
    queryKey: ["account", "deletion"],
    queryFn: getDeletionSummary,
    persister: undefined,
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  const { secureStorage } = useServices();
  const account = useSignedInAccount();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => clearCredentials(secureStorage, account.id),
  });
}
