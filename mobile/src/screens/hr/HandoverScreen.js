import { handoverSchema } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Body,
  Button,
  Card,
  DateField,
  FormProblems,
  NotFound,
  Notice,
  QueryState,
  Screen,
  SelectField,
  toast,
} from "../../components";
import { useForm } from "../../features/forms/useForm";
import { handOver, useEmployee, useWorkloads } from "../../features/hr/staff";

function HandoverForm({ employee, workloads }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: handoverSchema,
    defaultValues: { left_on: employee.record?.left_on },
    async onSubmit(values) {
      toast.success(t("hr.handover.done", await handOver(employee.id, values)));
      navigation.goBack();
    },
  });
  const cbosOf = ({ id }) => workloads.get(id)?.cbos ?? [];
  const successors = employee.colleagues.map((other) => ({
    value: other.id,
    label: t("hr.handover.colleague", { name: other.name, count: cbosOf(other).length }),
  }));
  const footer = (
    <>
      <FormProblems form={form} />
      <Button icon="account-switch-outline" label={t("hr.handover.confirm")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow subtitle={employee.name} footer={footer}>
      <Card title={t("hr.handover.what")}>
        <Body bold>
          {cbosOf(employee)
            .map((cbo) => cbo.name)
            .join(", ") || t("hr.handover.noCbos")}
        </Body>
        <Body>{t("hr.handover.help")}</Body>
      </Card>
      <Notice tone="warning" message={t("hr.handover.syncFirst", { name: employee.name })} />
      <SelectField form={form} name="successor_id" label={t("hr.handover.successor")} options={successors} />
      <DateField form={form} name="left_on" label={t("fields.staff_records.left_on")} hint={t("hr.leftHint")} />
    </Screen>
  );
}

export function HandoverScreen({ route }) {
  const query = useEmployee(route.params.userId);
  return (
    <QueryState query={useWorkloads()}>
      {(workloads) => (
        <QueryState query={query}>
          {(employee) => (employee ? <HandoverForm employee={employee} workloads={workloads} /> : <NotFound />)}
        </QueryState>
      )}
    </QueryState>
  );
}
