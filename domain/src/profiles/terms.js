// An office bearer's term includes `from` and excludes `to`.

export const POSTS = ["president", "secretary", "treasurer"];

export const hasEndedBy = (bearer, day) => Boolean(bearer.to) && bearer.to <= day;

export const holdsPostOn = (bearer, day) => bearer.from <= day && !hasEndedBy(bearer, day);

export const holderOf = (bearers, post, day) =>
  bearers.find((bearer) => bearer.post === post && holdsPostOn(bearer, day));
