// A trainee who does an exercise from its key, one record at a time, as the screens would have her do it.
import { hasEndedBy, newId, PDF } from "../../src/index.js";
import { keyOf } from "../../src/training/marking/entries.js";
import { PARTS } from "../../src/training/parts/index.js";

const saveAll = async ({ save }, writes) => {
  for (const { table, row } of writes) await save(table, row);
};

const change = async ({ save, view }, table, id, changes) =>
  save(table, { ...(await view.get(table, id)), ...changes });

const attach = ({ save }, cbo, details) =>
  save("documents", { id: newId(), cbo_id: cbo.id, mime: PDF, size_bytes: 2000, ...details });

const SOLVERS = {
  async profile(desk, { cbo, parent, children = [] }) {
    await change(desk, "cbos", cbo.id, { ...cbo, parent_id: parent?.id });
    for (const child of children) await change(desk, "cbos", child.id, { parent_id: cbo.id });
  },
  async members({ save }, { members }) {
    for (const { id_number, ...member } of members) {
      await save("members", { ...member, id: newId(), id_last4: id_number.slice(-4) });
    }
  },
  async bearers({ save, view, today }, { cbo, holders, from = today }) {
    const serving = (await view.list("office_bearers", cbo.id)).filter((bearer) => !hasEndedBy(bearer, today));
    for (const { post, member } of holders) {
      const holder = serving.find((bearer) => bearer.post === post);
      if (holder?.member_id === member.id) continue;
      if (holder) await save("office_bearers", { ...holder, to: today });
      await save("office_bearers", { id: newId(), cbo_id: cbo.id, member_id: member.id, post, from });
    }
  },
  submission: (desk, { cbo }) => change(desk, "cbos", cbo.id, { status: "submitted" }),
  async documents(desk, { cbo, proofs }) {
    await attach(desk, cbo, { owner_type: "cbo", owner_id: cbo.id, kind: "resolution" });
    for (const { member, kind, proof_type } of proofs) {
      await attach(desk, cbo, { owner_type: "member", owner_id: member.id, kind, proof_type });
    }
  },
  async ekyc(desk, { checks }) {
    for (const { member, status } of checks) {
      await change(desk, "members", member.id, { birth_year: member.birth_year });
      await change(desk, "members", member.id, { kyc_status: status, kyc_consent_on: desk.today });
    }
  },
  cut_off: (desk, part, answers) => saveAll(desk, PARTS.cut_off.writes(part, answers)),
  async meeting(desk, part, answers) {
    const [{ row }] = PARTS.meeting.writes(part, answers);
    await desk.save("meetings", { ...(await desk.reopened(row.id)), ...row });
  },
  async loans(desk, part, answers) {
    const [product] = await desk.view.list("loan_products");
    for (const { row } of PARTS.loans.writes(part, answers)) {
      const { status, disbursed_on, mode, ...application } = row;
      await desk.save("loans", { ...application, product_id: product.id, status: "applied" });
      await desk.letOthersAct();
      const { status: decision } = await desk.view.get("loans", row.id);
      if (decision === "approved") await change(desk, "loans", row.id, { status, disbursed_on, mode });
    }
  },
};

/** `slips` are answers that she gives in place of the right ones, in the parts that are about money. */
export async function solve(desk, slips = {}) {
  const { scene } = desk;
  for (const part of scene.parts) {
    await SOLVERS[part.kind](desk, part, { ...keyOf(scene.entries), ...slips });
    await desk.letOthersAct();
  }
}
