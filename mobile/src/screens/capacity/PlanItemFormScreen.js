import { daysAfter, newId, refusal } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, DateField, FormProblems, QueryState, Screen, SelectField, toast } from "../../components";
import { savePlanItem, usePlanItem } from "../../features/capacity/plan";
import { moduleOptions } from "../../features/capacity/words";
import { useForm } from "../../features/forms/useForm";
import { CboGate, today } from "../../features/records";
import { useUser } from "../../features/session";

const USUAL_NOTICE_DAYS = 7;

function PlanItemForm({ item, cbo, catalogue, leaders, moduleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const fieldWorker = leaders.find((leader) => leader.role === "trainee");
  const form = useForm({
    defaultValues: item ?? {
      id: newId(),
      cbo_id: cbo.id,
      module_id: moduleId,
      status: "planned",
      due: daysAfter(today(), USUAL_NOTICE_DAYS),
      assignee_id: (fieldWorker ?? user).id,
    },
    draftKey: `plan item/${item?.id ?? `${cbo.id}/${moduleId}`}`,
    async onSubmit(values) {
      const module = catalogue.find(({ id }) => id === values.module_id)?.title ?? values.module;
      if (!module) throw refusal("REQUIRED", "module_id");
      await savePlanItem({ ...values, module }, user);
      toast.success(t("common.saved"));
      navigation.goBack();
    },
  });
  const labelled = (name) => ({ form, name, label: t(`fields.capacity_plan_items.${name}`) });

  return (
    <Screen narrow subtitle={cbo.name} footer={<Button label={t("common.save")} onPress={form.submit} />}>
      {!item && <SelectField {...labelled("module_id")} options={moduleOptions(catalogue)} />}
      <DateField {...labelled("due")} />
      <SelectField
        {...labelled("assignee_id")}
        hint={t("capacity.plan.leaderHint")}
        options={leaders.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormProblems form={form} />
    </Screen>
  );
}

export function PlanItemFormScreen({ route: { params } }) {
  const query = usePlanItem(params, useUser());
  return (
    <CboGate cboId={params.cboId}>
      <QueryState query={query}>
        {(data) => data.cbo && <PlanItemForm {...data} moduleId={params.moduleId} />}
      </QueryState>
    </CboGate>
  );
}
