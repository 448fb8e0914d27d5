import { useState } from "react";

import type { Screenshot } from "../../db/model";
import type { Box, Size } from "../../engine/types";
import { useFileUri } from "../../session/reads";
import { ImageStage } from "./ImageStage";
import { MissingCopy } from "./MissingCopy";

interface Props {
  screenshot: Screenshot;
  stage: Size;
  boxes: Box[];
  onTap: (x: number, y: number, reach: number) => void;
}

/** The stored copy, or its text if the file is gone or will not decode. */
export function SourceImage({ screenshot: { id, copy }, stage, boxes, onTap }: Props) {
  const uri = useFileUri(copy?.path);
  const [broken, setBroken] = useState(false);
  if (!copy || uri === null || broken) return <MissingCopy screenshotId={id} />;

  return (
    <ImageStage
      uri={uri}
      frame={{ stage, image: { width: copy.width, height: copy.height } }}
      boxes={boxes}
      onTap={onTap}
      onBroken={() => setBroken(true)}
    />
  );
}
