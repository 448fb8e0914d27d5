import { fileKey } from "./queryClient";
import { useRead } from "./useRead";

/** An address for a stored image: undefined while it is looked up, null if the file is missing. */
export function useFileUri(path: string | undefined): string | null | undefined {
  return useRead(fileKey(path), async ({ files }) => (path ? files.displayUri(path) : null));
}
