import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Loading } from "../../components/Loading";
import { NotFoundScreen } from "../../components/NotFoundScreen";
import { useDocument } from "../../session/useDocument";
import { resolveSelection, type SelectionRequest } from "./selection";
import { Viewer } from "./Viewer";

type Params = { documentId: string; itemId?: string; screenshotId?: string };

export function ViewerScreen() {
  const { t } = useTranslation();
  const { documentId, itemId, screenshotId } = useLocalSearchParams<Params>();
  const view = useDocument(documentId);
  const [request, setRequest] = useState<SelectionRequest>({ itemId, screenshotId });
  if (view === undefined) return <Loading />;

  const selection = view && resolveSelection(view.items, request);
  const screenshot = view?.sources.find(({ id }) => id === selection?.screenshotId);
  if (!view || !selection || !screenshot) return <NotFoundScreen title={t("viewer.gone")} />;

  return (
    <Viewer
      items={view.items}
      selection={selection}
      screenshot={screenshot}
      onSelect={setRequest}
    />
  );
}
