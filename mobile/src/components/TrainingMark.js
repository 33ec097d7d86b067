import { useTranslation } from "react-i18next";
import { Chip } from "./Chip";

/** On every screen, so that nobody takes this edition for the real books. */
export function TrainingMark() {
  const { t } = useTranslation();
  return <Chip tone="warning" icon="school-outline" label={t("shell.trainingMark")} />;
}
