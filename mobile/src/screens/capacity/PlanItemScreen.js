import { mayRemovePlanItem, planItemState, refusal } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Button,
  Card,
  CheckListField,
  DateField,
  FormProblems,
  KeyValues,
  NotFound,
  QueryState,
  Row,
  Screen,
  Section,
  StatusChip,
  TextField,
  toast,
} from "../../components";
import { invitedMembers, removePlanItem, savePlanItem, usePlanItem } from "../../features/capacity/plan";
import { sessionTitle } from "../../features/capacity/words";
import { useForm } from "../../features/forms/useForm";
import { CboGate, today } from "../../features/records";
import { useUser } from "../../features/session";
import { formatDay } from "../../i18n";

function Summary({ item, cbo, catalogue, leaders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const link = (label, icon, onPress) => (
    <Button grow compact variant="secondary" icon={icon} label={t(label)} onPress={onPress} />
  );
  const reopen = () => savePlanItem({ ...item, status: "planned", done_on: null, attendee_ids: null }, user);

  async function remove() {
    if (!(await askToConfirm({ title: t("capacity.plan.remove"), confirmLabel: t("common.delete"), danger: true })))
      return;
    await removePlanItem(item, user);
    navigation.goBack();
  }
  return (
    <Card title={sessionTitle(item, catalogue)} action={<StatusChip status={planItemState(item, today())} />}>
      <KeyValues
        items={[
          { label: t("fields.capacity_plan_items.due"), value: formatDay(item.due) },
          {
            label: t("fields.capacity_plan_items.assignee_id"),
            value: leaders.find(({ id }) => id === item.assignee_id)?.name,
          },
        ]}
      />
      <Row wrap>
        {item.module_id &&
          link("capacity.modules.read", "book-open-outline", () =>
            navigation.navigate("Module", { moduleId: item.module_id }),
          )}
        {item.status === "done"
          ? link("capacity.plan.reopen", "undo-variant", reopen)
          : link("capacity.plan.reschedule", "calendar-edit", () =>
              navigation.navigate("PlanItemForm", { cboId: cbo.id, itemId: item.id }),
            )}
        {mayRemovePlanItem({ actor: user, row: item }) && (
          <Button grow compact variant="danger" icon="delete-outline" label={t("common.delete")} onPress={remove} />
        )}
      </Row>
    </Card>
  );
}

function Session(props) {
  const { item, cbo, members } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const invited = invitedMembers(members, item, item.done_on ?? today());
  const form = useForm({
    defaultValues: { done_on: item.done_on ?? today(), attendee_ids: item.attendee_ids ?? [], note: item.note },
    draftKey: `session/${item.id}`,
    async onSubmit(values) {
      if (!values.done_on) throw refusal("REQUIRED", "done_on");
      const attendee_ids = invited.length > 0 ? values.attendee_ids : null;
      await savePlanItem({ ...item, ...values, attendee_ids, status: "done" }, user);
      toast.success(t("common.saved"));
      navigation.goBack();
    },
  });
  const labelled = (name) => ({ form, name, label: t(`fields.capacity_plan_items.${name}`) });
  const footer = (
    <>
      <FormProblems form={form} />
      <Button
        icon="check"
        label={t(item.status === "done" ? "common.save" : "capacity.plan.markDone")}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen narrow subtitle={cbo.name} footer={footer}>
      <Summary {...props} />
      <Section title={t("capacity.plan.record")}>
        <DateField {...labelled("done_on")} />
        {invited.length > 0 && (
          <CheckListField
            {...labelled("attendee_ids")}
            options={invited.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <TextField {...labelled("note")} multiline />
      </Section>
    </Screen>
  );
}

export function PlanItemScreen({ route: { params } }) {
  const query = usePlanItem(params, useUser());
  return (
    <CboGate cboId={params.cboId}>
      <QueryState query={query}>{(data) => (data.item ? <Session {...data} /> : <NotFound />)}</QueryState>
    </CboGate>
  );
}
