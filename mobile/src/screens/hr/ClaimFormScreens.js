// The two forms that an employee sends to her supervisor: a duty day and a request for leave.
import { DUTY_PORTIONS, LEAVE_KINDS, newId } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  asField,
  Button,
  CheckListBox,
  ChoiceField,
  DateField,
  FormProblems,
  Notice,
  QueryState,
  Screen,
  TextField,
  toast,
} from "../../components";
import { useForm } from "../../features/forms/useForm";
import { useOwnClaim } from "../../features/hr/duty";
import { removeRecord, saveRecord, today } from "../../features/records";
import { useUser } from "../../features/session";
import { optionsOf } from "../../i18n";

function ClaimForm({ table, row, blank, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const form = useForm({
    table,
    defaultValues: row ? { ...row, status: blank.status } : { id: newId(), user_id: user.id, ...blank },
    draftKey: `${table}/${row?.id ?? "new"}`,
    async onSubmit(values) {
      await saveRecord(table, values);
      toast.success(t("hr.sentForApproval"));
      navigation.goBack();
    },
  });
  async function withdraw() {
    if (!(await askToConfirm({ title: t("hr.withdrawQuestion"), confirmLabel: t("hr.withdraw"), danger: true })))
      return;
    await removeRecord(table, row.id);
    navigation.goBack();
  }
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("hr.sendForApproval")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow footer={footer}>
      {row?.status === "returned" && <Notice tone="warning" title={t("values.returned")} message={row.decision_note} />}
      {children(form)}
      {row && <Button variant="danger" label={t("hr.withdraw")} onPress={withdraw} />}
    </Screen>
  );
}

/** A visit is kept as the CBO's id and name, so one that has left this device can still be shown. */
const VisitsField = asField(function VisitsBox({ cbos, value, onChange, ...props }) {
  const visits = value ?? [];
  const names = new Map([
    ...cbos.map(({ id, name }) => [id, name]),
    ...visits.map(({ cbo_id, name }) => [cbo_id, name]),
  ]);
  if (names.size === 0) return null;
  return (
    <CheckListBox
      {...props}
      options={[...names].map(([id, label]) => ({ value: id, label }))}
      value={visits.map((visit) => visit.cbo_id)}
      onChange={(ids) => onChange(ids.map((id) => ({ cbo_id: id, name: names.get(id) })))}
    />
  );
});

export const DutyFormScreen = ({ route }) => (
  <QueryState query={useOwnClaim("duty_days", route.params?.dayId)}>
    {({ row, cbos }) => (
      <ClaimForm table="duty_days" row={row} blank={{ date: today(), portion: "full_day", status: "submitted" }}>
        {(form) => (
          <>
            <DateField form={form} name="date" />
            <ChoiceField form={form} name="portion" options={optionsOf(DUTY_PORTIONS)} />
            <TextField form={form} name="work" multiline />
            <VisitsField form={form} name="visits" cbos={cbos} />
          </>
        )}
      </ClaimForm>
    )}
  </QueryState>
);

export function LeaveFormScreen({ route }) {
  const { t } = useTranslation();
  const kinds = LEAVE_KINDS.map((value) => ({ value, label: t(`hr.leave.kinds.${value}`) }));
  return (
    <QueryState query={useOwnClaim("leave_requests", route.params?.leaveId)}>
      {({ row }) => (
        <ClaimForm table="leave_requests" row={row} blank={{ kind: "casual", status: "requested" }}>
          {(form) => (
            <>
              <DateField form={form} name="from" />
              <DateField form={form} name="to" />
              <ChoiceField form={form} name="kind" options={kinds} />
              <TextField form={form} name="reason" multiline />
            </>
          )}
        </ClaimForm>
      )}
    </QueryState>
  );
}
