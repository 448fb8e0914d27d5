import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { Session } from "./openSession";
import { useSession } from "./SessionContext";

/**
 * Reads from the device, and again after every write. Undefined until the first answer. A failure
 * goes to the route's error boundary. `key` names the read and holds all that it depends on.
 */
export function useRead<T extends {} | null>(
  key: readonly unknown[],
  read: (session: Session) => Promise<T>,
  { keepPrevious = false } = {},
): T | undefined {
  const session = useSession();
  return useQuery({
    queryKey: key,
    queryFn: () => read(session),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}
