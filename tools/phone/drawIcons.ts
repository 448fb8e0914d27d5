// Redraws assets/icons: `npx tsx tools/phone/drawIcons.ts`.
import path from "node:path";

import sharp from "sharp";

const INK = "#0C0A09";
const PAPER = "#FFFFFF";
const HIGHLIGHT = "#E4DF00";
const STONE = "#78716C";
const CANVAS = 1024;

const LINES = [
  { y: 342, width: 170 },
  { y: 432, width: 280 },
  { y: 522, width: 250 },
  { y: 612, width: 280 },
  { y: 702, width: 130 },
]
  .map(({ y, width }) => `<path d="M392 ${y}h${width}" stroke-width="30" stroke-linecap="round"/>`)
  .join("");

const SHEET = `x="322" y="232" width="420" height="580" rx="56"`;
const SHEET_BEHIND = `${SHEET} transform="translate(-44 -12) rotate(-9 532 522)"`;

const COLOUR_MARK = `
  <rect ${SHEET_BEHIND} fill="${STONE}"/>
  <rect ${SHEET} fill="${PAPER}"/>
  <rect x="356" y="480" width="440" height="84" rx="14" fill="${HIGHLIGHT}"/>
  <g stroke="${INK}">${LINES}</g>`;

// Android tints a themed icon by its alpha alone, so the lines are cut out of the sheet.
const STENCIL_MARK = `
  <mask id="lines"><rect ${SHEET} fill="#FFF"/><g stroke="#000">${LINES}</g></mask>
  <mask id="behind"><rect width="100%" height="100%" fill="#FFF"/><rect ${SHEET}/></mask>
  <g mask="url(#behind)"><rect ${SHEET_BEHIND} opacity="0.4"/></g>
  <rect ${SHEET} mask="url(#lines)"/>`;

interface Icon {
  name: string;
  mark: string;
  scale: number;
  ground?: string;
  pixels?: number;
}

const ICONS: Icon[] = [
  {
    name: "icon",
    mark: COLOUR_MARK,
    scale: 1.12,
    ground: `<rect width="100%" height="100%" fill="${INK}"/>`,
  },
  // Launchers may crop all but the middle 61% of an adaptive icon.
  { name: "adaptive", mark: COLOUR_MARK, scale: 0.76 },
  { name: "monochrome", mark: STENCIL_MARK, scale: 0.76 },
  { name: "splash", mark: COLOUR_MARK, scale: 1.2 },
  {
    name: "favicon",
    mark: COLOUR_MARK,
    scale: 1.3,
    ground: `<rect width="100%" height="100%" rx="224" fill="${INK}"/>`,
    pixels: 96,
  },
];

async function draw({ name, mark, scale, ground = "", pixels = CANVAS }: Icon): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS}" height="${CANVAS}">${ground}
    <g transform="translate(512 512) scale(${scale}) translate(-512 -516)">${mark}</g></svg>`;
  await sharp(Buffer.from(svg))
    .resize(pixels)
    .png({ compressionLevel: 9 })
    .toFile(path.join("assets/icons", `${name}.png`));
}

void Promise.all(ICONS.map(draw));
