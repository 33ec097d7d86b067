import { useTranslation } from "react-i18next";
import { Body, CountCard, ExportableTable, Grid, ProgressBar, QueryState, Stack } from "../../components";
import { useCoverage } from "../../features/capacity/block";
import { useCatalogue } from "../../features/capacity/plan";
import { sessionTitle } from "../../features/capacity/words";

export function Coverage() {
  const { t } = useTranslation();
  const catalogue = useCatalogue().data ?? [];
  const titleOf = (line) => sessionTitle(line, catalogue);

  function show({ shgs, shgs_trained, members_trained, planned, modules }) {
    const reach = (line) => (
      <Stack gap="xs">
        <Body bold>{titleOf(line)}</Body>
        <ProgressBar hideLabel label={titleOf(line)} value={line.shgs_trained / shgs} />
      </Stack>
    );
    const counted = (key) => ({ title: t(`capacity.block.${key}`), numeric: true, cell: (line) => line[key] });
    const columns = [
      { title: t("fields.capacity_plan_items.module_id"), flex: 3, cell: titleOf, render: reach },
      ...["shgs_trained", "members_trained", "planned"].map(counted),
    ];
    return (
      <>
        <Grid>
          <CountCard tone="success" label={t("capacity.block.shgs_trained")} count={`${shgs_trained} / ${shgs}`} />
          <CountCard label={t("capacity.block.members_trained")} count={members_trained} />
          <CountCard tone="neutral" label={t("capacity.block.planned")} count={planned} />
        </Grid>
        <ExportableTable title={t("capacity.block.coverage")} columns={columns} rows={modules} />
      </>
    );
  }
  return <QueryState query={useCoverage()}>{show}</QueryState>;
}
