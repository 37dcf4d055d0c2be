import {
  createQueryClient,
  createRealtimeClient,
  RealtimeContext,
} from "@rostrum/api";
import { closeDialog } from "@rostrum/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../hooks/useServices";
import { expireCredentials } from "../stores/authStore";

/** Owns the query cache and the socket of one sign-in. Give it a `key` that changes with `credentials.authToken`. */
export default function AccountProviders({ credentials, children }) {
  const { serverUrl, secureStorage } = useServices();
  const authToken = credentials?.authToken;
  const [queryClient] = useState(() =>
    createQueryClient(credentials?.account.id),
  );
  const [realtimeClient] = useState(() =>
    createRealtimeClient({
      serverUrl,
      authToken,
      onInvalidToken: () => expireCredentials(secureStorage),
    }),
  );

  useEffect(() => {
    if (authToken) realtimeClient.connect();
    return () => {
      realtimeClient.disconnect();
      queryClient.clear();
      closeDialog(false);
    };
  }, [authToken, queryClient, realtimeClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <RealtimeContext value={realtimeClient}>{children}</RealtimeContext>
    </QueryClientProvider>
  );
}
