// Where an SHG stands in each domain, and how far it has come.
import { activeMembers } from "../profiles/membership.js";
import { groupBy, sumBy } from "../values/index.js";
import { evaluationHistory } from "./progress.js";
import { evaluationDomains, subjectKindOf } from "./questionnaires.js";

/** An average answer of "sometimes" or less is a gap. */
const GAP_UP_TO = 2;

export const isGapScore = (score) => score != null && score <= GAP_UP_TO;

export const currentMemberIds = (members, today) => new Set(activeMembers(members, today).map((member) => member.id));

const average = (items, valueOf) => (items.length > 0 ? sumBy(items, valueOf) / items.length : null);

function domainImpact(subject, domain, latestEvaluations) {
  const scored = latestEvaluations.filter((latest) => latest.domains[domain] !== undefined);
  // Before and after are of the same women, or a newcomer's first score would pass for a change.
  const repeated = scored.filter((latest) => latest.reference);
  const before = average(repeated, (latest) => latest.reference.domains[domain]);
  const after = average(repeated, (latest) => latest.domains[domain]);
  return {
    subject,
    domain,
    score: average(scored, (latest) => latest.domains[domain]),
    evaluated: scored.length,
    compared: repeated.length,
    before,
    after,
    change: before === null ? null : after - before,
  };
}

/** A line for each domain that the SHG's or its members' evaluations have scored. Only `memberIds` count. */
export function impactByDomain(evaluations, memberIds) {
  const current = evaluations.filter((row) => subjectKindOf(row) === "cbo" || memberIds.has(row.subject_id));
  const bySubject = groupBy(current, (evaluation) => evaluation.subject_id);
  const latest = [...bySubject.values()].map((own) => evaluationHistory(own).at(-1));
  const byKind = groupBy(latest, subjectKindOf);
  return ["cbo", "member"]
    .flatMap((subject) =>
      evaluationDomains(subject).map((domain) => domainImpact(subject, domain, byKind.get(subject) ?? [])),
    )
    .filter((line) => line.evaluated > 0);
}
