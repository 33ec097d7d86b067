import { CAPACITY_GAPS, sortBy } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Caption,
  Card,
  Chip,
  CountCard,
  EmptyState,
  ExportableTable,
  Grid,
  ProgressBar,
  QueryState,
  Row,
  Section,
  SelectBox,
  Stack,
  Subheading,
} from "../../components";
import { useBlockNeeds } from "../../features/capacity/block";
import { gapOptions, gapText, toTenths } from "../../features/capacity/words";
import { ChangeChip } from "./Scores";

const isEvaluated = (shg) => Object.keys(shg.scores).length > 0;

function DomainNeeds({ domains }) {
  const { t } = useTranslation();
  const scored = sortBy(
    domains.filter((line) => line.evaluated > 0),
    (line) => -line.with_gap,
  );
  return (
    <Card title={t("capacity.block.byDomain")}>
      <Grid minWidth={280} gap="lg">
        {scored.map(({ domain, with_gap, evaluated, average, change }) => (
          <Stack key={domain} gap="xs">
            <Row between wrap>
              <Subheading>{gapText(domain)}</Subheading>
              <ChangeChip change={change} />
            </Row>
            <ProgressBar
              tone="warning"
              value={with_gap / evaluated}
              label={t("capacity.block.withGap", { with_gap, evaluated, average: toTenths(average) })}
            />
          </Stack>
        ))}
      </Grid>
    </Card>
  );
}

function ShgGaps({ shg }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Subheading>{shg.name}</Subheading>
      <Caption>{shg.village}</Caption>
      <Row wrap gap="xs">
        {shg.gaps.map((gap) => (
          <Chip key={gap} tone="warning" icon={null} label={`${gapText(gap)} ${toTenths(shg.scores[gap])}`} />
        ))}
        {!isEvaluated(shg) && <Chip label={t("capacity.notEvaluated")} />}
        {isEvaluated(shg) && shg.gaps.length === 0 && <Chip tone="success" label={t("capacity.block.noGap")} />}
      </Row>
    </Stack>
  );
}

export function BlockNeeds({ domain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columns = [
    { title: t("values.SHG"), cell: (shg) => shg.name, render: (shg) => <ShgGaps shg={shg} /> },
    { title: t("capacity.block.village"), cell: (shg) => shg.village, exportOnly: true },
    ...CAPACITY_GAPS.map((gap) => ({
      title: gapText(gap),
      cell: (shg) => toTenths(shg.scores[gap]),
      exportOnly: true,
    })),
  ];

  function show({ shgs, domains }) {
    if (shgs.length === 0) {
      return (
        <EmptyState
          icon="account-group-outline"
          title={t("capacity.block.noShgs")}
          message={t("capacity.block.noShgsHelp")}
        />
      );
    }
    const evaluated = shgs.filter(isEvaluated).length;
    const listed = shgs.filter((shg) => !domain || shg.gaps.includes(domain));
    const withGaps = shgs.filter((shg) => shg.gaps.length > 0).length;
    return (
      <>
        <Grid>
          <CountCard label={t("capacity.block.evaluated")} count={`${evaluated} / ${shgs.length}`} />
          <CountCard tone="warning" label={t("capacity.block.withGaps")} count={withGaps} />
        </Grid>
        {evaluated > 0 && <DomainNeeds domains={domains} />}
        <Section title={t("capacity.block.byShg")}>
          <SelectBox
            label={t("capacity.block.gapIn")}
            placeholder={t("capacity.block.allShgs")}
            options={gapOptions(CAPACITY_GAPS)}
            value={domain}
            onChange={(value) => navigation.setParams({ domain: value ?? undefined })}
          />
          {listed.length === 0 ? (
            <Caption>{t("capacity.block.noneWithGap")}</Caption>
          ) : (
            <ExportableTable
              title={t("capacity.block.needs")}
              columns={columns}
              rows={listed}
              onRowPress={(shg) => navigation.navigate("CboProfile", { cboId: shg.id, tab: "plan" })}
            />
          )}
        </Section>
      </>
    );
  }
  return <QueryState query={useBlockNeeds()}>{show}</QueryState>;
}
