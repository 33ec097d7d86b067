import { OWNER_TABLES } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, QueryState, Screen } from "../../components";
import { loadHeldCbos } from "../../features/documents/library";
import { ownerName } from "../../features/documents/words";
import { CboGate, useLiveQuery } from "../../features/records";
import { DocumentBrowser } from "./DocumentBrowser";
import { DocumentsTab } from "./DocumentsTab";

function Repository({ navigation }) {
  const { t } = useTranslation();
  const noCbos = (
    <EmptyState icon="folder-outline" title={t("documents.browse.noCbosTitle")} message={t("documents.browse.noCbos")}>
      <Button icon="download" label={t("documents.browse.toCbos")} onPress={() => navigation.navigate("CboDownload")} />
    </EmptyState>
  );
  return (
    <Screen>
      <QueryState query={useLiveQuery(loadHeldCbos, [])}>
        {(cbos) => (cbos.length === 0 ? noCbos : <DocumentBrowser cbos={cbos} />)}
      </QueryState>
    </Screen>
  );
}

function OneCbo({ cboId, ownerType, ownerId, part }) {
  const query = useLiveQuery(
    async (view) => ({
      cbo: await view.get("cbos", cboId),
      owner: OWNER_TABLES[ownerType] && (await view.get(OWNER_TABLES[ownerType], ownerId)),
    }),
    [cboId, ownerType, ownerId],
  );
  const { cbo, owner } = query.data ?? {};
  return (
    <Screen subtitle={owner ? ownerName(ownerType, owner) : cbo?.name}>
      <QueryState query={query}>
        {() =>
          owner ? (
            <DocumentBrowser cboId={cboId} ownerType={ownerType} ownerId={ownerId} />
          ) : (
            cbo && <DocumentsTab cbo={cbo} startWith={part} />
          )
        }
      </QueryState>
    </Screen>
  );
}

export function DocumentsScreen({ navigation, route: { params } }) {
  if (!params?.cboId) return <Repository navigation={navigation} />;
  return (
    <CboGate cboId={params.cboId}>
      <OneCbo key={`${params.cboId}/${params.ownerId}/${params.part}`} {...params} />
    </CboGate>
  );
}
