import { formatAmount, KEPT_IN_CONFLICT, LINE_AMOUNTS, partyOf } from "@cooperative-erp/domain";
import { formatDay, t } from "../../i18n";
import { joined, kindText, partyName } from "../books/words";

/** A meeting's figures as label -> words. */
function figuresInWords(facts, { date, place, decisions, entries, vouchers }) {
  const words = new Map([
    [t("fields.meetings.date"), formatDay(date)],
    [t("fields.meetings.place"), place],
    [t("fields.meetings.decisions"), decisions],
  ]);
  for (const line of entries ?? []) {
    const name = partyName(facts, partyOf(line));
    words.set(joined(name, t("meetings.attendance")), t(line.present ? "meetings.present" : "meetings.absent"));
    words.set(joined(name, t("meetings.cells.mode")), t(`values.${line.mode ?? "cash"}`));
    for (const column of LINE_AMOUNTS)
      words.set(joined(name, t(`meetings.cells.${column}`)), formatAmount(line[column] ?? 0));
  }
  for (const { kind, amount, mode } of vouchers ?? []) {
    const label = joined(kindText(kind), mode === "bank" && t("values.bank"));
    words.set(label, [words.get(label), formatAmount(amount)].filter(Boolean).join(" + "));
  }
  return words;
}

/** Each correction, newest first, with what it changed as `{ label, value }`. */
export function correctionsInWords(facts, meeting) {
  const { corrections } = meeting;
  return corrections
    .map((correction, index) => {
      const [before, after] = [correction.earlier, corrections[index + 1]?.earlier ?? meeting].map((figures) =>
        figuresInWords(facts, figures),
      );
      const changes = [...new Set([...before.keys(), ...after.keys()])]
        .map((label) => ({ label, was: before.get(label) ?? "–", now: after.get(label) ?? "–" }))
        .filter(({ was, now }) => was !== now)
        .map(({ label, was, now }) => ({ label, value: `${was} → ${now}` }));
      const reason = correction.reason === KEPT_IN_CONFLICT ? t("meetings.keptOnConflict") : correction.reason;
      return { ...correction, reason, changes };
    })
    .reverse();
}
