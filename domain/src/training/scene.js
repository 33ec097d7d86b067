// A scene is one attempt's world: the records that she starts with, her papers, and the key. It is never stored:
// the phone and the server both grow it from the attempt.
import { createWorld, finalWrites, keepingIds } from "./invent/world.js";
import { PARTS } from "./parts/index.js";

const USUAL_SLIP_COST = 10;

export function buildScene(exercise, attempt) {
  const practice = { practice_owner_id: attempt.user_id, attempt_id: attempt.id };
  const world = createWorld({ seed: attempt.id, day: attempt.started_on, practice });
  const { parts, papers, secondDevice } = exercise.setUp(world);
  return {
    exercise,
    attempt,
    parts,
    secondDevice,
    given: world.writes,
    slipCost: exercise.slipCost ?? USUAL_SLIP_COST,
    entries: parts.flatMap((part) => PARTS[part.kind].entries(part)),
    papers: papers ?? parts.flatMap((part) => PARTS[part.kind].papers(part)),
  };
}

/** What to save for her to start with. `keepId(digits)` is slow, so it runs only where the exercise is about IDs. */
export const openingWrites = ({ exercise, given }, keepId) =>
  keepingIds(given, exercise.needsIds ? keepId : () => ({}));

export const sceneCboIds = ({ given }) =>
  finalWrites(given)
    .filter(({ table }) => table === "cbos")
    .map(({ row }) => row.id);

/** The loans that she will have to apply for, each of which needs a product that allows it. */
export const loansToApplyFor = ({ parts }) =>
  parts.filter(({ kind }) => kind === "loans").flatMap(({ loans }) => loans);
