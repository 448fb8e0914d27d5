// expo-image-manipulator over sharp: it turns images upright, and saves into the cache.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { fileURLToPath } from "node:url";

import sharp from "sharp";

export function fakeManipulator({ Directory, File, Paths }) {
  const state = { unreleased: new Set(), decodes: 0 };

  function sharedObject(members) {
    const object = { ...members, release: () => state.unreleased.delete(object) };
    state.unreleased.add(object);
    return object;
  }

  function pixelsOf(image) {
    if (!state.unreleased.has(image)) throw new Error("The shared object was released");
    return sharp(image.data, { raw: { width: image.width, height: image.height, channels: 3 } });
  }

  function load(source) {
    if (typeof source !== "string") return pixelsOf(source);
    state.decodes++;
    return sharp(fs.readFileSync(fileURLToPath(source))).rotate();
  }

  function imageRef({ data, info: { width, height } }) {
    const image = sharedObject({
      data,
      width,
      height,
      async saveAsync({ format, compress = 1 }) {
        const folder = new Directory(Paths.cache, "ImageManipulator");
        folder.create({ idempotent: true });
        const file = new File(folder, `${randomUUID()}.${format}`);
        const options = format === "jpeg" ? { quality: compress * 100 } : {};
        await pixelsOf(image).toFormat(format, options).toFile(file.path);
        return { uri: file.uri, width, height };
      },
    });
    return image;
  }

  function manipulate(source) {
    const edits = [];
    const context = sharedObject({
      crop({ originX, originY, width, height }) {
        edits.push((image) => image.extract({ left: originX, top: originY, width, height }));
        return context;
      },
      resize({ width, height }) {
        edits.push((image) => image.resize(width, height, { fit: "fill" }));
        return context;
      },
      async renderAsync() {
        const edited = edits.reduce((image, edit) => edit(image), load(source));
        return imageRef(await edited.removeAlpha().raw().toBuffer({ resolveWithObject: true }));
      },
    });
    return context;
  }

  return {
    state,
    library: { ImageManipulator: { manipulate }, SaveFormat: { PNG: "png", JPEG: "jpeg" } },
  };
}
