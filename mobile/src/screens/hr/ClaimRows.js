// A duty day or a leave request in a list, with what its employee or a supervisor can do about it.
import { leaveLength, mayManageStaff } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Body, Button, Caption, ListRow, StatusChip } from "../../components";
import { approveDays, approveLeave, rejectLeave, returnDay } from "../../features/hr/duty";
import { visitNames } from "../../features/hr/papers";
import { SyncMark } from "../../features/records";
import { useUser } from "../../features/session";
import { formatDay, valueText } from "../../i18n";

function ClaimRow({ table, row, title, subtitle, words, approve, refusal, edit }) {
  const { t } = useTranslation();
  const user = useUser();
  const isWaiting = row.status === "submitted" || row.status === "requested";
  const isRefused = !isWaiting && row.status !== "approved";
  const decide = (label, variant, action) => (
    <Button
      compact
      variant={variant}
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      onPress={() => action(user)}
    />
  );
  const actions = mayManageStaff(user, row.user_id) && !isRefused && (
    <>
      {isWaiting && decide(t("hr.approve"), "secondary", approve)}
      {decide(refusal.label, "ghost", refusal.action)}
    </>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        isWaiting ? <StatusChip status="pending" label={t("hr.waiting")} /> : <StatusChip status={row.status} />
      }
      onPress={(row.user_id === user.id && edit) || undefined}
      actions={actions}
    >
      {words ? <Body>{words}</Body> : null}
      {isRefused && <Caption tone="danger">{row.decision_note}</Caption>}
      <SyncMark table={table} id={row.id} />
    </ListRow>
  );
}

export function DutyRow({ day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ClaimRow
      table="duty_days"
      row={day}
      title={formatDay(day.date)}
      subtitle={[valueText(day.portion), visitNames(day)].filter(Boolean).join(" · ")}
      words={day.work}
      approve={(user) => approveDays([day], user)}
      refusal={{ label: t("hr.duty.return"), action: (user) => returnDay(day, user) }}
      edit={day.status !== "approved" && (() => navigation.navigate("DutyForm", { dayId: day.id }))}
    />
  );
}

export function LeaveRow({ leave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ClaimRow
      table="leave_requests"
      row={leave}
      title={[...new Set([leave.from, leave.to])].map(formatDay).join(" – ")}
      subtitle={`${t(`hr.leave.kinds.${leave.kind}`)} · ${t("hr.leave.days", { count: leaveLength(leave) })}`}
      words={leave.reason}
      approve={(user) => approveLeave(leave, user)}
      refusal={{ label: t("hr.leave.reject"), action: (user) => rejectLeave(leave, user) }}
      edit={leave.status === "requested" && (() => navigation.navigate("LeaveForm", { leaveId: leave.id }))}
    />
  );
}
