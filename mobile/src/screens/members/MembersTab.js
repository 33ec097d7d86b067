import { holdsPostOn, SHG_MAX_MEMBERS } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Button,
  Caption,
  Chip,
  EmptyState,
  ListRow,
  QueryState,
  Row,
  Section,
  Stack,
  StatusChip,
} from "../../components";
import { MemberAvatar } from "../../features/documents/MemberAvatar";
import { useProfile } from "../../features/profiles/useProfile";
import { birthText, idText } from "../../features/profiles/words";
import { SyncMark, today } from "../../features/records";
import { formatDay, valueText } from "../../i18n";
import { CboAvatar, cboSummary } from "../profiles/CboRow";

function MemberRow({ member, bearers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = bearers.filter((bearer) => bearer.member_id === member.id && holdsPostOn(bearer, today()));
  const facts = [birthText(member), member.phone, idText(member)].filter(Boolean);
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={member.name}
      subtitle={member.relative_name}
      trailing={
        <Row wrap gap="xs">
          {posts.map(({ id, post }) => (
            <Chip key={id} icon={null} tone="info" label={valueText(post)} />
          ))}
          {member.kyc_status !== "none" && (
            <StatusChip status={member.kyc_status} label={t("members.kyc", { status: valueText(member.kyc_status) })} />
          )}
          {member.left_on ? (
            <Chip icon="exit-run" label={t("members.leftOn", { day: formatDay(member.left_on) })} />
          ) : null}
          <SyncMark table="members" id={member.id} />
        </Row>
      }
      onPress={() => navigation.navigate("MemberForm", { cboId: member.cbo_id, memberId: member.id })}
    >
      {facts.length > 0 && <Caption>{facts.join(" · ")}</Caption>}
    </ListRow>
  );
}

function ShgMembers({ cbo, members, bearers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [present, former] = [members.filter((member) => !member.left_on), members.filter((member) => member.left_on)];
  const open = (route) => () => navigation.navigate(route, { cboId: cbo.id });
  const rows = (list) => (
    <Stack gap="sm">
      {list.map((member) => (
        <MemberRow key={member.id} member={member} bearers={bearers} />
      ))}
    </Stack>
  );
  const actions = (
    <Row wrap>
      <Button compact icon="account-plus-outline" label={t("members.add")} onPress={open("MemberForm")} />
      <Button
        compact
        variant="secondary"
        icon="file-table-outline"
        label={t("members.import")}
        onPress={open("MemberImport")}
      />
    </Row>
  );
  if (members.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t("members.none")}
        message={t("members.noneHint")}
        actions={actions}
      />
    );
  }
  return (
    <>
      <Section title={t("members.count", { taken: present.length, max: SHG_MAX_MEMBERS })} action={actions}>
        {rows(present)}
      </Section>
      {former.length > 0 && <Section title={t("members.former")}>{rows(former)}</Section>}
    </>
  );
}

function MemberCbos({ cbo, memberCbos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = cbo.type === "VO" ? "SHG" : "VO";
  const create = () => navigation.push("CboForm", { type, parentId: cbo.id });
  const action = !cbo.attempt_id && (
    <Button compact icon="plus" label={t("members.addCbo", { type })} onPress={create} />
  );
  if (memberCbos.length === 0) {
    const words = { title: t("members.noCbos", { type }), message: t("members.noCbosHint", { type }) };
    return <EmptyState icon="account-group-outline" {...words} actions={action} />;
  }
  return (
    <Section title={t("members.cboCount", { type, total: memberCbos.length })} action={action}>
      {memberCbos.map(({ representative, ...child }) => (
        <ListRow
          key={child.id}
          leading={<CboAvatar cbo={child} />}
          title={child.name}
          subtitle={cboSummary(child)}
          trailing={<StatusChip status={child.status} />}
          onPress={() => navigation.push("CboProfile", { cboId: child.id })}
        >
          <Caption bold>
            {representative
              ? t("members.representative", { name: representative.name })
              : t("members.noRepresentative")}
          </Caption>
        </ListRow>
      ))}
    </Section>
  );
}

export const MembersTab = ({ cbo }) => (
  <QueryState query={useProfile(cbo)}>
    {(profile) => (cbo.type === "SHG" ? <ShgMembers {...profile} /> : <MemberCbos {...profile} />)}
  </QueryState>
);
