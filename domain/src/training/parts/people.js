// The parts of an exercise that are about people: members to add, bearers to appoint, identities to check.
import { birthYearOf } from "../../profiles/membership.js";
import { hasEndedBy } from "../../profiles/terms.js";
import { indexById } from "../../values/index.js";
import { inEitherScript } from "../invent/names.js";
import { entry } from "../marking/entries.js";
import { pairUp } from "./pairUp.js";
import { findCbo } from "./profile.js";

const idCard = ({ name, relative_name, birth_year, id_number }) => ({
  title: "id_card",
  subject: name,
  fields: [
    ["relative_name", { name: relative_name }],
    ["birth_year", birth_year],
    ["id_number", id_number.replace(/\d{4}(?!$)/g, "$& ")],
  ],
});

function memberEntries(member) {
  const line = member.id;
  const cell = (column, type, right, focus = column) =>
    entry(column, type, right, {
      line,
      subject: member.name,
      step: "members",
      needs: column === "member" ? "profile" : `${line}/member`,
      opens: (answers) => ["MemberForm", { cboId: answers.profile, memberId: answers[`${line}/member`], focus }],
    });
  return [
    cell("member", "record", true, "name"),
    cell("name", "text", member.name),
    cell("relative_name", "text", member.relative_name),
    cell("birth_year", "number", member.birth_year, "dob"),
    cell("id_last4", "digits", member.id_number.slice(-4), "id_number"),
  ];
}

/** `{ cbo, members, enteredForHer }`. It follows a profile part. */
export const membersPart = {
  entries: ({ members }) => [
    ...members.flatMap(memberEntries),
    entry("other_members", "text", null, {
      step: "members",
      needs: "profile",
      opens: (answers) => ["CboProfile", { cboId: answers.profile, tab: "members" }],
    }),
  ],
  async read({ cbo: right, members, enteredForHer }, view) {
    const cbo = await findCbo(view, right);
    const given = indexById(enteredForHer);
    const hers = cbo
      ? (await view.list("members", cbo.id)).filter(({ id, left_on }) => !given.has(id) && !left_on)
      : [];
    const pairs = pairUp(members, hers, [
      (member, row) => inEitherScript(member.name) === inEitherScript(row.name),
      (member, row) => member.id_number.slice(-4) === row.id_last4,
      () => true,
    ]);
    const others = hers.filter((row) => ![...pairs.values()].includes(row));
    const answers = { other_members: others.map(({ name }) => name).join(", ") };
    for (const [{ id }, row] of pairs) {
      const { name, relative_name, id_last4 } = row;
      const cells = { member: row.id, name, relative_name, id_last4, birth_year: birthYearOf(row) };
      for (const [column, value] of Object.entries(cells)) answers[`${id}/${column}`] = value;
    }
    return answers;
  },
  papers: ({ members }) => members.map(idCard),
};

/** `{ cbo, holders: [{ post, member, group }], from, cost }`. `from` is marked only if it is given. */
export const bearersPart = {
  entries({ holders, from, cost }) {
    const details = {
      step: "bearers",
      needs: "profile",
      opens: (answers) => ["CboProfile", { cboId: answers.profile }],
    };
    return [
      ...holders.map(({ post, member }) =>
        entry("holder", "text", member.name, { ...details, line: post, of: post, slip: "wrong_member", cost }),
      ),
      ...(from ? [entry("term_from", "day", from, details)] : []),
    ];
  },
  async read({ cbo: right, holders, from }, view, today) {
    const cbo = await findCbo(view, right);
    const serving = cbo ? (await view.list("office_bearers", cbo.id)).filter((row) => !hasEndedBy(row, today)) : [];
    const memberIds = serving.map((bearer) => bearer.member_id);
    const members = indexById(await view.getMany("members", memberIds));
    // One wrong date is usually typed for every post, and is one slip.
    const answers = { term_from: serving.find((bearer) => bearer.from !== from)?.from ?? from };
    for (const { post } of holders) {
      const names = serving.filter((row) => row.post === post).map((row) => members.get(row.member_id)?.name);
      answers[`${post}/holder`] = names.sort().join(", ");
    }
    return answers;
  },
  papers: ({ cbo, holders, from }) => [
    {
      title: "election",
      subject: cbo.name,
      fields: from ? [["term_from", { day: from }]] : [],
      table: {
        columns: ["post", "member", ...(holders[0].group ? ["group"] : [])],
        rows: holders.map(({ post, member, group }) => [
          { word: post },
          { name: member.name },
          ...(group ? [{ name: group.name }] : []),
        ]),
      },
    },
  ],
};

/** `{ cbo, checks: [{ member, status, step }] }`, where `member` is as her card shows her. */
export const ekycPart = {
  entries: ({ cbo, checks }) =>
    checks.flatMap(({ member, status, step }) => {
      const details = { line: member.id, subject: member.name, step };
      const params = { cboId: cbo.id, memberId: member.id };
      return [
        entry("birth_year", "number", member.birth_year, { ...details, opens: () => ["MemberForm", params] }),
        entry("kyc_status", "choice", status, { ...details, opens: () => ["Ekyc", params] }),
      ];
    }),
  async read({ cbo }, view) {
    const answers = {};
    for (const member of await view.list("members", cbo.id)) {
      answers[`${member.id}/birth_year`] = birthYearOf(member);
      answers[`${member.id}/kyc_status`] = member.kyc_status === "none" ? null : member.kyc_status;
    }
    return answers;
  },
  papers: ({ checks }) => checks.map(({ member }) => idCard(member)),
};
