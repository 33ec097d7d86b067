import { refusal } from "@cooperative-erp/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState, LoadingState, Screen } from "../../components";
import { downloadCbos } from "../sync/downloads";
import { view as deviceView } from "./records";
import { useLiveQuery } from "./useLiveQuery";

async function fetchCbo(cboId) {
  await downloadCbos([cboId]);
  // A download that was already running may have taken it on, and been refused.
  if (!(await deviceView.heldCboIds()).includes(cboId)) throw refusal("OUT_OF_SCOPE");
}

/** Goes around a whole screen, and shows it once the CBO is on the device. With no `cboId` it shows it at once. */
export function CboGate({ cboId, children }) {
  const { t } = useTranslation();
  const held = useLiveQuery(async (view) => !cboId || (await view.heldCboIds()).includes(cboId), [cboId]);
  const [failure, setFailure] = useState(null);
  const isMissing = held.data === false;

  useEffect(() => {
    if (isMissing && !failure) fetchCbo(cboId).catch(setFailure);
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
