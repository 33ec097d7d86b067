import { CBO_STATUSES, CBO_TYPES } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Grid, List, Row, Screen, SearchBox, SelectBox } from "../../components";
import { useCboList, useUnsentByCbo } from "../../features/profiles/useCboList";
import { useDeviceClashes } from "../../features/profiles/useClashes";
import { syncNow } from "../../features/sync";
import { optionsOf } from "../../i18n";
import { CboRow } from "./CboRow";

const NO_FILTERS = { text: "", type: null, status: null };

function Filters({ filters, onChange }) {
  const { t } = useTranslation();
  const bound = (name) => ({ value: filters[name], onChange: (value) => onChange({ ...filters, [name]: value }) });
  const choice = (name, values) => (
    <SelectBox
      hideLabel
      label={t(`fields.cbos.${name}`)}
      placeholder={t(`profiles.list.any.${name}`)}
      options={optionsOf(values)}
      {...bound(name)}
    />
  );
  return (
    <Grid minWidth={300} gap="sm">
      <SearchBox label={t("profiles.list.search")} {...bound("text")} />
      <Grid minWidth={130} gap="sm">
        {choice("type", CBO_TYPES)}
        {choice("status", CBO_STATUSES)}
      </Grid>
    </Grid>
  );
}

export function CbosScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [folded, setFolded] = useState([]);
  const list = useCboList({ ...filters, folded });
  const unsent = useUnsentByCbo();
  const clashes = useDeviceClashes().data?.byCbo;

  const toggle = (id) => setFolded(folded.includes(id) ? folded.filter((other) => other !== id) : [...folded, id]);
  const link = (name, icon, route, variant) => (
    <Button
      compact
      grow
      {...{ icon, variant }}
      label={t(`profiles.list.${name}`)}
      onPress={() => navigation.navigate(route)}
    />
  );
  const actions = (
    <>
      {link("download", "cloud-download-outline", "CboDownload", "secondary")}
      {link("create", "plus", "CboForm", "primary")}
    </>
  );
  const empty = list.isEmpty
    ? { icon: "account-group-outline", title: t("profiles.list.empty"), message: t("profiles.list.emptyHint"), actions }
    : {
        icon: "magnify",
        title: t("profiles.list.noMatch"),
        actions: (
          <Button variant="secondary" label={t("profiles.list.showAll")} onPress={() => setFilters(NO_FILTERS)} />
        ),
      };
  const hasCbos = list.isEmpty === false && (!list.loading || list.isFiltered);

  return (
    <Screen scroll={false} footer={hasCbos && <Row wrap>{actions}</Row>}>
      <List
        query={list}
        keyOf={({ cbo }) => cbo.id}
        initialNumToRender={8}
        windowSize={5}
        onRefresh={syncNow}
        header={hasCbos && <Filters filters={filters} onChange={setFilters} />}
        footer={list.data && !list.isFiltered && link("import", "file-table-outline", "MemberImport", "ghost")}
        empty={empty}
        renderItem={(row) => (
          <CboRow
            {...row}
            isInTree={!list.isFiltered}
            isFolded={folded.includes(row.cbo.id)}
            onFold={() => toggle(row.cbo.id)}
            unsent={unsent?.get(row.cbo.id)}
            hasDuplicate={clashes?.get(row.cbo.id)?.some((clash) => !clash.override)}
            onPress={() => navigation.navigate("CboProfile", { cboId: row.cbo.id, tab: row.member && "members" })}
          />
        )}
      />
    </Screen>
  );
}
