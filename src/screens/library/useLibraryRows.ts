import { useInfiniteQuery } from "@tanstack/react-query";

import { type LibraryCursor, libraryPage, type LibraryRow } from "../../library/libraryPage";
import { useSession } from "../../session/SessionContext";

export function useLibraryRows(): { rows: LibraryRow[] | undefined; loadMore: () => void } {
  const session = useSession();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ["library"],
    queryFn: ({ pageParam }) => libraryPage(session, pageParam),
    initialPageParam: null as LibraryCursor | null,
    getNextPageParam: (page) => page.next,
  });

  async function loadMore(): Promise<void> {
    // Cancelling a refresh that is under way would leave the rows stale. So this joins it, and asks again.
    const joining = { cancelRefetch: false };
    const after = await fetchNextPage(joining);
    if (after.data?.pages.length === data?.pages.length) await fetchNextPage(joining);
  }

  return { rows: data?.pages.flatMap((page) => page.rows), loadMore: () => void loadMore() };
}
