import type { TextReader } from "../../../modules/on-device/types";
import { joinStrips, planStrips, type ReadStrip } from "../strips";
import type { Recognizer } from "../types";
import type { Device } from "./device";
import type { Disk } from "./disk";
import { storedFile } from "./files";
import type { Images } from "./images";
import { blocksFromMlKit, blocksFromVision } from "./nativeLines";

interface RecognizerParts {
  device: Device;
  disk: Disk;
  images: Images;
  reader: TextReader;
}

export function createPhoneRecognizer({
  device,
  disk,
  images,
  reader,
}: RecognizerParts): Recognizer {
  const toBlocks = device.os === "ios" ? blocksFromVision : blocksFromMlKit;
  return {
    // Both engines spread one image over the cores, and a second would only hold more pixels.
    concurrency: 1,
    async recognize(imagePath) {
      return images.withImage(storedFile(disk, imagePath).uri, async (whole) => {
        const { width } = whole;
        const strips: ReadStrip[] = [];
        for (const { top, height } of planStrips(whole)) {
          const lines = await images.withImage(
            whole,
            (strip) => reader.readText(strip),
            (context) => context.crop({ originX: 0, originY: top, width, height }),
          );
          strips.push({ top, height, blocks: toBlocks(lines, { width, height }) });
        }
        return joinStrips(strips);
      });
    },
    // `recognize` has already freed every image.
    release: async () => {},
  };
}
