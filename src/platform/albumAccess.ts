import type { AlbumAccess } from "./types";

export const isGranted = (access: AlbumAccess | undefined): boolean =>
  access === "full" || access === "limited";
