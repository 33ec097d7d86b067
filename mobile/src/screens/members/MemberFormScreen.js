import { GENDERS, SHG_MAX_MEMBERS } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  CheckField,
  ChoiceField,
  DateField,
  FormProblems,
  Notice,
  PhoneField,
  Row,
  Screen,
  StatusChip,
  TextField,
  toast,
} from "../../components";
import { PhotoField } from "../../features/documents/fields/PhotoField";
import { deleteMember, useMemberForm, useMemberFormData } from "../../features/profiles/useMemberForm";
import { optionsOf, valueText } from "../../i18n";
import { FormNotices, ProfileFormGate } from "../profiles/ProfileFormParts";
import { RecordActions } from "../profiles/RecordActions";
import { IdNumberFields } from "./IdNumberFields";

function MemberForm({ navigation, onNext, isNext, seatsTaken, ...data }) {
  const { t } = useTranslation();
  const { cbo, member, allowRealIds } = data;
  const form = useMemberForm(data);
  const saveThen = (next) =>
    form.saveThen((saved) => {
      toast.success(t("members.saved", { name: saved.name }));
      next(saved);
    });
  const startEkyc = saveThen(({ id: memberId }) => {
    navigation.setParams({ memberId });
    navigation.navigate("Ekyc", { cboId: cbo.id, memberId });
  });
  const openDocuments = () =>
    navigation.navigate("Documents", { cboId: cbo.id, ownerType: "member", ownerId: member.id });
  const kyc = member && member.kyc_status !== "none" && (
    <StatusChip status={member.kyc_status} label={t("members.kyc", { status: valueText(member.kyc_status) })} />
  );
  const footer = (
    <>
      <FormProblems form={form} />
      <Row wrap>
        <Button
          grow
          compact
          variant={member ? "primary" : "secondary"}
          label={t("common.save")}
          onPress={saveThen(() => navigation.goBack())}
        />
        {!member && <Button grow compact label={t("members.saveAndNext")} onPress={saveThen(onNext)} />}
      </Row>
    </>
  );
  return (
    <Screen
      narrow
      title={member?.name ?? t("members.new", { number: seatsTaken + 1 })}
      subtitle={cbo.name}
      footer={footer}
    >
      <FormNotices cbo={cbo} />
      {!member && seatsTaken >= SHG_MAX_MEMBERS && <Notice tone="warning" message={t("members.full")} />}
      <Card>
        <TextField form={form} name="name" autoCapitalize="words" autoComplete="off" autoFocus={isNext} />
        <TextField form={form} name="relative_name" autoCapitalize="words" />
        <ChoiceField form={form} name="gender" options={optionsOf(GENDERS)} />
        <TextField form={form} name="dob" inputMode="decimal" hint={t("members.birthHint")} />
        <PhoneField form={form} name="phone" autoComplete="off" />
      </Card>
      <Card title={t("members.identity")} action={kyc}>
        <IdNumberFields {...{ form, cbo, allowRealIds }} />
        <Button variant="secondary" icon="shield-account-outline" label={t("members.ekyc")} onPress={startEkyc} />
      </Card>
      <Card>
        <PhotoField form={form} name="photo_doc_id" />
        <CheckField form={form} name="storage_consent" label={t("members.consent")} hint={t("members.consentHint")} />
      </Card>
      <Card title={t("members.membership")}>
        <DateField form={form} name="joined_on" hint={t("members.joinedHint")} />
        {member && <DateField form={form} name="left_on" hint={t("members.leftHint")} />}
      </Card>
      {member && (
        <RecordActions
          table="members"
          row={member}
          question={t("profiles.deleteQuestion", { name: member.name })}
          onDelete={deleteMember}
        >
          <Button
            compact
            variant="secondary"
            icon="folder-outline"
            label={t("profiles.tabs.documents")}
            onPress={openDocuments}
          />
        </RecordActions>
      )}
    </Screen>
  );
}

export function MemberFormScreen({ navigation, route }) {
  const { cboId, memberId } = route.params;
  const [added, setAdded] = useState(0);
  return (
    <ProfileFormGate
      cboId={cboId}
      query={useMemberFormData(cboId, memberId)}
      isFound={({ cbo, member }) => cbo && (member || !memberId)}
    >
      {(data) => (
        <MemberForm
          key={memberId ?? added}
          navigation={navigation}
          isNext={added > 0}
          onNext={() => setAdded(added + 1)}
          {...data}
        />
      )}
    </ProfileFormGate>
  );
}
