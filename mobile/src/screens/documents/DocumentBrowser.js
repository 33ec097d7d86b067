import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Caption, EmptyState, ProgressBar, QueryState, Row, Stack } from "../../components";
import { useBrowser } from "../../features/documents/useBrowser";
import { DocumentFilters } from "./DocumentFilters";
import { DocumentRow } from "./DocumentRow";

function NothingFound({ browser }) {
  const { t } = useTranslation();
  if (!browser.isNarrowed) {
    return (
      <EmptyState
        icon="folder-outline"
        title={t("documents.browse.emptyTitle")}
        message={t("documents.browse.empty")}
      />
    );
  }
  return (
    <EmptyState icon="magnify" title={t("documents.browse.noMatchTitle")} message={t("documents.browse.noMatch")}>
      <Button variant="secondary" label={t("documents.browse.clear")} onPress={browser.clear} />
    </EmptyState>
  );
}

/** The documents of one owner, of one CBO, or with `cbos` of all that are on the device. */
export function DocumentBrowser({ cboId, ownerType, ownerId, cbos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browser = useBrowser({ cboId, ownerType, ownerId });
  const { query, filters, exporting } = browser;
  const total = query.data?.total ?? 0;
  const add = () =>
    navigation.navigate("DocumentForm", {
      ...(filters.cboId && { cboId: filters.cboId }),
      ...(ownerId && { ownerType, ownerId }),
    });

  return (
    <Stack>
      <Row wrap>
        <Button icon="plus" label={t("documents.add")} onPress={add} />
        {filters.cboId && total > 0 && filters.show !== "deleted" && (
          <Button
            compact
            variant="ghost"
            icon="folder-zip-outline"
            label={t("documents.export.button")}
            onPress={browser.exportShown}
          />
        )}
      </Row>
      {exporting && (
        <ProgressBar value={exporting.done / exporting.total} label={t("documents.export.working", exporting)} />
      )}
      <DocumentFilters browser={browser} cbos={cbos} />
      <QueryState query={query}>
        {({ entries }) =>
          total === 0 ? (
            <NothingFound browser={browser} />
          ) : (
            <Stack gap="sm">
              <Caption aria-live="polite">{t("documents.count", { count: total })}</Caption>
              {entries.map((entry) => (
                <DocumentRow key={entry.document.id} entry={entry} namesCbo={!cboId} />
              ))}
              {total > entries.length && (
                <Button
                  variant="secondary"
                  label={t("common.showMore", { count: total - entries.length })}
                  onPress={browser.showMore}
                />
              )}
            </Stack>
          )
        }
      </QueryState>
    </Stack>
  );
}
