import { queryClient } from "../../session/queryClient";
import { sessionQuery } from "../../session/SessionContext";
import { libraryRowsQuery } from "../library/useLibraryRows";

/** Opens the library and reads its first page while React starts. The screens show any failure. */
export function openEarly(): void {
  queryClient.fetchQuery(sessionQuery).then(
    (session) => queryClient.prefetchInfiniteQuery(libraryRowsQuery(session)),
    () => {},
  );
}
