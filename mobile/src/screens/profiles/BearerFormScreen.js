import { isDay, POSTS, predecessorOf } from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  EmptyState,
  FormProblems,
  Notice,
  Screen,
  SelectField,
  toast,
} from "../../components";
import { deleteBearer, memberOptions, useBearerForm, useBearerFormData } from "../../features/profiles/useBearerForm";
import { today } from "../../features/records";
import { formatDay, optionsOf, valueText } from "../../i18n";
import { FormNotices, ProfileFormGate } from "./ProfileFormParts";
import { RecordActions } from "./RecordActions";

function HandoverNotice({ form, bearers, candidates }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const outgoing = isDay(values.from) && predecessorOf(values, bearers, today());
  if (!outgoing) return null;
  const name = candidates.find(({ id }) => id === outgoing.member_id)?.name ?? t("profiles.unknownMember");
  const words = { name, post: valueText(values.post), day: formatDay(values.from) };
  return (
    <Notice
      icon="swap-horizontal"
      title={t("profiles.bearers.handover")}
      message={t("profiles.bearers.handoverHint", words)}
    />
  );
}

function BearerForm({ navigation, ...data }) {
  const { t } = useTranslation();
  const { cbo, bearer, bearers, candidates } = data;
  const form = useBearerForm(data);

  async function save() {
    if (!(await form.submit())) return;
    toast.success(t("common.saved"));
    navigation.goBack();
  }
  const footer = (
    <>
      <FormProblems form={form} />
      <Button icon="check" label={t("common.save")} onPress={save} />
    </>
  );
  return (
    <Screen narrow subtitle={cbo.name} footer={footer}>
      <FormNotices cbo={cbo} />
      <Card>
        <ChoiceField form={form} name="post" options={optionsOf(POSTS)} onChange={form.suggestStart} />
        <SelectField
          form={form}
          name="member_id"
          options={memberOptions(candidates, bearer?.member_id)}
          onChange={form.suggestStart}
        />
        <DateField form={form} name="from" />
        <DateField form={form} name="to" hint={t("profiles.bearers.toHint")} />
      </Card>
      {!bearer && <HandoverNotice {...{ form, bearers, candidates }} />}
      {bearer && (
        <RecordActions
          table="office_bearers"
          row={bearer}
          question={t("profiles.bearers.deleteQuestion")}
          onDelete={deleteBearer}
        />
      )}
    </Screen>
  );
}

function NoCandidates({ navigation, cbo }) {
  const { t } = useTranslation();
  const toMembers = () => navigation.popTo("CboProfile", { cboId: cbo.id, tab: "members" });
  return (
    <Screen narrow subtitle={cbo.name}>
      <EmptyState
        icon="account-question-outline"
        title={t("profiles.bearers.noCandidates")}
        message={t(cbo.type === "SHG" ? "profiles.bearers.addMembersFirst" : "profiles.bearers.addShgsFirst")}
        actions={<Button label={t("profiles.tabs.members")} onPress={toMembers} />}
      />
    </Screen>
  );
}

export function BearerFormScreen({ navigation, route }) {
  const { cboId, bearerId, post } = route.params;
  const bearerIn = ({ bearers }) => bearers.find(({ id }) => id === bearerId);
  return (
    <ProfileFormGate
      cboId={cboId}
      query={useBearerFormData(cboId)}
      isFound={(data) => data.cbo && (!bearerId || bearerIn(data))}
    >
      {(data) =>
        data.candidates.length > 0 || bearerId ? (
          <BearerForm key={bearerId} navigation={navigation} post={post} bearer={bearerIn(data)} {...data} />
        ) : (
          <NoCandidates navigation={navigation} cbo={data.cbo} />
        )
      }
    </ProfileFormGate>
  );
}
