// A profile to fill in: `{ cbo, fields, parent, children, steps }`, where `cbo` is the right one.
import { entry } from "../marking/entries.js";

const FIELD_TYPES = {
  name: "text",
  village: "text",
  formation_date: "day",
  meeting_frequency: "choice",
  savings_amount: "amount",
  bank_account: "digits",
  ifsc: "digits",
};

export const PROFILE_FIELDS = Object.keys(FIELD_TYPES);

/** One that she makes herself may have any id. It is then the only CBO of its type in the attempt. */
export const findCbo = async (view, { id, type, attempt_id }) =>
  (await view.get("cbos", id)) ??
  (await view.list("cbos")).find((cbo) => cbo.attempt_id === attempt_id && cbo.type === type);

const formOf = (cbo, focus) => (answers) => [
  "CboForm",
  answers.profile
    ? { cboId: answers.profile, focus }
    : { type: cbo.type, practiceId: cbo.id, attemptId: cbo.attempt_id },
];

function entries({ cbo, fields, parent, children = [], steps }) {
  const inForm = (focus) => ({ step: steps?.[focus] ?? "profile", needs: "profile", opens: formOf(cbo, focus) });
  const joins = ({ id, name }) =>
    entry("joined", "record", true, {
      line: id,
      subject: name,
      step: "join_members",
      needs: "profile",
      opens: () => ["CboForm", { cboId: id, focus: "parent_id" }],
    });
  return [
    entry("profile", "record", true, { subject: cbo.name, step: "profile", cost: 100, opens: formOf(cbo) }),
    ...fields.map((name) => entry(name, FIELD_TYPES[name], cbo[name], inForm(name))),
    ...(parent ? [entry("parent_id", "record", true, { subject: parent.name, ...inForm("parent_id") })] : []),
    ...children.map(joins),
  ];
}

async function read({ cbo: right, fields, children = [] }, view) {
  const cbo = await findCbo(view, right);
  if (!cbo) return {};
  const answers = { profile: cbo.id, parent_id: Boolean(cbo.parent_id) };
  for (const name of fields) answers[name] = cbo[name];
  for (const { id } of children) answers[`${id}/joined`] = (await view.get("cbos", id))?.parent_id === cbo.id;
  return answers;
}

function papers({ cbo, parent, children = [], fields }) {
  const resolution = {
    title: "formation",
    subject: cbo.name,
    fields: [
      ["village", { name: cbo.village }],
      ["formation_date", { day: cbo.formation_date }],
      ["meeting_frequency", { word: cbo.meeting_frequency }],
      ["savings_amount", { paise: cbo.savings_amount }],
      ...(parent ? [["parent_id", { name: parent.name }]] : []),
    ],
    table: children.length > 0 ? { columns: ["member_cbo"], rows: children.map(({ name }) => [{ name }]) } : undefined,
  };
  const passbook = {
    title: "bank_passbook",
    subject: cbo.name,
    fields: [
      ["bank_account", cbo.bank_account],
      ["ifsc", cbo.ifsc],
    ],
  };
  return fields.length > 0 ? [resolution, passbook] : [];
}

export const profilePart = { entries, read, papers };

/** Sending a profile for review: `{ cbo }`. It follows a profile part. */
export const submissionPart = {
  entries: () => [
    entry("submitted", "step", true, {
      step: "submit_profile",
      needs: "profile",
      cost: 60,
      opens: (answers) => ["CboProfile", { cboId: answers.profile }],
    }),
  ],
  read: async ({ cbo }, view) => ({
    submitted: ["submitted", "approved"].includes((await findCbo(view, cbo))?.status),
  }),
  papers: () => [],
};
