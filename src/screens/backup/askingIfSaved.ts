import type { Sharing } from "../../platform/types";

/** Where the system cannot tell a saved file from a cancelled one, the user's word decides. */
export function askingIfSaved(sharing: Sharing, ask: () => Promise<boolean>): Sharing {
  if (!sharing.hidesSuccess) return sharing;
  return {
    ...sharing,
    async create(fileName, mimeType) {
      const file = await sharing.create(fileName, mimeType);
      return { ...file, share: async () => (await file.share()) || ask() };
    },
  };
}
