import { planItemDay, planItemState } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Body,
  Button,
  Card,
  EmptyState,
  ExportButton,
  Grid,
  Icon,
  ListRow,
  Notice,
  QueryState,
  Row,
  Section,
  Stack,
  StatusChip,
  tableOf,
} from "../../components";
import { useCapacityPlan } from "../../features/capacity/plan";
import { moduleText, reasonText, sessionTitle } from "../../features/capacity/words";
import { SyncMark, today } from "../../features/records";
import { formatDay, valueText } from "../../i18n";
import { OnlyForShgs } from "./Scores";

const FIRST_SUGGESTIONS = 3;

function Suggestions({ cbo, suggestions, isEvaluated }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? suggestions : suggestions.slice(0, FIRST_SUGGESTIONS);
  const left = suggestions.length - shown.length;
  return (
    <Section title={t("capacity.plan.suggested")}>
      {!isEvaluated && <Notice message={t("capacity.plan.evaluateFirst")} />}
      {isEvaluated && suggestions.length === 0 && <Notice tone="success" message={t("capacity.plan.noGaps")} />}
      <Grid minWidth={300}>
        {shown.map(({ module, reasons }) => (
          <Card key={module.id} title={moduleText(module, "title")} gap="sm">
            {reasons.map((reason) => (
              <Row top key={`${reason.kind} ${reason.gap}`}>
                <Icon name="lightbulb-on-outline" size={20} tone="warning" />
                <Body>{reasonText(reason)}</Body>
              </Row>
            ))}
            <Row wrap>
              <Button
                compact
                icon="calendar-plus"
                label={t("capacity.plan.schedule")}
                accessibilityLabel={`${t("capacity.plan.schedule")}: ${moduleText(module, "title")}`}
                onPress={() => navigation.navigate("PlanItemForm", { cboId: cbo.id, moduleId: module.id })}
              />
              <Button
                compact
                variant="ghost"
                label={t("capacity.modules.read")}
                onPress={() => navigation.navigate("Module", { moduleId: module.id })}
              />
            </Row>
          </Card>
        ))}
      </Grid>
      {left > 0 && (
        <Button variant="ghost" label={t("common.showMore", { count: left })} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

function Sessions({ cbo, items, catalogue, users }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaderOf = (item) => users.get(item.assignee_id)?.name;
  const stateOf = (item) => planItemState(item, today());
  const inOrder = ["planned", "done"].flatMap((status) => items.filter((item) => item.status === status));
  const columns = [
    { title: t("fields.capacity_plan_items.module_id"), cell: (item) => sessionTitle(item, catalogue) },
    { title: t("fields.capacity_plan_items.due"), cell: (item) => ({ day: planItemDay(item) }) },
    { title: t("fields.capacity_plan_items.assignee_id"), cell: leaderOf },
    { title: t("capacity.plan.status"), cell: (item) => valueText(stateOf(item)) },
    { title: t("capacity.plan.attended"), cell: (item) => item.attendee_ids?.length },
  ];
  const add = () => navigation.navigate("PlanItemForm", { cboId: cbo.id });
  return (
    <Section
      title={t("capacity.plan.sessions")}
      action={<Button compact variant="secondary" icon="plus" label={t("capacity.plan.add")} onPress={add} />}
    >
      {inOrder.map((item) => (
        <ListRow
          key={item.id}
          title={sessionTitle(item, catalogue)}
          subtitle={[formatDay(planItemDay(item)), leaderOf(item)].filter(Boolean).join(" · ")}
          tone={stateOf(item) === "overdue" ? "danger" : undefined}
          trailing={<StatusChip status={stateOf(item)} />}
          onPress={() => navigation.navigate("PlanItem", { cboId: cbo.id, itemId: item.id })}
        >
          <SyncMark table="capacity_plan_items" id={item.id} />
        </ListRow>
      ))}
      {items.length === 0 ? (
        <EmptyState
          icon="calendar-blank-outline"
          title={t("capacity.plan.empty")}
          message={t("capacity.plan.emptyHelp")}
        />
      ) : (
        <Row>
          <ExportButton title={t("capacity.plan.of", { name: cbo.name })} table={() => tableOf(columns, inOrder)} />
        </Row>
      )}
    </Section>
  );
}

function ShgPlan({ cbo }) {
  return (
    <QueryState query={useCapacityPlan(cbo.id)}>
      {(plan) => (
        <Stack gap="xl">
          {plan.items.length > 0 && <Sessions cbo={cbo} {...plan} />}
          <Suggestions cbo={cbo} {...plan} />
          {plan.items.length === 0 && <Sessions cbo={cbo} {...plan} />}
        </Stack>
      )}
    </QueryState>
  );
}

export const PlanTab = ({ cbo }) => (cbo.type === "SHG" ? <ShgPlan cbo={cbo} /> : <OnlyForShgs />);
