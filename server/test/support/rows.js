// Invented rows with only the spec's fields.
import { newId } from "@cooperative-erp/domain";
import { upsert } from "./client.js";

export const FORMED_ON = "2020-01-01";

export const aCbo = (details) => ({
  id: newId(),
  type: "SHG",
  name: "गंगा SHG",
  village: "Rampur",
  formation_date: FORMED_ON,
  status: "draft",
  ...details,
});

export const aMember = (cbo, details) => ({
  id: newId(),
  cbo_id: cbo.id,
  name: "Sita Devi",
  gender: "female",
  ...details,
});

/** An SHG with its members, and the `ops` that make them. */
export function anShg(details, memberCount = 10) {
  const cbo = aCbo(details);
  const members = Array.from({ length: memberCount }, (_, index) => aMember(cbo, { name: `Member ${index + 1}` }));
  return { cbo, members, ops: [upsert("cbos", cbo), ...members.map((member) => upsert("members", member))] };
}

export const aMeeting = ({ cbo, members }, { savings = 100_00, ...details } = {}) => ({
  id: newId(),
  cbo_id: cbo.id,
  type: cbo.type,
  date: "2024-04-05",
  place: "School",
  status: "submitted",
  entries: members.map((member) => ({ member_id: member.id, present: true, savings, repayment: 0 })),
  ...details,
});

export const aResolution = (cbo) => ({
  id: newId(),
  owner_type: "cbo",
  owner_id: cbo.id,
  kind: "resolution",
  mime: "application/pdf",
});

export function uploadForm(fields, bytes) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([bytes]), "scan");
  return form;
}
