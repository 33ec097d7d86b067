import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components";
import { ErrorState, LoadingState } from "../../components/States";
import { downloadCbos } from "../sync/downloads";
import { useLiveQuery } from "./useLiveQuery";

/** Goes around a whole screen, and shows it once the CBO is on the device. With no `cboId` it shows it at once. */
export function CboGate({ cboId, children }) {
  const { t } = useTranslation();
  const held = useLiveQuery(async (view) => !cboId || (await view.heldCboIds()).includes(cboId), [cboId]);
  const [failure, setFailure] = useState(null);
  const isMissing = held.data === false;

  useEffect(() => {
    if (isMissing && !failure) downloadCbos([cboId]).catch(setFailure);
  }, [cboId, isMissing, failure]);

  if (held.data || !cboId) return children;
  const error = held.error ?? failure;
  const retry = () => (held.error ? held.reload() : setFailure(null));
  return (
    <Screen>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <LoadingState label={isMissing ? t("sync.fetchingCbo") : undefined} />
      )}
    </Screen>
  );
}
