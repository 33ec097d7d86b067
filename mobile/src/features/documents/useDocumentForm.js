import {
  activeMembers,
  assertFits,
  definitionOf,
  DOCUMENT_KINDS,
  field,
  inRegisterOrder,
  isIdCard,
  isProof,
  loadDocument,
  problem,
  PROOF_TYPES,
  Refusal,
  sortBy,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { object } from "yup";
import { useForm } from "../forms/useForm";
import { saveRecords, today, useLiveQuery } from "../records";
import { pointerWrites } from "./actions";
import { newDocumentWrites } from "./attachments";
import { dropParts, joinParts } from "./capture/parts";
import { loadHeldCbos } from "./library";
import { ownerName } from "./words";

const { title, expires_on } = definitionOf("documents").schema.fields;
const TYPED = object({ title, expires_on, cbo_id: field.required(field.id()) });

/** The CBOs to choose from, and the document being replaced if there is one. */
export const useDocumentFormData = (replacesId) =>
  useLiveQuery(
    async (view) => ({ cbos: await loadHeldCbos(view), earlier: replacesId && (await loadDocument(view, replacesId)) }),
    [replacesId],
  );

async function loadOwnerOptions(view, { cbo_id, owner_type }, keptId) {
  if (!cbo_id || owner_type === "cbo") return [];
  const rows = await view.list(owner_type === "member" ? "members" : "meetings", cbo_id);
  const active = new Set(activeMembers(rows, today()));
  const owners =
    owner_type === "member"
      ? inRegisterOrder(rows.filter((member) => active.has(member) || member.id === keptId))
      : sortBy(rows, (meeting) => meeting.date).reverse();
  const labelOf = (owner) => [ownerName(owner_type, owner), owner.relative_name].filter(Boolean).join(" · ");
  return owners.map((owner) => ({ value: owner.id, label: labelOf(owner), owner }));
}

function detailsOf({ parts, ...values }) {
  const details = {
    ...values,
    owner_id: values.owner_type === "cbo" ? values.cbo_id : values.owner_id,
    ...(!isProof(values) && { proof_type: null, expires_on: null }),
  };
  assertFits(TYPED, details);
  const problems = [
    !details.owner_id && problem("REQUIRED", "owner_id"),
    isProof(details) && !details.proof_type && problem("REQUIRED", "proof_type"),
    parts.length === 0 && problem("DOCUMENT_HAS_NO_FILE", "parts"),
  ].filter(Boolean);
  if (problems.length > 0) throw new Refusal(problems);
  return details;
}

function startingValues({ cboId, ownerType, ownerId, kind }, { cbos, earlier }) {
  const startKind = earlier?.kind ?? kind ?? (ownerType === "member" ? "id_proof" : "resolution");
  return {
    cbo_id: cboId ?? (cbos.length === 1 ? cbos[0].id : null),
    kind: startKind,
    owner_type: earlier?.owner_type ?? ownerType ?? DOCUMENT_KINDS[startKind].owners[0],
    owner_id: earlier?.owner_id ?? ownerId ?? null,
    proof_type: earlier?.proof_type ?? null,
    title: earlier?.title ?? null,
    expires_on: null,
    replaces_id: earlier?.id,
    parts: [],
  };
}

/** How the pictures are gathered; undefined until a proof's type says whether it must be masked. */
function shapeOf(values) {
  if (isIdCard(values)) return "card";
  if (isProof(values)) return values.proof_type ? "pages" : undefined;
  return values.kind === "photo" ? "photo" : "pages";
}

export function useDocumentForm(params, data, onSaved) {
  const [progress, setProgress] = useState();

  async function onSubmit(values) {
    const details = detailsOf(values);
    const part = await joinParts(values.parts, values.kind, setProgress).finally(() => setProgress(undefined));
    const writes = await newDocumentWrites(part, details);
    await saveRecords([...writes, ...(await pointerWrites(writes[0].row))]);
    await dropParts(values.parts.filter(({ id }) => id !== part.id));
  }

  const { cboId, ownerId, kind, replacesId } = params;
  const draftKey = ["document", cboId, ownerId, kind, replacesId].join("/");
  const form = useForm({ defaultValues: startingValues(params, data), draftKey, onSubmit });
  const values = useWatch({ control: form.control });
  const { data: owners = [] } = useLiveQuery(
    (view) => loadOwnerOptions(view, values, data.earlier?.owner_id ?? ownerId),
    [values.cbo_id, values.owner_type],
  );
  const set = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const forgetOwner = () => set("owner_id", null);

  function onKind(newKind) {
    if (!PROOF_TYPES[newKind]?.includes(values.proof_type)) set("proof_type", null);
    if (params.ownerType) return;
    const [usualOwner] = DOCUMENT_KINDS[newKind].owners;
    if (usualOwner !== values.owner_type) forgetOwner();
    set("owner_type", usualOwner);
  }

  const save = async () => (await form.submit()) && onSaved();
  return { form, values, owners, progress, shape: shapeOf(values), onKind, forgetOwner, save };
}
