// Documents to attach: `{ cbo, members, proofs: [{ member, kind, proof_type }] }`, and the CBO's resolution.
import { entry } from "../marking/entries.js";

const PROOF_KINDS = ["id_proof", "address_proof"];

function entries({ cbo, members, proofs }) {
  const at = (ownerType, ownerId) => () => ["Documents", { cboId: cbo.id, ownerType, ownerId }];
  const proofOf = (member, kind) =>
    entry(kind, "choice", proofs.find((proof) => proof.member === member && proof.kind === kind)?.proof_type, {
      line: member.id,
      subject: member.name,
      step: kind,
      opens: at("member", member.id),
    });
  return [
    entry("resolution", "record", true, { subject: cbo.name, step: "resolution", opens: at("cbo", cbo.id) }),
    ...members.flatMap((member) => PROOF_KINDS.map((kind) => proofOf(member, kind))),
  ];
}

/** What a file shows cannot be marked: only whose it is, and what it is filed as. */
async function read({ cbo }, view) {
  const all = await view.list("documents", cbo.id);
  const replaced = new Set(all.filter((row) => !row.deleted_on).map((row) => row.replaces_id));
  const answers = {};
  for (const { id, kind, owner_id, proof_type, deleted_on } of all) {
    if (deleted_on || replaced.has(id)) continue;
    if (kind === "resolution" && owner_id === cbo.id) answers.resolution = true;
    if (PROOF_KINDS.includes(kind)) answers[`${owner_id}/${kind}`] = proof_type ?? "other_proof";
  }
  return answers;
}

const papers = ({ cbo, proofs }) => [
  {
    title: "formation",
    subject: cbo.name,
    fields: [
      ["village", { name: cbo.village }],
      ["formation_date", { day: cbo.formation_date }],
      ["savings_amount", { paise: cbo.savings_amount }],
    ],
  },
  ...proofs.map(({ member, kind, proof_type }) => ({
    title: proof_type,
    subject: member.name,
    fields: [
      ["relative_name", { name: member.relative_name }],
      ["village", { name: cbo.village }],
    ],
    closing: [["file_as", { word: kind }]],
  })),
];

export const documentsPart = { entries, read, papers };
