import { PROBLEM_MESSAGES } from "@cooperative-erp/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { catalogues } from "./catalogues";
import { markPageLanguage } from "./markPageLanguage";

/** Each is named in its own script, so that it can be found from any other. */
export const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "hi", label: "हिन्दी" },
];

const STORAGE_KEY = "language";

export const i18n = createInstance();
i18n.on("languageChanged", markPageLanguage);

i18n.use(initReactI18next).init({
  lng: LANGUAGES.find(({ value }) => value === getLocales()[0].languageCode)?.value ?? "en",
  fallbackLng: "en",
  resources: { en: { translation: { problems: PROBLEM_MESSAGES } } },
  initAsync: false,
  // React draws words as text, and printing escapes for itself.
  interpolation: { escapeValue: false },
});
for (const { language, words } of catalogues) i18n.addResourceBundle(language, "translation", words, true);

export const t = (key, params) => i18n.t(key, params);

export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export async function restoreLanguage() {
  const language = await AsyncStorage.getItem(STORAGE_KEY);
  if (language) await i18n.changeLanguage(language);
}
