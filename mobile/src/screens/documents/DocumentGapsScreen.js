import { foldName } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Body, Chip, List, ListRow, Row, Screen, SearchBox } from "../../components";
import { useBlockGaps } from "../../features/documents/useChecklist";
import { kindName } from "../../features/documents/words";
import { valueText } from "../../i18n";
import { PapersProgress } from "./Checklist";

function CboGaps({ line, onPress }) {
  const { t } = useTranslation();
  const { name, type, village, gaps, unchecked } = line;
  return (
    <ListRow title={name} subtitle={[valueText(type), village].filter(Boolean).join(" · ")} onPress={onPress}>
      <PapersProgress {...line} />
      <Row wrap gap="xs">
        {Object.entries(gaps).map(([kind, count]) => (
          <Chip key={kind} tone="warning" label={t("documents.block.lacking", { kind: kindName(kind), count })} />
        ))}
        {line.held === line.needed && <Chip tone="success" label={t("documents.block.complete")} />}
        {unchecked > 0 && (
          <Chip tone="info" icon="eye-outline" label={t("documents.block.toCheck", { count: unchecked })} />
        )}
      </Row>
    </ListRow>
  );
}

/** The checklist across the block, the CBOs with most gaps first. */
export function DocumentGapsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBlockGaps();
  const [search, setSearch] = useState();
  const open = ({ id, held, needed }) =>
    navigation.navigate("Documents", { cboId: id, part: held === needed ? "files" : "checklist" });
  const header = (
    <>
      <Body tone="neutral">{t("documents.block.intro")}</Body>
      <SearchBox label={t("documents.block.search")} value={search} onChange={setSearch} />
    </>
  );
  return (
    <Screen scroll={false}>
      <List
        query={query}
        data={query.data?.filter(({ name, village }) =>
          foldName(`${name} ${village ?? ""}`).includes(foldName(search)),
        )}
        header={header}
        renderItem={(line) => <CboGaps line={line} onPress={() => open(line)} />}
        empty={{
          icon: "folder-search-outline",
          title: t("documents.block.emptyTitle"),
          message: t("documents.block.empty"),
        }}
      />
    </Screen>
  );
}
