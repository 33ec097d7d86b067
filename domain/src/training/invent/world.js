// Invents CBOs and their people, as an ordered list of writes that the real rules accept.
import { cutOffId } from "../../books/cutOff.js";
import { partyField } from "../../books/parties.js";
import { practiceIdentity, practiceIdNumber, SPECIMEN_CARDS } from "../../identity/practiceIds.js";
import { POSTS } from "../../profiles/terms.js";
import { daysAfter, monthsAfter, roundUpToRupee } from "../../values/index.js";
import { cboNamer, inventMan, inventVillage } from "./names.js";
import { createRandom } from "./random.js";

/** Yearly rates by lender: each tier lends on at a margin. */
export const LENDING_RATES = { SHG: 12, VO: 9, CLF: 6 };

/** Rupees saved at each meeting, by each member of that type of CBO: least, most and step. */
const SAVINGS = { SHG: [50, 200, 10], VO: [200, 500, 50], CLF: [500, 1000, 100] };
// A federation is older than its members here, so that no member's dealings precede it.
const AGE_IN_DAYS = { SHG: [800, 1400], VO: [1500, 1800], CLF: [1900, 2200] };

function womenFrom(serial) {
  let next = serial;
  /** No two share a first name, so that a register is never ambiguous. */
  return (count) => {
    const women = new Map();
    while (women.size < count) {
      const id_number = practiceIdNumber(next++);
      const woman = { id_number, ...practiceIdentity(id_number) };
      women.set(woman.name.split(" ")[0], woman);
    }
    return [...women.values()];
  };
}

/**
 * `day` is the last day on which anything may happen. `practice` holds the fields that mark every CBO as a trainee's.
 * ID numbers start somewhere among the first `idRange` of the registry.
 */
export function createWorld({ seed, day, practice, idRange = 1e9 }) {
  const random = createRandom(seed);
  const nameCbo = cboNamer(random);
  const inventWomen = womenFrom(SPECIMEN_CARDS.length + random.integer(0, idRange));
  const village = inventVillage(random);
  const writes = [];
  let idCount = 0;
  const nextId = () => random.id("row", idCount++);

  function add(table, row) {
    writes.push({ table, row });
    return row;
  }

  const inventCbo = (type, details) => ({
    id: nextId(),
    type,
    name: nameCbo(type),
    village,
    formation_date: daysAfter(day, -random.integer(...AGE_IN_DAYS[type])),
    bank_account: `${random.integer(1, 9)}${random.digits(10)}`,
    ifsc: `PRAC0${random.digits(6)}`,
    meeting_frequency: "monthly",
    savings_amount: random.rupees(...SAVINGS[type]),
    status: "draft",
    ...practice,
    ...details,
  });

  /** Each has an `id_number`, which `keepingIds` turns into what a record may hold. */
  const inventMembers = (cbo, count) =>
    inventWomen(count).map((woman, place) => ({
      id: nextId(),
      cbo_id: cbo.id,
      ...woman,
      relative_name: inventMan(random),
      gender: "female",
      serial: place + 1,
    }));

  const addBearers = (cbo, members) =>
    members.map((member, place) =>
      add("office_bearers", {
        id: nextId(),
        cbo_id: cbo.id,
        member_id: member.id,
        post: POSTS[place],
        from: monthsAfter(day, -14),
      }),
    );

  const inventCutOff = (cbo, parties, date, details) => ({
    id: cutOffId(cbo.id),
    cbo_id: cbo.id,
    date,
    entries: parties.map((party) => ({
      [partyField(cbo)]: party.id,
      savings: cbo.savings_amount * random.integer(14, 26),
    })),
    ...details,
  });

  /** A loan under way on the cut-off's `date`, with about `months` instalments to go. */
  const inventRunningLoan = (lender, borrower, { date, amount, months, dueOn = monthsAfter(date, 1) }) => ({
    id: nextId(),
    borrower_type: borrower.type ? "cbo" : "member",
    borrower_id: borrower.id,
    amount,
    rate_pct: LENDING_RATES[lender.type],
    status: "disbursed",
    disbursed_on: date,
    running: { instalment: roundUpToRupee(Math.ceil(amount / months)), oldest_due: dueOn },
  });

  return {
    random,
    day,
    writes,
    nextId,
    add,
    inventCbo,
    inventMembers,
    inventCutOff,
    inventRunningLoan,
    addBearers,
    addCbo: (type, details) => add("cbos", inventCbo(type, details)),
    addMembers: (cbo, count) => inventMembers(cbo, count).map((member) => add("members", member)),
    approve: (cbo) => ["submitted", "approved"].map((status) => add("cbos", { ...cbo, status })).at(-1),
  };
}

/** The writes with each ID number replaced by `keep(digits)`, which gives the fields to store, if any. */
export const keepingIds = (writes, keep) =>
  writes.map(({ table, row: { id_number, ...row } }) => ({
    table,
    row: { ...row, ...(id_number && keep(id_number)) },
  }));

/** Each row as its last write leaves it, in the order of first writes. */
export const finalWrites = (writes) => [...new Map(writes.map((write) => [write.row.id, write])).values()];
