// An office bearer's term includes `from` and excludes `to`.
import { refusal } from "../records/problem.js";

export const POSTS = ["president", "secretary", "treasurer"];

export const hasEndedBy = (bearer, day) => Boolean(bearer.to) && bearer.to <= day;

export const holdsPostOn = (bearer, day) => bearer.from <= day && !hasEndedBy(bearer, day);

export const holderOf = (bearers, post, day) =>
  bearers.find((bearer) => bearer.post === post && holdsPostOn(bearer, day));

/** A post's first holder is taken to have held it from the start; a later one takes over today. */
export const nextTermStart = ({ cbo, bearers, post, member, today }) =>
  bearers.some((bearer) => bearer.post === post) ? today : [cbo.formation_date, member?.joined_on ?? ""].sort().at(-1);

const overlap = (one, other) =>
  [one, other].every((term) => !hasEndedBy(term, one.from) && !hasEndedBy(term, other.from));

const rivalsOf = (bearer, bearers) =>
  bearers.filter((other) => other.id !== bearer.id && other.post === bearer.post && overlap(bearer, other));

/** Whom a new, running term takes over from. */
export const predecessorOf = (successor, bearers, today) =>
  hasEndedBy(successor, today) ? undefined : rivalsOf(successor, bearers).find(({ from }) => from <= successor.from);

/** The rows to save so that a post has one holder at a time: a new term ends the one before it. */
export function withHandover(bearer, bearers, today) {
  const stored = bearers.find(({ id }) => id === bearer.id);
  const predecessor = stored ? undefined : predecessorOf(bearer, bearers, today);
  // Two phones may each have named a holder. That overlap must not stop either term from being put right.
  const excused = stored ? rivalsOf(stored, bearers) : [predecessor];
  if (rivalsOf(bearer, bearers).some((rival) => !excused.includes(rival))) throw refusal("TERM_OVERLAPS", "from");
  return predecessor ? [{ ...predecessor, to: bearer.from }, bearer] : [bearer];
}

/** A leaving member's posts, ended on her last day. */
export const endedOn = (day, bearers) =>
  bearers
    .filter((bearer) => !hasEndedBy(bearer, day))
    .map((bearer) => ({ ...bearer, from: bearer.from < day ? bearer.from : day, to: day }));
