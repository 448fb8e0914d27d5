import Animated, { type DerivedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import type { Box } from "../../engine/types";
import { darkroom, HIGHLIGHTER } from "../../styles/tokens";
import type { Camera, Frame } from "./camera";
import { boxesPath, dimmedPath } from "./highlightPaths";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TINT_MARGIN = 1.75;
const OUTLINE_WIDTH = 2;
const OUTLINE_MARGIN = TINT_MARGIN + OUTLINE_WIDTH / 2;

interface Props {
  boxes: Box[];
  camera: DerivedValue<Camera>;
  frame: Frame;
}

/**
 * Drawn at the stage's size and not scaled with the image, so that it stays crisp at any zoom and
 * costs no more on a very tall screenshot.
 */
export function Highlight({ boxes, camera, frame: { image, stage } }: Props) {
  const dimmed = useAnimatedProps(() => ({
    d: dimmedPath(image, boxes, camera.get(), TINT_MARGIN),
  }));
  const tint = useAnimatedProps(() => ({ d: boxesPath(boxes, camera.get(), TINT_MARGIN) }));
  const outline = useAnimatedProps(() => ({ d: boxesPath(boxes, camera.get(), OUTLINE_MARGIN) }));

  return (
    <Svg width={stage.width} height={stage.height} style={{ position: "absolute" }} aria-hidden>
      <AnimatedPath animatedProps={dimmed} fill={darkroom.dim} fillRule="evenodd" />
      <AnimatedPath animatedProps={tint} fill={HIGHLIGHTER} fillOpacity={0.2} testID="highlight" />
      <AnimatedPath
        animatedProps={outline}
        fill="none"
        stroke={HIGHLIGHTER}
        strokeWidth={OUTLINE_WIDTH}
      />
    </Svg>
  );
}
