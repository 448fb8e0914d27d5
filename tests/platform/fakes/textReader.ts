// The native reader's stand-in. It "reads" red bars, whose green value picks their text, and it
// reports them in each system's own coordinates.
import sharp from "sharp";

export function fakeTextReader(device) {
  const texts = [];

  function drawLines({ width, height }, lines) {
    const bars = lines.map(({ text, x, y, w, h }) => {
      const fill = `rgb(255,${texts.push(text) - 1},0)`;
      return `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${fill}"/>`;
    });
    const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/>${bars.join("")}</svg>`;
    return sharp(Buffer.from(svg)).png().toBuffer();
  }

  function findBars({ data, width, height }) {
    const bars = new Map();
    for (let pixel = 0; pixel < width * height; pixel++) {
      if (data[pixel * 3 + 2] !== 0) continue;
      const [x, y, index] = [pixel % width, Math.floor(pixel / width), data[pixel * 3 + 1]];
      if (!bars.has(index)) bars.set(index, { text: texts[index], x, y });
      const bar = bars.get(index);
      [bar.w, bar.h] = [x - bar.x + 1, y - bar.y + 1];
    }
    return [...bars.values()];
  }

  async function readText(image) {
    const { width, height } = image;
    const native = ({ x, y, w, h }) =>
      device.os === "ios"
        ? { x: x / width, y: 1 - (y + h) / height, w: w / width, h: h / height }
        : { x, y, w, h };
    return findBars(image).map(({ text, ...box }) => ({
      text,
      confidence: 1,
      box: native(box),
      words: text.split(" ").map((word, index, all) => {
        const w = Math.floor(box.w / all.length);
        return { text: word, box: native({ ...box, x: box.x + index * w, w }) };
      }),
    }));
  }

  return { drawLines, readText };
}
