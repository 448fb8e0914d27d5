import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { PageTitle } from "../../components/Page";
import { Text } from "../../components/Text";
import { useLastBackup } from "../../session/useLastBackup";
import { TOUCH_TARGET } from "../../styles/tokens";
import { TILE_INSET } from "./Tile";

interface Props {
  total: number;
  allChosen: boolean;
  onChooseAll: (all: boolean) => void;
}

export function CleanupHeader({ total, allChosen, onChooseAll }: Props) {
  const { t } = useTranslation();
  const lastBackup = useLastBackup();
  return (
    <View style={styles.header}>
      <PageTitle title={t("library.cleanup")} lead={t("cleanup.onlyCopy")} />
      <Card>
        <ListRow
          icon="archive"
          label={t("cleanup.backUp")}
          detail={lastBackup}
          trailingIcon="chevron-right"
          onPress={() => router.navigate("/backup")}
        />
      </Card>
      <View style={styles.selection}>
        <Text variant="meta" tone="inkFaint" style={styles.total}>
          {t("cleanup.reviewed", { count: total })}
        </Text>
        <Button
          label={t(allChosen ? "cleanup.selectNone" : "cleanup.selectAll")}
          style={styles.selectAll}
          onPress={() => onChooseAll(!allChosen)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: TILE_INSET, paddingBottom: 6 },
  total: { paddingHorizontal: 4 },
  selection: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  selectAll: { minHeight: TOUCH_TARGET },
});
