import { formatPercent, i18n, t } from "../../i18n";

export const gapText = (gap) => t(`capacity.domains.${gap}`);

export const gapOptions = (gaps) => gaps.map((gap) => ({ value: gap, label: gapText(gap) }));

/** A module's `title`, `objectives` or `notes`, in Hindi where the app is and the module has it. */
export const moduleText = (module, part) => (i18n.language === "hi" && module[`${part}_hi`]) || module[part];

export const modulePoints = (module, part) =>
  moduleText(module, part)
    .split("\n")
    .filter((line) => line.trim());

export const moduleOptions = (catalogue) =>
  catalogue
    .filter((module) => !module.retired)
    .map((module) => ({ value: module.id, label: moduleText(module, "title") }));

/** The catalogue's title for a plan item, or its own if the catalogue does not list it. */
export function sessionTitle(item, catalogue) {
  const module = catalogue.find(({ id }) => id === item.module_id);
  return module ? moduleText(module, "title") : item.module;
}

export const durationText = (module) => t("capacity.modules.minutes", { count: module.duration_minutes });

export const toTenths = (score) => (score == null ? null : Number(score.toFixed(1)));

export const changeText = (change) => (toTenths(change) > 0 ? `+${toTenths(change)}` : String(toTenths(change) ?? "–"));

export const reasonText = ({ kind, gap, score, share, days, count }) =>
  t(`capacity.reasons.${kind}`, {
    domain: gapText(gap),
    score: toTenths(score),
    share: formatPercent(share),
    days,
    count,
  });
