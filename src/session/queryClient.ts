import { QueryClient } from "@tanstack/react-query";

/** Answers come from the device, so they stay fresh until the next write, online or not. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
    mutations: { networkMode: "always" },
  },
});

export function refreshQueries(): void {
  void queryClient.invalidateQueries();
}
