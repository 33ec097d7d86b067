import { formatInstant, t } from "../../i18n";
import { exerciseTitle } from "../training/words";

export const STAGE_LOOKS = {
  not_started: { tone: "neutral", icon: "timer-sand-empty" },
  working: { tone: "info", icon: "progress-clock" },
  stuck: { tone: "danger", icon: "hand-back-right-outline" },
  complete: { tone: "success", icon: "certificate-outline" },
};

export const STANDING_LOOKS = {
  passed: { tone: "success", icon: "check" },
  stuck: STAGE_LOOKS.stuck,
  returned: { tone: "warning", icon: "undo-variant" },
  working: STAGE_LOOKS.working,
  not_started: STAGE_LOOKS.not_started,
};

/** One of the keys of `STANDING_LOOKS`. */
export function standingState(standing) {
  if (standing?.returned) return "returned";
  if (standing?.passed) return "passed";
  if (standing?.stuck) return "stuck";
  return standing?.attempts.length > 0 ? "working" : "not_started";
}

export const stateText = (state) => t(`classroom.states.${state}`);

/** The score that counts towards a pass once there is one, and until then her best in any mode. */
export const shownScore = (standing) => standing?.counted ?? standing?.best ?? null;

export const standingText = (standing) =>
  [
    stateText(standingState(standing)),
    shownScore(standing) !== null && t("classroom.board.score", { score: shownScore(standing) }),
    standing?.checks > 0 && t("classroom.board.tries", { count: standing.checks }),
  ]
    .filter(Boolean)
    .join(", ");

/** Blank while the server has not said. */
export function lastSyncText({ last_synced_at: at }) {
  if (at === undefined) return "";
  return at === null ? t("classroom.board.neverSynced") : t("classroom.board.synced", { at: formatInstant(at) });
}

/** The board as a table for a spreadsheet. */
export const boardTable = ({ exercises, trainees }) => ({
  columns: [
    ...["name", "phone", "stage", "passed", "score", "lastSync"].map((name) => t(`classroom.columns.${name}`)),
    ...exercises.flatMap((exercise) => [
      exerciseTitle(exercise),
      t("classroom.columns.tries", { exercise: exerciseTitle(exercise) }),
    ]),
  ],
  rows: trainees.map(({ name, phone, stage, passed, score, last_synced_at, standings }) => [
    name,
    phone ?? null,
    stateText(stage),
    passed,
    score,
    last_synced_at ? formatInstant(last_synced_at) : null,
    ...standings.flatMap((standing) => [shownScore(standing), standing?.checks ?? 0]),
  ]),
});
