import { QueryClient } from "@tanstack/react-query";

import type { Files } from "../platform/types";

/** Answers come from the device, so they stay fresh until the next write, online or not. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
    mutations: { networkMode: "always" },
  },
});

const FILE = "file";

export const fileKey = (path: string | undefined): unknown[] => [FILE, path];

/** Repeats every read but those of stored images, which no commit changes. */
export function refreshQueries(): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== FILE });
}

/** The same files, whose writes reach the screens that show them. */
export function refreshingOnWrite(files: Files): Files {
  return {
    ...files,
    async write(path, bytes) {
      await files.write(path, bytes);
      void queryClient.resetQueries({ queryKey: fileKey(path) });
    },
  };
}
