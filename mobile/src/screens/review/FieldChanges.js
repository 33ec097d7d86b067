import { useTranslation } from "react-i18next";
import { Body, Caption, Chip, Stack } from "../../components";
import { fieldText } from "../../features/profiles/words";

const KIND_TONES = { added: "success", changed: "warning", removed: "danger" };

export function ChangeKind({ kind }) {
  const { t } = useTranslation();
  return <Chip icon={null} tone={KIND_TONES[kind]} label={t(`history.kinds.${kind}`)} />;
}

/** Each field's old and new value. With `isNew` there was no old one. */
export function FieldChanges({ table, fields, names, isNew }) {
  const { t } = useTranslation();
  return fields.map(({ name, from, to }) => {
    const [before, after] = [from, to].map((value) => fieldText(name, value, names) ?? t("history.blank"));
    return (
      <Stack key={name} gap="none">
        <Caption>{t(`fields.${table}.${name}`)}</Caption>
        <Body bold>{isNew ? after : before === after ? t("history.replaced") : `${before} → ${after}`}</Body>
      </Stack>
    );
  });
}
