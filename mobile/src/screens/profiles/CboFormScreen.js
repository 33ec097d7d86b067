import {
  CBO_TYPES,
  foldName,
  matchesSearch,
  MEETING_FREQUENCIES,
  PARENT_TYPES,
  searchableText,
  soundKeys,
} from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AmountField,
  Button,
  Card,
  ChoiceField,
  DateField,
  FormProblems,
  Row,
  Screen,
  SelectField,
  TextField,
  toast,
} from "../../components";
import { ResolutionField } from "../../features/documents/fields/ResolutionField";
import { memberOptions } from "../../features/profiles/useBearerForm";
import { parentChoices, useCboForm, useCboFormData } from "../../features/profiles/useCboForm";
import { optionsOf } from "../../i18n";
import { FormNotices, ProfileFormGate } from "./ProfileFormParts";

const MAX_SUGGESTIONS = 6;

function VillageField({ form, villages }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: "village" });
  const keys = soundKeys(typed);
  const isListed = villages.some((name) => foldName(name) === foldName(typed));
  const suggestions = isListed ? [] : villages.filter((name) => matchesSearch(searchableText(name), keys));
  const isUnknown = villages.length > 0 && !isListed && suggestions.length === 0;
  return (
    <>
      <TextField
        form={form}
        name="village"
        autoCapitalize="words"
        hint={isUnknown ? t("profiles.form.newVillage") : undefined}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {[...new Set(suggestions)].slice(0, MAX_SUGGESTIONS).map((name) => (
            <Button
              key={name}
              compact
              variant="secondary"
              icon="map-marker-outline"
              label={name}
              onPress={() => form.setValue("village", name, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

function FederationFields({ form, federations, members }) {
  const { t } = useTranslation();
  const [type, opened, representativeId] = useWatch({
    control: form.control,
    name: ["type", "opened", "representative_id"],
  });
  if (!PARENT_TYPES[type]) return null;
  const parents = parentChoices(federations, type, opened);
  return (
    <>
      <SelectField
        form={form}
        name="parent_id"
        placeholder={t("profiles.form.noParent")}
        options={parents.map(({ id, name, village }) => ({ value: id, label: `${name} (${village})` }))}
        hint={parents.length === 0 ? t("profiles.form.noParents", { type: PARENT_TYPES[type] }) : undefined}
      />
      {members.length > 0 && (
        <SelectField
          form={form}
          name="representative_id"
          placeholder={t("profiles.form.thePresident")}
          options={memberOptions(members, representativeId)}
        />
      )}
    </>
  );
}

function CboForm({ navigation, params, cbo, federations, villages, members }) {
  const { t } = useTranslation();
  const form = useCboForm({ ...params, cbo });
  const save = form.saveThen((cboId) => {
    toast.success(t("common.saved"));
    if (cbo) navigation.goBack();
    else navigation.replace("CboProfile", { cboId });
  });
  return (
    <Screen
      narrow
      title={t(cbo ? "profiles.form.edit" : "profiles.form.new")}
      subtitle={cbo?.name}
      footer={
        <>
          <FormProblems form={form} />
          <Button icon="check" label={t("common.save")} onPress={save} />
        </>
      }
    >
      <FormNotices cbo={cbo} />
      <Card title={t("profiles.form.basics")}>
        <ChoiceField
          form={form}
          name="type"
          options={optionsOf(CBO_TYPES)}
          onChange={() => form.setValue("parent_id", null)}
        />
        <TextField form={form} name="name" autoCapitalize="words" />
        <VillageField form={form} villages={villages} />
        <DateField form={form} name="formation_date" />
        <FederationFields {...{ form, federations, members }} />
      </Card>
      <Card title={t("profiles.form.habits")}>
        <ChoiceField form={form} name="meeting_frequency" options={optionsOf(MEETING_FREQUENCIES)} />
        <AmountField form={form} name="savings_amount" hint={t("profiles.form.savingsHint")} />
      </Card>
      <Card title={t("profiles.form.bank")}>
        <TextField form={form} name="bank_account" inputMode="numeric" autoCorrect={false} />
        <TextField form={form} name="ifsc" autoCapitalize="characters" autoCorrect={false} />
      </Card>
      <Card>
        <ResolutionField form={form} name="resolution_doc_id" label={t("fields.cbos.resolution_doc_id")} />
      </Card>
    </Screen>
  );
}

export function CboFormScreen({ navigation, route: { params = {} } }) {
  const query = useCboFormData(params.cboId);
  return (
    <ProfileFormGate cboId={params.cboId} query={query} isFound={({ cbo }) => cbo || !params.cboId}>
      {(data) => <CboForm key={params.cboId} navigation={navigation} params={params} {...data} />}
    </ProfileFormGate>
  );
}
