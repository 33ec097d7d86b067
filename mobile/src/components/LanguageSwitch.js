import { useTranslation } from "react-i18next";
import { chooseLanguage, LANGUAGES } from "../i18n";
import { toast } from "./overlays/Toast";
import { Segmented } from "./Tabs";

export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const choose = (language) => chooseLanguage(language).catch(toast.error);
  return <Segmented label={t("shell.language")} options={LANGUAGES} value={i18n.language} onChange={choose} />;
}
