import sharp from "sharp";

/** The same picture, stored on its side with the orientation tag that turns it back. */
export async function storedSideways(upright) {
  const sideways = await sharp(upright).rotate(-90).toBuffer();
  return sharp(sideways).withMetadata({ orientation: 6 });
}

export async function stored(files, bytes) {
  await files.write("images/picture.png", new Uint8Array(bytes));
  return "images/picture.png";
}
