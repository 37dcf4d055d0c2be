// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { commonLocale } from "@rostrum/ui";
import answersLocale from "@rostrum/ui/answers/en.json";
import { use as registerPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import accountLocale from "../locales/en/account.json";

/** Each key of `appLocales` is a namespace. Their `errors` sections merge into the `errors` namespace. */
export function initializeTranslations(appLocales) {
  const namespaces = {
    common: commonLocale,
    account: accountLocale,
    answers: answersLocale,
    ...appLocales,
  };
  const errors = Object.assign(
    {},
    ...Object.values(namespaces).map((namespace) => namespace.errors),
  );

  registerPlugin(initReactI18next).init({
    lng: "en",
    resources: { en: { ...namespaces, errors } },
    defaultNS: "common",
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
}
