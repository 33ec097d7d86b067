import { CAPACITY_GAPS, newId } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
  Button,
  CheckField,
  CheckListField,
  FormProblems,
  NumberField,
  QueryState,
  Screen,
  Section,
  TextField,
  toast,
} from "../../components";
import { useCatalogue } from "../../features/capacity/plan";
import { gapOptions } from "../../features/capacity/words";
import { useForm } from "../../features/forms/useForm";
import { saveRecord } from "../../features/records";

function ModuleForm({ module }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    table: "training_modules",
    defaultValues: module ?? { id: newId(), duration_minutes: 60, gaps: [] },
    draftKey: `module/${module?.id ?? "new"}`,
    async onSubmit(values) {
      await saveRecord("training_modules", values);
      toast.success(t("common.saved"));
      navigation.goBack();
    },
  });
  const words = (suffix) => (
    <>
      <TextField form={form} name={`title${suffix}`} />
      <TextField form={form} name={`objectives${suffix}`} multiline hint={t("capacity.modules.onePerLine")} />
      <TextField form={form} name={`notes${suffix}`} multiline rows={8} hint={t("capacity.modules.onePerLine")} />
    </>
  );
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("common.save")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow footer={footer}>
      {words("")}
      <NumberField form={form} name="duration_minutes" />
      <CheckListField
        form={form}
        name="gaps"
        options={gapOptions(CAPACITY_GAPS)}
        hint={t("capacity.modules.gapsHint")}
      />
      <Section title={t("capacity.modules.inHindi")}>{words("_hi")}</Section>
      {module && <CheckField form={form} name="retired" hint={t("capacity.modules.retiredHint")} />}
    </Screen>
  );
}

export const ModuleFormScreen = ({ route }) => (
  <QueryState query={useCatalogue()}>
    {(catalogue) => <ModuleForm module={catalogue.find(({ id }) => id === route.params?.moduleId)} />}
  </QueryState>
);
