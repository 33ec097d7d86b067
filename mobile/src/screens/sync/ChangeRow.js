import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { askToConfirm, Body, Button, Caption, ListRow, Row, StatusChip } from "../../components";
import { fieldLabel } from "../../features/sync/fieldWords";
import { countDependants, discardChange, retryChange, useOpPresentation } from "../../features/sync/useChanges";
import { formatInstant, problemText } from "../../i18n";

const NOT_HERS_TO_FIX = ["OUT_OF_SCOPE", "FORBIDDEN"];

function reasonsOf({ op, problems }) {
  const reason = (problem) =>
    problem.field in op.payload
      ? `${fieldLabel(op.table, problem.field)}: ${problemText(problem)}`
      : problemText(problem);
  return [...new Set(problems.map(reason))].join("\n");
}

export function ChangeRow({ change }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { op, state, kind, problems, isHeldUp } = change;
  const { title = t(`tables.${op.table}`), route, formRoute } = useOpPresentation(op).data ?? {};
  const open = ([name, params], focus) => navigation.navigate(name, focus ? { ...params, focus } : params);
  const compare = () => navigation.navigate("Conflict", { table: op.table, rowId: op.row_id });

  async function discard() {
    const count = await countDependants(change);
    const message = [t("sync.discard.message", { title }), count > 0 && t("sync.discard.dependants", { count })];
    const question = { title: t("sync.discard.title"), message: message.filter(Boolean).join(" "), danger: true };
    if (await askToConfirm({ ...question, confirmLabel: t("sync.discard.confirm") })) await discardChange(change);
  }

  const conflictActions = state === "conflict" && (
    <Button compact icon="compare-horizontal" label={t("sync.compare")} onPress={compare} />
  );
  const errorActions = problems && (
    <>
      {state === "refused" && route && !NOT_HERS_TO_FIX.includes(problems[0].code) && (
        <Button
          compact
          icon="pencil-outline"
          label={t("sync.fix")}
          onPress={() => open(problems[0].field in op.payload ? formRoute : route, problems[0].field)}
        />
      )}
      <Button compact variant="secondary" label={t("common.retry")} onPress={() => retryChange(change)} />
      {state === "refused" && <Button compact variant="ghost" label={t("sync.discard.confirm")} onPress={discard} />}
    </>
  );

  return (
    <ListRow
      testID={`change-${state}`}
      title={title}

      onPress={route && (() => open(route))}
      actions={conflictActions || errorActions}
    >
      <Row wrap>
        <StatusChip status={state === "refused" ? "error" : state} label={t(`sync.state.${state}`)} />
        <Caption>{t(`sync.kind.${kind}`, { when: formatInstant(op.at) })}</Caption>
      </Row>
      {state === "conflict" && <Body>{t("sync.conflictHelp")}</Body>}
      {problems && <Body tone="danger">{reasonsOf(change)}</Body>}
      {isHeldUp && <Caption>{t("sync.heldUp")}</Caption>}
    </ListRow>
  );
}
