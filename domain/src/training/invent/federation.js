import { SHG_MIN_MEMBERS } from "../../profiles/membership.js";
import { POSTS } from "../../profiles/terms.js";
import { daysAfter, monthsAfter } from "../../values/index.js";
import { holdMeeting, openBooks } from "./history.js";
import { createWorld } from "./world.js";

const MONTHS = 12;
/** For this many last meetings one member of every other SHG pays nothing, which leaves her loan overdue. */
const MONTHS_IN_DEFAULT = 3;

const times = (count, make) => Array.from({ length: count }, make);

/** Each tier's bearers are different women, so that nobody holds too many posts. */
function appoint(world, cbo, shgs, tier) {
  const leaders = POSTS.map((_, place) => shgs[place % shgs.length].parties[tier * POSTS.length + place]);
  world.addBearers(cbo, leaders);
  world.approve(cbo);
}

function addShg(world, vo) {
  const cbo = world.addCbo("SHG", { parent_id: vo.id });
  const shg = { cbo, parties: world.addMembers(cbo, world.random.integer(SHG_MIN_MEMBERS, SHG_MIN_MEMBERS + 3)) };
  appoint(world, cbo, [shg], 0);
  return shg;
}

function addVo(world, clf, shgCount) {
  const cbo = world.addCbo("VO", { parent_id: clf.id });
  const shgs = times(shgCount, () => addShg(world, cbo));
  appoint(world, cbo, shgs, 1);
  return { cbo, parties: shgs.map((shg) => shg.cbo), shgs };
}

/**
 * The writes of an invented CLF with its VOs and SHGs, and a year of their meetings and loans up to `day`.
 * New loans are given under `product`. The other settings are `createWorld`'s.
 */
export function inventFederation({ product, voCount = 2, shgsPerVo = 2, ...settings }) {
  const world = createWorld(settings);
  const clf = world.addCbo("CLF");
  const vos = times(voCount, () => addVo(world, clf, shgsPerVo));
  const shgs = vos.flatMap((vo) => vo.shgs);
  appoint(world, clf, shgs, 2);

  const opening = monthsAfter(daysAfter(world.day, -world.random.integer(5, 20)), -MONTHS);
  const groups = [...shgs, ...vos, { cbo: clf, parties: vos.map((vo) => vo.cbo) }];
  const allBooks = groups.map(({ cbo, parties }) => openBooks(world, cbo, parties, opening));
  const purses = new Map(allBooks.map(({ cbo, purse }) => [cbo.id, purse]));
  for (let month = 1; month <= MONTHS; month += 1) {
    for (const [place, books] of allBooks.entries()) {
      const defaulterId = place % 2 === 0 && month > MONTHS - MONTHS_IN_DEFAULT && books.longLoan.borrower_id;
      holdMeeting(world, books, { date: monthsAfter(opening, month), product, purses, defaulterId });
    }
  }
  return world.writes;
}
