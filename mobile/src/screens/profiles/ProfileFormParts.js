import { useTranslation } from "react-i18next";
import { Button, EmptyState, Notice, QueryState, Row, Screen } from "../../components";
import { partText } from "../../features/profiles/words";
import { CboGate } from "../../features/records";

/** Shows `children(data)`, a whole screen, once the CBO is on the device and the record is found. */
export function ProfileFormGate({ cboId, query, isFound, children }) {
  const { t } = useTranslation();
  const isReady = query.data && isFound(query.data);
  return (
    <CboGate cboId={cboId}>
      {isReady ? (
        children(query.data)
      ) : (
        <Screen>
          <QueryState query={query}>
            {() => <EmptyState icon="file-hidden" title={t("profiles.gone")} message={t("profiles.goneHint")} />}
          </QueryState>
        </Screen>
      )}
    </CboGate>
  );
}

/** Why a profile was returned. With `onFix`, each part at fault is a button. */
export function ReturnNotice({ cbo, onFix }) {
  const { t } = useTranslation();
  const parts = cbo.return_fields ?? [];
  if (cbo.status !== "returned") return null;
  return (
    <Notice tone="danger" icon="undo-variant" title={t("profiles.returned")} message={cbo.return_reason}>
      {parts.length > 0 &&
        (onFix ? (
          <Row wrap>
            {parts.map((part) => (
              <Button
                key={part}
                compact
                variant="secondary"
                icon="pencil-outline"
                label={partText(part)}
                onPress={() => onFix(part)}
              />
            ))}
          </Row>
        ) : (
          t("profiles.partsAtFault", { parts: parts.map(partText).join(", ") })
        ))}
    </Notice>
  );
}

/** What to know before editing: why it was returned, or what a change does to the profile's review. */
export function FormNotices({ cbo }) {
  const { t } = useTranslation();
  return (
    <>
      {cbo && <ReturnNotice cbo={cbo} />}
      {cbo?.status === "approved" && <Notice message={t("profiles.form.reviewedAgain")} />}
    </>
  );
}
