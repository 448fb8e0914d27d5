import { useTranslation } from "react-i18next";

import type { Job } from "../session/jobs";
import { stopForGood } from "../session/organize";
import { useWrite } from "../session/useWrite";
import { ProgressPill } from "./ProgressPill";

export function JobProgress({ job: { kind, done, total } }: { job: Job }) {
  const { t } = useTranslation();
  const write = useWrite();
  return (
    <ProgressPill
      label={t(`run.${kind}`)}
      done={done}
      total={total}
      onStop={() => void write(stopForGood)}
    />
  );
}
