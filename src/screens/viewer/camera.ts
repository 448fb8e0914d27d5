import { centerX, centerY, enclose } from "../../engine/geometry";
import type { Box, Size } from "../../engine/types";

/** Maps the image to the stage: a stage point is an image point times `scale`, plus `x` and `y`. */
export interface Camera {
  scale: number;
  x: number;
  y: number;
}

export interface Frame {
  image: Size;
  stage: Size;
}

/** The least height of a line, in points, at which a sentence opens. */
const READABLE_LINE = 11;
const EDGE = 8;
const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
const PHONE_WIDTH = 440;

function clamp(value: number, low: number, high: number): number {
  "worklet";
  return Math.min(high, Math.max(low, value));
}

/** The scale at which the screenshot looks as it did on the phone. */
export function restingScale({ image, stage }: Frame): number {
  "worklet";
  const width = image.width > image.height ? stage.width : Math.min(stage.width, PHONE_WIDTH);
  return width / image.width;
}

function clampScale(scale: number, frame: Frame): number {
  "worklet";
  const resting = restingScale(frame);
  const wholeImage = Math.min(resting, frame.stage.height / frame.image.height);
  return clamp(scale, wholeImage, Math.max(resting * MAX_ZOOM, 1));
}

/** The offsets that keep an axis covered, or centred when the image is the shorter. */
export function offsetRange(imageLength: number, stageLength: number): [number, number] {
  "worklet";
  const spare = stageLength - imageLength;
  return spare >= 0 ? [spare / 2, spare / 2] : [spare, 0];
}

export function keepInBounds({ scale, x, y }: Camera, { image, stage }: Frame): Camera {
  "worklet";
  const across = offsetRange(image.width * scale, stage.width);
  const down = offsetRange(image.height * scale, stage.height);
  return { scale, x: clamp(x, across[0], across[1]), y: clamp(y, down[0], down[1]) };
}

/** Zooms while the image point under the stage point stays where it is. */
export function zoomAt(camera: Camera, factor: number, x: number, y: number, frame: Frame): Camera {
  "worklet";
  const scale = clampScale(camera.scale * factor, frame);
  const change = scale / camera.scale;
  return keepInBounds(
    { scale, x: x - (x - camera.x) * change, y: y - (y - camera.y) * change },
    frame,
  );
}

export function toggleZoom(camera: Camera, x: number, y: number, frame: Frame): Camera {
  "worklet";
  const resting = restingScale(frame);
  const atRest = Math.abs(camera.scale / resting - 1) < 0.2;
  return zoomAt(camera, (resting * (atRest ? DOUBLE_TAP_ZOOM : 1)) / camera.scale, x, y, frame);
}

function centreOn(target: Box, scale: number, frame: Frame): Camera {
  const x = frame.stage.width / 2 - centerX(target) * scale;
  const y = frame.stage.height / 2 - centerY(target) * scale;
  return keepInBounds({ scale, x, y }, frame);
}

function scaleThatFits(target: Box, frame: Frame): number {
  const { width, height } = frame.stage;
  const across = Math.max((width - 2 * EDGE) / target.w, width / frame.image.width);
  return Math.min(across, (height - 2 * EDGE) / target.h);
}

/** Shows the boxes whole, centred and large enough to read. Without boxes, shows the image's top. */
export function focusOn(boxes: Box[], frame: Frame): Camera {
  const resting = restingScale(frame);
  if (boxes.length === 0) return keepInBounds({ scale: resting, x: 0, y: 0 }, frame);
  const target = enclose(boxes);
  const lineHeight = Math.min(...boxes.map((box) => box.h));
  const readable = Math.max(resting, READABLE_LINE / lineHeight);
  return centreOn(
    target,
    clampScale(Math.min(readable, scaleThatFits(target, frame)), frame),
    frame,
  );
}

/** Leaves the user's view alone if it shows the boxes, and keeps their zoom if the boxes fit it. */
export function bringIntoView(camera: Camera, boxes: Box[], frame: Frame): Camera {
  const current = keepInBounds({ ...camera, scale: clampScale(camera.scale, frame) }, frame);
  if (boxes.length === 0) return current;
  const target = enclose(boxes);
  const focused = focusOn(boxes, frame);
  if (current.scale < focused.scale || current.scale > scaleThatFits(target, frame)) return focused;
  const left = target.x * current.scale + current.x;
  const top = target.y * current.scale + current.y;
  const inView =
    left >= 0 &&
    top >= EDGE &&
    left + target.w * current.scale <= frame.stage.width &&
    top + target.h * current.scale <= frame.stage.height - EDGE;
  return inView ? current : centreOn(target, current.scale, frame);
}
