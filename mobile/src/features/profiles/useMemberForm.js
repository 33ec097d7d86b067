import {
  assertFits,
  birthAsTyped,
  definitionOf,
  endedOn,
  keptIdFields,
  loadPostsOf,
  newId,
  nextSerial,
  parseBirth,
  parseIdNumber,
  problem,
  Refusal,
  storedFields,
  typedIdProblem,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { withAttachments } from "../documents/attachments";
import { useForm } from "../forms/useForm";
import { today, useLiveQuery, view } from "../records";
import { useSession } from "../session";
import { CHECKED_ON_SAVE, saveProfileWrites, savingWith, tidyName, withEdits } from "./editing";

const PLAIN_FIELDS = [
  "name",
  "relative_name",
  "gender",
  "phone",
  "id_number_hash",
  "id_last4",
  "photo_doc_id",
  "storage_consent",
  "joined_on",
  "left_on",
];

export const loadAllowsRealIds = async (view, blockId) =>
  Boolean((await view.get("block_settings", blockId))?.allow_real_ids);

export function useMemberFormData(cboId, memberId) {
  const blockId = useSession((session) => session.blockId);
  return useLiveQuery(
    async (view) => {
      const members = await view.list("members", cboId);
      return {
        cbo: await view.get("cbos", cboId),
        member: members.find(({ id }) => id === memberId),
        seatsTaken: members.filter((member) => !member.left_on).length,
        allowRealIds: await loadAllowsRealIds(view, blockId),
      };
    },
    [cboId, memberId, blockId],
  );
}

/** Her posts end when she leaves. The server ends those in federations that this user does not work on. */
async function postEndings(member) {
  const writes = [];
  for (const row of member.left_on ? endedOn(member.left_on, await loadPostsOf(view, member)) : []) {
    if (await view.reaches(row.cbo_id)) writes.push({ table: "office_bearers", row });
  }
  return writes;
}

/** Reports the typed ID and date of birth together with every other field that does not fit. */
function assertReadable(row, typedProblems) {
  const members = definitionOf("members");
  const problems = typedProblems.filter(Boolean);
  try {
    assertFits(members.schema, storedFields(members, row));
  } catch (error) {
    if (!error.problems) throw error;
    problems.push(...error.problems);
  }
  if (problems.length > 0) throw new Refusal(problems);
}

async function saveMember({ opened, id_number, dob, ...values }, allowRealIds) {
  const birth = parseBirth(dob, today());
  const names = { name: tidyName(values.name), relative_name: tidyName(values.relative_name) };
  const row = await withEdits("members", opened, { ...values, ...names, ...birth });
  assertReadable(row, [
    !birth && problem("BIRTH_UNREADABLE", "dob"),
    id_number?.trim() && typedIdProblem(id_number, { allowRealIds }),
  ]);
  const members = await view.list("members", row.cbo_id);
  const stored = members.find(({ id }) => id === row.id);
  if (!stored) row.serial = nextSerial(members);
  // A match was for the old number.
  const hasNewId = stored && (stored.id_number_hash ?? null) !== (row.id_number_hash ?? null);
  if (hasNewId && ["matched", "partial"].includes(row.kyc_status)) row.kyc_status = "none";
  await saveProfileWrites([...(await withAttachments("members", row)), ...(await postEndings(row))]);
  return row;
}

export const deleteMember = (member) => saveProfileWrites([{ table: "members", remove: member.id }]);

export function useMemberForm({ cbo, member, allowRealIds }) {
  const idSalt = useSession((session) => session.idSalt);
  const [defaultValues] = useState(() => {
    const shown = member ?? { gender: "female", storage_consent: false };
    return {
      ...Object.fromEntries(PLAIN_FIELDS.map((name) => [name, shown[name] ?? null])),
      dob: birthAsTyped(shown) || null,
      id_number: null,
      opened: member ?? { id: newId(), cbo_id: cbo.id },
    };
  });
  const form = useForm({
    table: "members",
    schema: CHECKED_ON_SAVE,
    defaultValues,
    draftKey: `member/${member?.id ?? cbo.id}`,
    omitFromDraft: ["id_number"],
  });
  const set = (values) =>
    Object.entries(values).forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));

  /** A number is hashed as soon as it is whole, so that the form and its draft hold only what the record will. */
  function takeIdNumber(text) {
    if (!parseIdNumber(text)) return;
    const fault = typedIdProblem(text, { allowRealIds });
    if (fault) return form.setError("id_number", { type: fault.code, problem: fault });
    form.clearErrors("id_number");
    set({ id_number: null, ...keptIdFields(parseIdNumber(text), idSalt) });
  }

  /** Fills in what is still blank from the card, as one would copy it. */
  function takeCard(card) {
    const { name, dob } = form.getValues();
    set({ name: name || card.name, dob: dob || String(card.birth_year) });
    takeIdNumber(card.id_number);
  }

  return {
    ...form,
    takeIdNumber,
    takeCard,
    clearId: () => set({ id_number: null, id_number_hash: null, id_last4: null }),
    saveThen: savingWith(form, (values) => saveMember(values, allowRealIds)),
  };
}
