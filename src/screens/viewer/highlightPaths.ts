import type { Box, Size } from "../../engine/types";
import type { Camera } from "./camera";

const CORNER = 4;

/** Rounded rectangles around the boxes as the camera shows them, grown by `margin` points. */
export function boxesPath(boxes: Box[], camera: Camera, margin: number): string {
  "worklet";
  let path = "";
  for (const box of boxes) {
    const left = box.x * camera.scale + camera.x - margin;
    const top = box.y * camera.scale + camera.y - margin;
    const right = left + box.w * camera.scale + 2 * margin;
    const bottom = top + box.h * camera.scale + 2 * margin;
    const r = Math.min(CORNER + margin / 2, (right - left) / 2, (bottom - top) / 2);
    path +=
      `M${left + r} ${top}H${right - r}Q${right} ${top} ${right} ${top + r}` +
      `V${bottom - r}Q${right} ${bottom} ${right - r} ${bottom}` +
      `H${left + r}Q${left} ${bottom} ${left} ${bottom - r}` +
      `V${top + r}Q${left} ${top} ${left + r} ${top}Z`;
  }
  return path;
}

/** The image with holes at the boxes, when filled by the even-odd rule. */
export function dimmedPath(image: Size, boxes: Box[], camera: Camera, margin: number): string {
  "worklet";
  const width = image.width * camera.scale;
  const outline = `M${camera.x} ${camera.y}h${width}v${image.height * camera.scale}h${-width}Z`;
  return outline + boxesPath(boxes, camera, margin);
}
