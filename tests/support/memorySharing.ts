import type { Sharing } from "../../src/platform/types";

export interface MemorySharing extends Sharing {
  shared: { fileName: string; mimeType: string; bytes: Uint8Array }[];
  /** The file that the user picks next, or null to pick nothing. */
  toPick: Uint8Array | null;
}

export function createMemorySharing(): MemorySharing {
  const sharing: MemorySharing = {
    shared: [],
    toPick: null,
    async create(fileName, mimeType) {
      const chunks: Uint8Array[] = [];
      return {
        append: async (chunk) => void chunks.push(Uint8Array.from(chunk)),
        async share() {
          sharing.shared.push({ fileName, mimeType, bytes: new Uint8Array(Buffer.concat(chunks)) });
          return true;
        },
        discard: async () => {},
      };
    },
    async pick() {
      const bytes = sharing.toPick;
      if (!bytes) return null;
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
  };
  return sharing;
}
