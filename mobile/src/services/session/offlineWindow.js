// The 7 days run from the last contact with the server. Time is only ever added, so turning the clock back wins none.

const OFFLINE_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

export const windowFromContact = (now) => ({ usedMs: 0, seenAt: now });

export const windowAt = ({ usedMs, seenAt }, now) => ({ usedMs: usedMs + Math.max(0, now - seenAt), seenAt: now });

export const hasLapsed = ({ usedMs }) => usedMs > OFFLINE_WINDOW_MS;
