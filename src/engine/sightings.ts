import type { Item } from "./types";

/** Whether some one screenshot shows both items. */
export const shareScreenshot = (a: Item, b: Item): boolean =>
  a.sightings.some((ours) =>
    b.sightings.some((theirs) => ours.screenshotId === theirs.screenshotId),
  );
