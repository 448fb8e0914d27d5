import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InspectedBackup } from "../../archive/restore/inspectBackup";
import type { RestoreMode } from "../../archive/restore/restoreBackup";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { ProgressPill } from "../../components/ProgressPill";
import { useQuestion } from "../../components/useQuestion";
import { useJob } from "../../session/jobs";
import { useSession } from "../../session/SessionContext";
import { useLastBackup } from "../../session/useLastBackup";
import { backUp, restore } from "./archiveWork";
import { ExportCards } from "./ExportCards";
import { RestoreDialog } from "./RestoreDialog";
import { type ArchiveTask, useArchiveTask } from "./useArchiveTask";

export function BackupScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const lastBackup = useLastBackup();
  const { busy, progress, report, run, cancel } = useArchiveTask();
  const [modeQuestion, askMode] = useQuestion<InspectedBackup, RestoreMode | null>(null);

  return (
    <Page
      title={t("library.backup")}
      footer={
        <>
          {report && (
            <View aria-live="polite">
              <Notice {...report} />
            </View>
          )}
          {progress && !modeQuestion ? (
            <TaskProgress {...progress} onStop={cancel} />
          ) : (
            <Button
              kind="primary"
              label={t("backup.start")}
              disabled={busy}
              onPress={() => void run(backUp(session, t))}
            />
          )}
        </>
      }
    >
      <Card title={t("backup.heading")}>
        <ListRow icon="archive" label={lastBackup} detail={t("backup.about")} />
        <ListRow
          icon="rotate-ccw"
          label={t("backup.restore")}
          detail={t("backup.restoreDetail")}
          trailingIcon="chevron-right"
          disabled={busy}
          onPress={() => void run(restore(session, t, askMode))}
        />
      </Card>
      <ExportCards />
      {modeQuestion && (
        <RestoreDialog backup={modeQuestion.subject} onAnswer={modeQuestion.answer} />
      )}
    </Page>
  );
}

function TaskProgress({
  stage,
  fraction,
  onStop,
}: NonNullable<ArchiveTask["progress"]> & { onStop: () => void }) {
  const { t } = useTranslation();
  const organizing = useJob(({ job }) => job !== null);
  const waiting = organizing && fraction === 0 && stage !== "checking";
  const percent = Math.floor(fraction * 100);
  return (
    <ProgressPill
      label={t(`backup.stage.${waiting ? "waiting" : stage}`)}
      done={percent}
      total={100}
      count={`${percent}%`}
      onStop={onStop}
    />
  );
}
