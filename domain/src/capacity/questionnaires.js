// A released questionnaire never changes: new questions make a new version, added after the old one.
// The questions' words are in the app's language files, under each item's key.

export const MAX_ANSWER = 4;

const questionnaire = (subject, version, itemsByDomain) => ({
  id: `${subject}-${version}`,
  subject,
  version,
  domains: Object.entries(itemsByDomain).map(([domain, items]) => ({ domain, items })),
  items: Object.values(itemsByDomain).flat(),
});

export const QUESTIONNAIRES = [
  questionnaire("member", 1, {
    money: ["own_income", "own_account"],
    voice: ["big_purchases", "health_schooling"],
    mobility: ["goes_out", "own_time"],
    confidence: ["speaks_up", "meets_officials"],
    livelihood: ["chooses_work", "uses_loan"],
    collective: ["village_assembly", "acts_together"],
  }),
  questionnaire("cbo", 1, {
    meetings: ["meets_regularly"],
    saving: ["saves_regularly"],
    lending: ["lends_fairly"],
    repayment: ["repays_on_time"],
    bookkeeping: ["writes_books"],
    leadership: ["rotates_leaders"],
    federation: ["joins_vo"],
    social_action: ["takes_action"],
  }),
];

/** The domains that `member` or `cbo` questionnaires score. */
export const evaluationDomains = (subject) => [
  ...new Set(
    QUESTIONNAIRES.filter((form) => form.subject === subject).flatMap(({ domains }) =>
      domains.map(({ domain }) => domain),
    ),
  ),
];

/** Everything that a training module can address. */
export const CAPACITY_GAPS = [...evaluationDomains("cbo"), ...evaluationDomains("member")];

export const currentQuestionnaire = (subject) => QUESTIONNAIRES.filter((form) => form.subject === subject).at(-1);

/** Undefined for an evaluation that another program made with questions of its own. */
export const questionnaireOf = (evaluation) => QUESTIONNAIRES.find((form) => form.id === evaluation.questionnaire);

export const subjectKindOf = (evaluation) => (evaluation.subject_type === "member" ? "member" : "cbo");

export const totalOfAnswers = (answers) => Object.values(answers).reduce((total, answer) => total + answer, 0);
