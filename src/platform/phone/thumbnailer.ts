import { THUMBNAIL_QUALITY, thumbnailGeometry } from "../thumbnailSize";
import type { Thumbnailer } from "../types";
import type { Disk } from "./disk";
import { storedFile } from "./files";
import type { Images } from "./images";

export function createPhoneThumbnailer(disk: Disk, images: Images): Thumbnailer {
  return {
    async thumbnail(imagePath) {
      return images.withImage(storedFile(disk, imagePath).uri, (whole) => {
        const { cropHeight, width, height } = thumbnailGeometry(whole);
        const top = { originX: 0, originY: 0, width: whole.width, height: cropHeight };
        return images.withImage(
          whole,
          (small) => images.toJpeg(small, THUMBNAIL_QUALITY),
          (context) => context.crop(top).resize({ width, height }),
        );
      });
    },
  };
}
