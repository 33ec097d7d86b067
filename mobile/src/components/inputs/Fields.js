// The boxes, bound to a form of `features/forms/useForm` by `form` and `name`.
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { problemText } from "../../i18n";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Row, Stack } from "../Layout";
import { Notice } from "../Notice";
import { Caption } from "../Typography";
import { CheckBox } from "./CheckBox";
import { ChecklistBox } from "./ChecklistBox";
import { AmountBox, DateBox, NumberBox, PhoneBox } from "./ParsedBoxes";
import { ChoiceBox, SelectBox } from "./SelectBox";
import { TextBox } from "./TextBox";

/** Makes a field of any input that takes `value`, `onChange`, `error` and `ref`. */
export function asField(Box) {
  return function Field({ form, name, onChange, ...props }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control: form.control, name });
    const { shownFields, table } = form;

    useEffect(() => {
      shownFields.add(name);
      return () => shownFields.delete(name);
    }, [shownFields, name]);

    function change(value) {
      field.onChange(value);
      onChange?.(value);
    }
    return (
      <Box
        ref={field.ref}
        value={field.value}
        onChange={change}
        error={fieldState.error?.problem && problemText(fieldState.error.problem)}
        {...props}
        label={props.label ?? t(`fields.${table}.${name}`)}
      />
    );
  };
}

export const TextField = asField(TextBox);
export const AmountField = asField(AmountBox);
export const NumberField = asField(NumberBox);
export const DateField = asField(DateBox);
export const PhoneField = asField(PhoneBox);
export const SelectField = asField(SelectBox);
export const ChoiceField = asField(ChoiceBox);
export const CheckField = asField(CheckBox);
export const ChecklistField = asField(ChecklistBox);

/** Why the last save failed, where no field on screen says it; or else that a draft was put back. */
export function FormProblems({ form, title }) {
  const { t } = useTranslation();
  if (form.failure) return <Notice tone="danger" title={title ?? t("common.notSaved")} message={form.failure} />;
  if (!form.restored) return null;
  return (
    <Row>
      <Icon name="history" tone="info" />
      <Stack grow>
        <Caption tone="info">{t("common.draftRestored")}</Caption>
      </Stack>
      <Button compact variant="ghost" label={t("common.discardDraft")} onPress={form.discardDraft} />
    </Row>
  );
}
