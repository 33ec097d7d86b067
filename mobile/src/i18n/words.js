// Words for what the rules and the server say in codes.
import { i18n, t } from "./language";

/** A status or any other fixed choice. */
export const valueText = (value) => t(`values.${value}`);

/** Choices for a select, a choice group or a filter. */
export const optionsOf = (values) => values.map((value) => ({ value, label: valueText(value) }));

const inWords = (value) => (i18n.exists(`values.${value}`) ? valueText(value) : value);

const paramsInWords = (params = {}) => ({
  ...params,
  ...(params.from && { from: inWords(params.from) }),
  ...(params.to && { to: inWords(params.to) }),
  ...(params.post && { post: inWords(params.post) }),
  ...(params.choices && { choices: params.choices.split(", ").map(inWords).join(", ") }),
});

export const problemText = ({ code, params }) => t(`problems.${code}`, { replace: paramsInWords(params ?? {}) });

/** A sentence for anything thrown: a Refusal, a failed call or a fault of ours. */
export function errorText(error) {
  if (error.problems) return [...new Set(error.problems.map(problemText))].join(" ");
  if (error.offline) return t("common.unreachable");
  if (i18n.exists(`problems.${error.code}`)) return problemText(error);
  return error.code && error.message ? error.message : t("common.unexpected");
}
