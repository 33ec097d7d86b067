// An office bearer's term includes `from` and excludes `to`.

export const POSTS = ["president", "secretary", "treasurer"];

export const hasEndedBy = (bearer, day) => Boolean(bearer.to) && bearer.to <= day;

export const holdsPostOn = (bearer, day) => bearer.from <= day && !hasEndedBy(bearer, day);

export const holderOf = (bearers, post, day) =>
  bearers.find((bearer) => bearer.post === post && holdsPostOn(bearer, day));

/** A post's first holder is taken to have held it from the start; a later one takes over today. */
export const nextTermStart = ({ cbo, bearers, post, member, today }) =>
  bearers.some((bearer) => bearer.post === post) ? today : [cbo.formation_date, member?.joined_on ?? ""].sort().at(-1);

/** The terms that `successor` takes over from, each ended on the day that hers starts. */
export const handedOverTo = (successor, bearers) =>
  bearers
    .filter((bearer) => bearer.id !== successor.id && bearer.post === successor.post)
    .filter((bearer) => holdsPostOn(bearer, successor.from))
    .map((bearer) => ({ ...bearer, to: successor.from }));

/** A leaving member's posts, ended on her last day. */
export const endedOn = (day, bearers) =>
  bearers
    .filter((bearer) => !hasEndedBy(bearer, day))
    .map((bearer) => ({ ...bearer, from: bearer.from < day ? bearer.from : day, to: day }));
