import { useQuery } from "@tanstack/react-query";
import { useId } from "react";

import type { Session } from "./openSession";
import { useSession } from "./SessionContext";

/** Like `useRead`, but never answered from an earlier visit, and repeated only by `readAgain`. */
export function useSnapshot<T extends {} | null>(
  read: (session: Session) => Promise<T>,
): [snapshot: T | undefined, readAgain: () => Promise<unknown>] {
  const session = useSession();
  const { data, refetch } = useQuery({
    queryKey: ["snapshot", useId()],
    queryFn: () => read(session),
    staleTime: "static",
    gcTime: 0,
  });
  return [data, refetch];
}
