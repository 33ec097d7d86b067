import { useTranslation } from "react-i18next";
import { EmptyState, QueryState, Screen } from "../../components";
import { CboGate } from "../../features/records";

/** Shows `children(data)`, a whole screen, once the CBO is on the device and `query` has found its record. */
export function BooksGate({ cboId, query, children }) {
  const { t } = useTranslation();
  const missing = <EmptyState icon="file-hidden" title={t("books.gone")} message={t("books.goneHint")} />;
  const waiting = (
    <Screen>
      <QueryState query={query}>{() => missing}</QueryState>
    </Screen>
  );
  return <CboGate cboId={cboId}>{query.data ? children(query.data) : waiting}</CboGate>;
}
