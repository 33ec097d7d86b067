import { QueryClient, useQuery } from "@tanstack/react-query";
import { sessions } from "../../services/device";
import { useSession } from "../session";

// The api client knows when it is offline, and a classroom's network often has no internet.
const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: "always", retry: false } } });

sessions.state.subscribe(({ device }, before) => device !== before.device && queryClient.clear());

/** For what only the server knows: `{ data, loading, error, offline, reload }`. Takes react-query's options. */
export function useRemoteQuery(queryKey, queryFn, options) {
  const spaceName = useSession((state) => state.device?.spaceName);
  const query = useQuery({ queryKey: [...queryKey, spaceName], queryFn, ...options }, queryClient);
  const error = query.error ?? undefined;
  return { data: query.data, loading: query.isLoading, error, offline: Boolean(error?.offline), reload: query.refetch };
}

/** Fetches again the remote queries whose keys start with `queryKey`. */
export const refreshRemote = (queryKey) => queryClient.invalidateQueries({ queryKey });
