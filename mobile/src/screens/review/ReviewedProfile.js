import { activeMembers, hasEndedBy, holderOf } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Body, Card, DataTable, Grid, KeyValues, ListRow, Section } from "../../components";
import { birthText, idText, profileDetails, termText } from "../../features/profiles/words";
import { today } from "../../features/records";
import { formatInstant, valueText } from "../../i18n";
import { ChangeKind, FieldChanges } from "./FieldChanges";

export function ChangesSinceApproval({ review: { changes, names, approved_at } }) {
  const { t } = useTranslation();
  return (
    <Section title={t("review.since", { when: formatInstant(approved_at) })}>
      {changes.length === 0 && <Body tone="neutral">{t("review.unchanged")}</Body>}
      {changes.map(({ table, kind, row, fields }) => (
        <ListRow
          key={row.id}
          title={row.name ?? names[row.member_id] ?? t("profiles.unknownMember")}
          subtitle={row.post ? `${valueText(row.post)} · ${termText(row)}` : t(`tables.${table}`)}
          trailing={<ChangeKind kind={kind} />}
        >
          <FieldChanges {...{ table, fields, names }} />
        </ListRow>
      ))}
    </Section>
  );
}

/** The whole profile, as the server has it. */
export function ReviewedProfile({ review: { profile, names } }) {
  const { t } = useTranslation();
  const [cbo] = profile.cbos;
  const president = holderOf(profile.office_bearers, "president", today());
  const details = profileDetails({
    cbo,
    parent: { name: names[cbo.parent_id] },
    representative: { name: names[cbo.representative_id ?? president?.member_id] },
  });
  const bearers = profile.office_bearers.filter((bearer) => !hasEndedBy(bearer, today()));
  const members = activeMembers(profile.members, today());
  const column = (key, render) => ({
    key,
    title: t(`fields.members.${key}`),
    render: (member) => render(member) ?? "–",
  });
  return (
    <>
      <Grid minWidth={320}>
        <Card title={t("profiles.details")}>
          <KeyValues items={details} />
        </Card>
        <Card title={t("profiles.parts.bearers")}>
          <KeyValues
            items={bearers.map((bearer) => ({ label: valueText(bearer.post), value: names[bearer.member_id] }))}
          />
        </Card>
      </Grid>
      {members.length > 0 && (
        <Section title={`${t("profiles.parts.members")} (${members.length})`}>
          <DataTable
            rows={members}
            columns={[
              column("name", (member) => member.name),
              column("relative_name", (member) => member.relative_name),
              column("dob", birthText),
              column("phone", (member) => member.phone),
              column("id_last4", idText),
            ]}
          />
        </Section>
      )}
    </>
  );
}
