import { useTranslation } from "react-i18next";
import { Screen } from "./Screen";
import { EmptyState } from "./States";

/** A whole screen, for a link to a record that is not there. */
export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="file-search-outline" title={t("notFound.title")} message={t("notFound.help")} />
    </Screen>
  );
}
