import {
  CBO_PROFILE_FIELDS,
  inRegisterOrder,
  isSameSet,
  newId,
  PARENT_TYPES,
  sortBy,
  tidyTyped,
  villagesOf,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { withAttachments } from "../documents/attachments";
import { useForm } from "../forms/useForm";
import { useLiveQuery, view } from "../records";
import { useSession, useUser } from "../session";
import { CHECKED_ON_SAVE, saveProfileWrites, savingWith, tidyName, withEdits } from "./editing";
import { loadCandidates } from "./useBearerForm";

/** The CBO being edited, if any, and what its fields can be chosen from. */
export function useCboFormData(cboId) {
  const blockId = useSession((session) => session.blockId);
  return useLiveQuery(
    async (view) => {
      const cbo = cboId && (await view.get("cbos", cboId));
      return {
        cbo,
        federations: (await view.list("cbos")).filter(({ type }) => type !== "SHG"),
        villages: villagesOf(await view.list("places"), blockId).map(({ name }) => name),
        members: cbo ? inRegisterOrder(await loadCandidates(view, cbo)) : [],
      };
    },
    [cboId, blockId],
  );
}

/** A new CBO may join any federation but an exercise's, and then belongs to that federation's set. */
export function parentChoices(federations, type, opened) {
  const isFree = !opened.status && !opened.attempt_id;
  const fits = (parent) =>
    parent.type === PARENT_TYPES[type] && (isFree ? !parent.attempt_id : isSameSet(parent, opened));
  return sortBy(federations.filter(fits), ({ name }) => name);
}

const compact = (text) => tidyTyped(text).replace(/[ -]/g, "").toUpperCase() || null;

async function saveCbo({ opened, ...values }) {
  const row = await withEdits("cbos", opened, {
    ...values,
    name: tidyName(values.name),
    village: tidyName(values.village),
    bank_account: compact(values.bank_account),
    ifsc: compact(values.ifsc),
  });
  if (!opened.status && row.parent_id)
    row.practice_owner_id = (await view.get("cbos", row.parent_id))?.practice_owner_id;
  await saveProfileWrites(await withAttachments("cbos", row));
  return row.id;
}

/** A CBO that an exercise asks for comes with its `practiceId` and `attemptId`. */
export function useCboForm({ cbo, type = "SHG", parentId, practiceId, attemptId }) {
  const user = useUser();
  const [defaultValues] = useState(() => {
    const opened = cbo ?? {
      id: practiceId ?? newId(),
      ...(attemptId && { attempt_id: attemptId, practice_owner_id: user.id }),
    };
    const shown = cbo ?? { type, parent_id: parentId };
    return { ...Object.fromEntries(CBO_PROFILE_FIELDS.map((name) => [name, shown[name] ?? null])), opened };
  });
  const form = useForm({
    table: "cbos",
    schema: CHECKED_ON_SAVE,
    defaultValues,
    draftKey: `cbo/${cbo?.id ?? practiceId ?? parentId ?? "new"}`,
  });
  return { ...form, saveThen: savingWith(form, saveCbo) };
}
