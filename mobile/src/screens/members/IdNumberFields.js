import { maskIdNumber } from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton, Notice, TextField } from "../../components";
import { SpecimenCardButton } from "../../features/identity/SpecimenCardButton";
import { useSameIdElsewhere } from "../../features/profiles/useProfile";

/** The ID number is typed or picked once, and from then on shown masked. */
export function IdNumberFields({ form, cbo, allowRealIds }) {
  const { t } = useTranslation();
  const [hash, lastFour] = useWatch({ control: form.control, name: ["id_number_hash", "id_last4"] });
  const elsewhere = useSameIdElsewhere(cbo, hash);
  const kept = hash && {
    value: maskIdNumber(lastFour ?? "XXXX"),
    disabled: true,
    hint: t("members.idKept"),
    suffix: <IconButton icon="close" label={t("members.clearId")} onPress={form.clearId} />,
  };
  return (
    <>
      <TextField
        form={form}
        name="id_number"
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        hint={t(allowRealIds ? "members.idHint" : "members.practiceIdHint")}
        onChange={form.takeIdNumber}
        {...kept}
      />
      {elsewhere && <Notice tone="warning" message={t("members.sameIdElsewhere", { name: elsewhere.name })} />}
      <SpecimenCardButton onPick={form.takeCard} />
    </>
  );
}
