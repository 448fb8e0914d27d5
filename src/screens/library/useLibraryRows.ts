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
  return { rows: data?.pages.flatMap((page) => page.rows), loadMore: () => void fetchNextPage() };
}
