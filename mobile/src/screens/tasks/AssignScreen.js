import { indexById } from "@cooperative-erp/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Body,
  Button,
  Caption,
  Card,
  ChoiceField,
  DateField,
  FormProblems,
  Grid,
  IconButton,
  List,
  QueryState,
  Row,
  Screen,
  Stack,
  Tabs,
  TextField,
  toast,
} from "../../components";
import { useAssignable, useAssignForm, withdrawCbo } from "../../features/tasks/useAssigning";
import { cboSummary } from "../profiles/CboRow";
import { PickField } from "./PickList";

const KINDS = ["profile", "meeting", "other", "none"];

function NewAssignment({ trainees, cbos, tabs, onDone }) {
  const { t } = useTranslation();
  const standardTitle = (kind) => (kind === "other" ? "" : t(`assign.kinds.${kind}`));
  const form = useAssignForm(standardTitle);
  const kind = useWatch({ control: form.control, name: "kind" });
  const people = indexById(trainees);
  const noted = cbos.map((cbo) => {
    const names = cbo.user_ids.flatMap((id) => people.get(id)?.name ?? []);
    return { ...cbo, note: [cboSummary(cbo), names.join(", ")].filter(Boolean).join(" · ") };
  });

  async function assign() {
    if (!(await form.submit())) return;
    toast.success(t("assign.done"));
    onDone();
  }
  const footer = (
    <>
      <FormProblems form={form} />
      <Button icon="send" label={t("assign.send")} onPress={assign} />
    </>
  );
  return (
    <Screen footer={footer}>
      {tabs}
      <Grid minWidth={320}>
        <PickField
          form={form}
          name="user_ids"
          label={t("assign.trainees")}
          items={trainees}
          emptyText={t("assign.noTrainees")}
        />
        <PickField
          form={form}
          name="cbo_ids"
          label={t("profiles.list.title")}
          items={noted}
          emptyText={t("assign.noCbos")}
        />
        <Card>
          <ChoiceField
            form={form}
            name="kind"
            options={KINDS.map((value) => ({ value, label: t(`assign.kinds.${value}`) }))}
          />
          {kind !== "none" && (
            <>
              <TextField form={form} name="title" placeholder={standardTitle(kind)} hint={t("assign.titleHint")} />
              <DateField form={form} name="due" />
            </>
          )}
        </Card>
      </Grid>
    </Screen>
  );
}

function Holdings({ trainee, cbos }) {
  const { t } = useTranslation();

  async function withdraw(cbo) {
    const title = t("assign.withdrawQuestion", { cbo: cbo.name, name: trainee.name });
    const question = { title, message: t("assign.withdrawHint"), confirmLabel: t("assign.withdraw"), danger: true };
    if (await askToConfirm(question)) await withdrawCbo(trainee, cbo);
  }
  return (
    <Card title={trainee.name} gap="xs">
      {cbos.length === 0 && <Caption>{t("assign.holdsNone")}</Caption>}
      {cbos.map((cbo) => (
        <Row key={cbo.id}>
          <Stack grow gap="none">
            <Body bold>{cbo.name}</Body>
            <Caption>{cboSummary(cbo)}</Caption>
          </Stack>
          <IconButton
            icon="close-circle-outline"
            tone="danger"
            label={`${t("assign.withdraw")}: ${cbo.name}, ${trainee.name}`}
            onPress={() => withdraw(cbo)}
          />
        </Row>
      ))}
    </Card>
  );
}

export function AssignScreen() {
  const { t } = useTranslation();
  const [part, setPart] = useState("new");
  const query = useAssignable();
  if (!query.data) {
    return (
      <Screen>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const { trainees, cbos } = query.data;
  const options = ["new", "held"].map((value) => ({ value, label: t(`assign.parts.${value}`) }));
  const tabs = <Tabs label={t("assign.title")} options={options} value={part} onChange={setPart} />;
  if (part === "new") return <NewAssignment {...{ trainees, cbos, tabs }} onDone={() => setPart("held")} />;
  return (
    <Screen scroll={false}>
      <List
        query={query}
        data={trainees}
        header={tabs}
        empty={{ icon: "account-question-outline", title: t("assign.noTrainees") }}
        renderItem={(trainee) => (
          <Holdings trainee={trainee} cbos={cbos.filter((cbo) => cbo.user_ids.includes(trainee.id))} />
        )}
      />
    </Screen>
  );
}
