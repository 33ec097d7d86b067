import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ExportButton, ListRow, QueryState, Row, Segmented, Stack, tableOf } from "../../components";
import { useShgEvaluations } from "../../features/capacity/evaluations";
import { formatDay } from "../../i18n";
import { ImpactView } from "./ImpactView";
import { ChangeChip, OnlyForShgs } from "./Scores";
import { SubjectProgress } from "./SubjectProgress";

function MemberScores({ cbo, members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (members.length === 0) {
    return <EmptyState icon="account-outline" title={t("capacity.noMembers")} message={t("capacity.addMembers")} />;
  }
  const columns = [
    { title: t("capacity.member"), cell: ({ name }) => name },
    { title: t("fields.evaluations.date"), cell: ({ latest }) => ({ day: latest?.date }) },
    { title: t("capacity.latest"), cell: ({ latest }) => latest?.total },
    { title: t("capacity.improvement"), cell: ({ latest }) => latest?.improvement },
  ];
  return (
    <Stack gap="sm">
      {members.map(({ id, name, latest }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={
            latest ? `${latest.total} / ${latest.most} · ${formatDay(latest.date)}` : t("capacity.notEvaluated")
          }
          trailing={<ChangeChip change={latest?.improvement} />}
          onPress={() =>
            navigation.navigate(latest ? "MemberProgress" : "EvaluationForm", { cboId: cbo.id, memberId: id })
          }
        />
      ))}
      <Row>
        <ExportButton title={t("capacity.evaluationsOf", { name: cbo.name })} table={() => tableOf(columns, members)} />
      </Row>
    </Stack>
  );
}

export function EvaluationTab({ cbo }) {
  const { t } = useTranslation();
  const [part, setPart] = useState("cbo");
  const query = useShgEvaluations(cbo.id);
  if (cbo.type !== "SHG") return <OnlyForShgs />;
  const parts = ["cbo", "member", "impact"].map((value) => ({ value, label: t(`capacity.subjects.${value}`) }));
  return (
    <QueryState query={query}>
      {({ history, members, impact }) => (
        <Stack>
          <Segmented label={t("capacity.show")} options={parts} value={part} onChange={setPart} />
          {part === "cbo" && <SubjectProgress history={history} cboId={cbo.id} />}
          {part === "member" && <MemberScores cbo={cbo} members={members} />}
          {part === "impact" && <ImpactView cbo={cbo} impact={impact} />}
        </Stack>
      )}
    </QueryState>
  );
}
