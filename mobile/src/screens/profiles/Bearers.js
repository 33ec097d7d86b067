import { hasEndedBy, holdsPostOn, mayOverrideClash } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { askForText, Body, Button, Caption, Chip, ListRow, Row, Section, toast } from "../../components";
import { MemberAvatar } from "../../features/documents/MemberAvatar";
import { overrideClashes } from "../../features/profiles/actions";
import { holderName, termText } from "../../features/profiles/words";
import { SyncMark, today, useLiveQuery } from "../../features/records";
import { useUser } from "../../features/session";
import { formatDay, problemText, valueText } from "../../i18n";

function Override({ override }) {
  const { t } = useTranslation();
  const by = useLiveQuery((view) => view.get("users", override.by), [override.by]).data;
  const words = { name: by?.name ?? valueText("supervisor"), day: formatDay(override.on), reason: override.reason };
  return (
    <Caption bold tone="warning">
      {t("profiles.bearers.overridden", words)}
    </Caption>
  );
}

function BearerRow({ cbo, bearer, clashes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useUser();
  const isFlagged = clashes.some((clash) => !clash.override);
  const tone = isFlagged ? "danger" : clashes.length > 0 ? "warning" : undefined;
  const open = (params) => navigation.navigate("BearerForm", { cboId: cbo.id, ...params });

  async function override() {
    const reason = await askForText({
      title: t("profiles.bearers.overrideTitle"),
      message: clashes.map(problemText).join("\n"),
      label: t("profiles.reason"),
      confirmLabel: t("profiles.bearers.override"),
    });
    if (!reason) return;
    await overrideClashes(bearer.id, clashes, reason);
    toast.success(t("common.saved"));
  }
  const mayOverride = isFlagged && mayOverrideClash({ actor, bearer, cbo });
  return (
    <ListRow
      testID={`bearer-${bearer.post}`}
      tone={tone}
      leading={bearer.member && <MemberAvatar member={bearer.member} />}
      title={holderName(bearer)}
      subtitle={[bearer.shg, termText(bearer)].filter(Boolean).join(" · ")}
      trailing={
        <Chip icon={null} tone={holdsPostOn(bearer, today()) ? "info" : "neutral"} label={valueText(bearer.post)} />
      }
      onPress={() => open({ bearerId: bearer.id })}
      actions={
        mayOverride && <Button compact variant="danger" label={t("profiles.bearers.override")} onPress={override} />
      }
    >
      {clashes.map((clash) => (
        <Caption key={clash.key} tone={tone}>
          {problemText(clash)}
        </Caption>
      ))}
      {clashes.length > 0 && !isFlagged && <Override override={clashes[0].override} />}
      <SyncMark table="office_bearers" id={bearer.id} />
    </ListRow>
  );
}

export function Bearers({ profile: { cbo, bearers }, clashes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsPast, setShowsPast] = useState(false);
  const past = bearers.filter((bearer) => hasEndedBy(bearer, today()));
  const current = bearers.filter((bearer) => !past.includes(bearer));
  const row = (bearer) => (
    <BearerRow
      key={bearer.id}
      cbo={cbo}
      bearer={bearer}
      clashes={clashes.filter((clash) => clash.bearer_id === bearer.id)}
    />
  );
  return (
    <Section title={t("profiles.parts.bearers")}>
      {current.length > 0 ? current.map(row) : <Body tone="neutral">{t("profiles.bearers.none")}</Body>}
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="account-star-outline"
          label={t(current.length > 0 ? "profiles.bearers.addOrHandOver" : "profiles.bearers.add")}
          onPress={() => navigation.navigate("BearerForm", { cboId: cbo.id })}
        />
        {past.length > 0 && (
          <Button
            compact
            variant="ghost"
            icon={showsPast ? "chevron-up" : "chevron-down"}
            aria-expanded={showsPast}
            label={t("profiles.bearers.past", { count: past.length })}
            onPress={() => setShowsPast(!showsPast)}
          />
        )}
      </Row>
      {showsPast && past.map(row)}
    </Section>
  );
}
