import type { Block, Page } from "../../src/engine/types";
import { thumbnailGeometry } from "../../src/platform/thumbnailSize";

const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const SCRIPT_OFFSET = 41;

function chunk(type: string, data: Buffer): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(data.length);
  return Buffer.concat([length, Buffer.from(type), data, Buffer.alloc(4)]);
}

/**
 * A file with a PNG's header that holds a page's blocks in place of pixels, so that it reads the
 * same on any test device. Files with different `salt` have different checksums.
 */
export function scriptedImage({ width, height, blocks }: Page, salt = ""): Uint8Array {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const script = Buffer.from(JSON.stringify({ blocks, salt }));
  return new Uint8Array(
    Buffer.concat([
      PNG_SIGNATURE,
      chunk("IHDR", header),
      chunk("IDAT", script),
      chunk("IEND", Buffer.alloc(0)),
    ]),
  );
}

/** Throws for any file but a whole scripted image. */
export function blocksOf(image: Uint8Array): Block[] {
  const bytes = Buffer.from(image.buffer, image.byteOffset, image.length);
  const length = bytes.readUInt32BE(SCRIPT_OFFSET - 8);
  const script = bytes.toString("utf8", SCRIPT_OFFSET, SCRIPT_OFFSET + length);
  return (JSON.parse(script) as { blocks: Block[] }).blocks;
}

/** The header of the JPEG that a thumbnailer would make. Throws if the image is cut short. */
export function scriptedThumbnail(image: Uint8Array): Uint8Array {
  const bytes = Buffer.from(image.buffer, image.byteOffset, image.length);
  if (bytes.toString("latin1", bytes.length - 8, bytes.length - 4) !== "IEND") {
    throw new Error("The image does not decode.");
  }
  const size = thumbnailGeometry({ width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) });
  const jpeg = Buffer.from("ffd8ffc0000b080000000001011100ffd9", "hex");
  jpeg.writeUInt16BE(size.height, 7);
  jpeg.writeUInt16BE(size.width, 9);
  return new Uint8Array(jpeg);
}
