import { useQuery } from "@tanstack/react-query";
import { createContext, type ReactNode, use } from "react";

import { openSession, type Session } from "./openSession";

const SessionContext = createContext<Session | null>(null);

/** Shows nothing until the library is open. A failure goes to the error boundary. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const { data: session } = useQuery({
    queryKey: ["session"],
    queryFn: openSession,
    staleTime: "static",
    gcTime: Infinity,
    structuralSharing: false,
  });
  return session ? <SessionContext value={session}>{children}</SessionContext> : null;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession needs a SessionProvider above it");
  return session;
}
