import { birthYearOf, dayAsTyped, isSupervising, kycAttemptsLeft, MAX_KYC_ATTEMPTS } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import {
  Button,
  Caption,
  Card,
  CheckField,
  FormProblems,
  KeyValues,
  Notice,
  StatusChip,
  TextField,
} from "../../components";
import { SpecimenCardButton } from "../../features/identity/SpecimenCardButton";
import { useEkyc } from "../../features/identity/useEkyc";
import { useUser } from "../../features/session";
import { valueText } from "../../i18n";

const TONES = { matched: "success", partial: "warning", failed: "danger" };

function Answer({ answer: { status, timedOut, name, birth_year } }) {
  const { t } = useTranslation();
  const message = t(`ekyc.answers.${timedOut ? "timeout" : status}`);
  return (
    <>
      <Notice role="alert" tone={TONES[status]} title={valueText(status)} message={message} />
      {name ? (
        <KeyValues
          items={[
            { label: t("ekyc.registryName"), value: name },
            { label: t("ekyc.registryYear"), value: birth_year },
          ]}
        />
      ) : null}
    </>
  );
}

function Question({ form, member }) {
  const { t } = useTranslation();
  function takeCard(card) {
    form.setValue("id_number", card.id_number);
    form.clearErrors("id_number");
  }
  return (
    <>
      <TextField
        form={form}
        name="id_number"
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        hint={member.id_last4 ? t("ekyc.numberEnds", { lastFour: member.id_last4 }) : t("ekyc.numberHint")}
      />
      <SpecimenCardButton onPick={takeCard} />
      <CheckField form={form} name="consent" label={t("ekyc.consent")} />
      <FormProblems form={form} />
    </>
  );
}

export function EkycCard({ member, allowRealIds, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const { form, answer, hasTried, confirm, markUnverified, resetCount } = useEkyc({ member, allowRealIds });
  const isLocked = kycAttemptsLeft(member) === 0;
  const isOpen = !isLocked && member.kyc_status !== "matched";
  const mayConfirm = isOpen && answer && answer.status !== "failed";
  const record = [
    { label: t("ekyc.name"), value: member.name },
    { label: t("ekyc.birthYear"), value: birthYearOf(member) },
    member.kyc_consent_on && { label: t("fields.members.kyc_consent_on"), value: dayAsTyped(member.kyc_consent_on) },
    member.kyc_attempts > 0 && {
      label: t("fields.members.kyc_attempts"),
      value: t("ekyc.attemptsOf", { used: member.kyc_attempts, most: MAX_KYC_ATTEMPTS }),
    },
  ];
  const correct = () => navigation.push("MemberForm", { cboId: member.cbo_id, memberId: member.id });
  return (
    <Card title={t("ekyc.check")} action={!mayConfirm && <StatusChip status={member.kyc_status} />}>
      <Caption>{t("ekyc.practice")}</Caption>
      <KeyValues items={record} />
      {isOpen && <Question form={form} member={member} />}
      {answer && <Answer answer={answer} />}
      {isLocked && <Notice tone="warning" message={t("ekyc.locked")} />}
      {mayConfirm && <Button icon="check" label={t("ekyc.confirm")} onPress={confirm} />}
      {isOpen && (
        <Button
          variant={mayConfirm ? "secondary" : "primary"}
          label={t(hasTried ? "ekyc.retry" : "ekyc.verify")}
          onPress={form.submit}
        />
      )}
      {isOpen && answer?.status !== "matched" && <Button variant="ghost" label={t("ekyc.correct")} onPress={correct} />}
      {!isLocked && member.kyc_status !== "unverified" && (
        <Button variant="ghost" label={t("ekyc.markUnverified")} onPress={markUnverified} />
      )}
      {isSupervising(user) && member.kyc_attempts > 0 && (
        <Button variant="secondary" icon="restore" label={t("ekyc.reset")} onPress={resetCount} />
      )}
    </Card>
  );
}
