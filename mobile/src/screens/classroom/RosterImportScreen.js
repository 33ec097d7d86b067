import { sortBy } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Body, Button, Card, CountCard, DataTable, Grid, Notice, Row, Screen, toast } from "../../components";
import { ExportButton } from "../../components/OutputButtons";
import { addTrainees } from "../../features/classroom/api";
import { pickRoster } from "../../features/classroom/roster";
import { errorText, problemText } from "../../i18n";

function Preview({ rows }) {
  const { t } = useTranslation();
  const faulty = rows.filter((row) => row.problem).length;
  const outcomeOf = ({ problem, outcome, known_as }) =>
    problem ? (
      <Body tone="danger">{problemText(problem)}</Body>
    ) : (
      t(`classroom.outcomes.${outcome}`, { name: known_as })
    );
  return (
    <>
      <Grid>
        <CountCard
          tone="success"
          icon="account-check-outline"
          label={t("classroom.import.usable")}
          count={rows.length - faulty}
        />
        <CountCard
          tone={faulty > 0 ? "danger" : "neutral"}
          icon="account-alert-outline"
          label={t("classroom.import.faulty")}
          count={faulty}
        />
      </Grid>
      <DataTable
        rows={sortBy(
          rows,
          (row) => !row.problem,
          (row) => row.line,
        )}
        toneOf={(row) => row.problem && "danger"}
        columns={[
          { key: "name", title: t("classroom.columns.name"), flex: 2 },
          { key: "phone", title: t("classroom.columns.phone"), flex: 1.4 },
          { key: "line", title: t("classroom.columns.line"), flex: 0.6 },
          { key: "outcome", title: t("classroom.columns.outcome"), flex: 3, render: outcomeOf },
        ]}
      />
    </>
  );
}

export function RosterImportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { batchId } = route.params;
  const [{ file, error }, setReading] = useState({});
  const usable = file?.rows.filter((row) => !row.problem) ?? [];

  async function choose() {
    try {
      const picked = await pickRoster(batchId);
      if (picked) setReading({ file: picked });
    } catch (failure) {
      setReading({ error: failure });
    }
  }

  async function add() {
    const answers = await addTrainees(batchId, usable);
    toast.success(t("classroom.roster.added", { count: answers.filter((answer) => !answer.problem).length }));
    navigation.popTo("Batch", { batchId, tab: "roster" });
  }

  const template = () => ({ columns: [t("classroom.columns.name"), t("classroom.columns.phone")], rows: [] });
  const footer = usable.length > 0 && (
    <Button label={t("classroom.import.add", { count: usable.length })} onPress={add} />
  );
  return (
    <Screen footer={footer}>
      <Card title={file?.name ?? t("classroom.import.heading")}>
        <Body>{t("classroom.import.explanation")}</Body>
        <Row wrap>
          <Button
            variant={file ? "secondary" : "primary"}
            icon="file-upload-outline"
            label={t("classroom.import.choose")}
            onPress={choose}
          />
          <ExportButton
            variant="ghost"
            label={t("classroom.import.template")}
            title={t("classroom.tabs.roster")}
            table={template}
          />
        </Row>
      </Card>
      {error ? <Notice tone="danger" title={t("classroom.import.refused")} message={errorText(error)} /> : null}
      {file ? <Preview rows={file.rows} /> : null}
    </Screen>
  );
}
