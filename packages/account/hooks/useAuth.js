import {
  changePassword,
  requestResetCode,
  resetPassword,
  signIn,
  signUp,
  verifyResetCode,
} from "@rostrum/api/resources/auth";
import { useMutation } from "@tanstack/react-query";
import { saveCredentials } from "../stores/authStore";
import { useServices } from "./useServices";

/** Signs in with the credentials that `requestCredentials` resolves with. */
function useCredentialsMutation(requestCredentials) {
  const { secureStorage } = useServices();
  return useMutation({
    mutationFn: async (body) =>
      saveCredentials(secureStorage, await requestCredentials(body)),
  });
}

export function useSignIn() {
  return useCredentialsMutation(signIn);
}

export function useSignUp() {
  return useCredentialsMutation(signUp);
}

export function useResetPassword() {
  return useCredentialsMutation(resetPassword);
}

export function useRequestResetCode() {
  return useMutation({ mutationFn: requestResetCode });
}

export function useVerifyResetCode() {
  return useMutation({ mutationFn: verifyResetCode });
}

export function useChangePassword() {
  return useMutation({ mutationFn: changePassword });
}
