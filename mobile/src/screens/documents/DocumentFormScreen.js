import { awaitsConsent, DOCUMENT_KINDS, isProof, PROOF_TYPES } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import {
  asField,
  Button,
  Card,
  ChoiceField,
  DateField,
  FormProblems,
  Notice,
  ProgressBar,
  QueryState,
  Screen,
  SelectField,
  TextField,
  toast,
} from "../../components";
import { PartsBox } from "../../features/documents/capture/PartsBox";
import { useDocumentForm, useDocumentFormData } from "../../features/documents/useDocumentForm";
import { kindName } from "../../features/documents/words";
import { CboGate } from "../../features/records";
import { optionsOf } from "../../i18n";

const PartsField = asField(PartsBox);

function DocumentForm({ params, data, navigation }) {
  const { t } = useTranslation();
  function leave() {
    toast.success(t("documents.form.saved"));
    // The screen below shows the version that has just been replaced.
    if (data.earlier && navigation.getState().routes.at(-2)?.name === "Document") navigation.pop(2);
    else navigation.goBack();
  }
  const { form, values, owners, progress, shape, onKind, forgetOwner, save } = useDocumentForm(params, data, leave);
  const field = (name, label = t(`fields.documents.${name}`)) => ({ form, name, label });
  const hasOwner = Boolean(data.earlier || params.ownerId);
  const owner = owners.find(({ value }) => value === values.owner_id);
  const cboName = data.cbos.find((cbo) => cbo.id === values.cbo_id)?.name;
  // Pictures are masked or not as they are taken, so what they are of cannot change afterwards.
  const isLocked = values.parts.length > 0;
  const kinds = Object.keys(DOCUMENT_KINDS).filter((kind) =>
    data.earlier ? kind === values.kind : !hasOwner || DOCUMENT_KINDS[kind].owners.includes(values.owner_type),
  );

  const footer = (
    <>
      <FormProblems form={form} />
      {progress !== undefined && <ProgressBar value={progress} label={t("documents.capture.shrinking")} />}
      <Button icon="content-save-outline" label={t("documents.form.save")} onPress={save} />
    </>
  );
  return (
    <Screen
      narrow
      title={t(data.earlier ? "documents.form.replaceTitle" : "documents.add")}
      subtitle={(hasOwner && owner?.label) || cboName}
      footer={footer}
    >
      {data.earlier && <Notice message={t("documents.form.replacing")} />}
      <Card>
        {!params.cboId && (
          <SelectField
            {...field("cbo_id")}
            options={data.cbos.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={forgetOwner}
          />
        )}
        <ChoiceField
          {...field("kind")}
          options={kinds.map((value) => ({ value, label: kindName(value) }))}
          disabled={isLocked}
          hint={isLocked && kinds.length > 1 ? t("documents.form.locked") : undefined}
          onChange={onKind}
        />
        {!hasOwner && (
          <ChoiceField
            {...field("owner_type")}
            options={DOCUMENT_KINDS[values.kind].owners.map((value) => ({
              value,
              label: t(`documents.owners.${value}`),
            }))}
            onChange={forgetOwner}
          />
        )}
        {!hasOwner && values.owner_type !== "cbo" && (
          <SelectField {...field("owner_id", t(`documents.form.${values.owner_type}`))} options={owners} />
        )}
        {isProof(values) && (
          <SelectField
            {...field("proof_type")}
            options={optionsOf(PROOF_TYPES[values.kind])}
            disabled={isLocked && values.kind === "address_proof"}
          />
        )}
      </Card>
      {shape && (
        <Card>
          <PartsField {...field("parts", t(`documents.capture.${shape}.label`))} shape={shape} />
          {owner && awaitsConsent(values, owner.owner) && (
            <Notice icon="cellphone-lock" message={t("documents.upload.needsConsent")} />
          )}
        </Card>
      )}
      <Card>
        {isProof(values) && <DateField {...field("expires_on")} hint={t("documents.form.expiryHint")} />}
        <TextField {...field("title")} hint={t("documents.form.titleHint")} />
      </Card>
    </Screen>
  );
}

function Loader({ params, navigation }) {
  const query = useDocumentFormData(params.replacesId);
  if (query.data) return <DocumentForm params={params} data={query.data} navigation={navigation} />;
  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

export const DocumentFormScreen = ({ navigation, route: { params = {} } }) => (
  <CboGate cboId={params.cboId}>
    <Loader params={params} navigation={navigation} />
  </CboGate>
);
