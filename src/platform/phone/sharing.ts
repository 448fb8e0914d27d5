import type { getDocumentAsync } from "expo-document-picker";
import type { File } from "expo-file-system";
import type Share from "react-native-share";

import type { IncomingFile, Sharing, System } from "../types";
import type { Device } from "./device";
import { appendBytes, type Disk, ensureFolder, entriesOf, removeIfPresent } from "./disk";

export interface SharingLibraries {
  share: Pick<typeof Share, "open">;
  getDocumentAsync: typeof getDocumentAsync;
}

interface SharingParts extends SharingLibraries {
  device: Device;
  disk: Disk;
  system: System;
}

/** Android's share sheet returns before the chosen app has read the file. */
const ANDROID_READING_TIME_MS = 24 * 60 * 60 * 1000;

export function openPhoneSharing({
  device,
  disk,
  system,
  share,
  getDocumentAsync,
}: SharingParts): Sharing {
  // In the cache, as react-native-share can offer no other private folder on Android.
  const outbox = new disk.Directory(disk.Paths.cache, "outbox");
  const keepForMs = device.os === "android" ? ANDROID_READING_TIME_MS : 0;
  for (const folder of entriesOf(outbox)) {
    const createdAt = Number.parseInt(folder.name, 10);
    if (system.now() - createdAt >= keepForMs) folder.delete();
  }

  return {
    // react-native-share never hears which app was chosen, and most apps give no result.
    hidesSuccess: device.os === "android",

    async create(fileName, mimeType) {
      const folder = ensureFolder(new disk.Directory(outbox, `${system.now()}-${system.uuid()}`));
      // The library's own joining leaves brackets unescaped, which its native side cannot parse.
      const file = new disk.File(folder.uri + encodeURIComponent(fileName.replace(/[/\\]/g, "-")));
      file.create();
      let mayBeInUse = false;
      const discard = async (): Promise<void> => {
        if (!mayBeInUse) removeIfPresent(folder);
      };
      return {
        append: async (chunk) => appendBytes(disk, file, chunk),
        async share() {
          try {
            const { success } = await share.open({
              url: file.uri,
              type: mimeType,
              failOnCancel: false,
            });
            mayBeInUse = device.os === "android";
            return success;
          } finally {
            await discard();
          }
        },
        discard,
      };
    },

    async pick() {
      // Any type: providers label zip files in many ways, and restoring checks the content.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
      if (!assets?.[0]) return null;
      const picked = new disk.File(assets[0].uri);
      const copy = disk.scratchFile();
      try {
        // iOS hands over a copy. Android hands over the user's own file, which may not be seekable.
        await (device.os === "ios" ? picked.move(copy) : picked.copy(copy));
        return openAndOwn(disk, copy);
      } catch (error) {
        removeIfPresent(copy);
        throw error;
      }
    },
  };
}

function openAndOwn(disk: Disk, file: File): IncomingFile {
  const { size } = file;
  const handle = file.open(disk.FileMode.ReadOnly);
  return {
    size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      if (!file.exists) return;
      handle.close();
      file.delete();
    },
  };
}
