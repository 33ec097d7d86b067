import {
  assertFits,
  BEARER_PROFILE_FIELDS,
  changedFields,
  definitionOf,
  holderOf,
  inRegisterOrder,
  loadShgsWithin,
  newId,
  nextTermStart,
  POSTS,
  sortBy,
  storedFields,
  withHandover,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { useForm } from "../forms/useForm";
import { today, useLiveQuery, view } from "../records";
import { CHECKED_ON_SAVE, saveProfileWrites, withEdits } from "./editing";

/** The members of a CBO, or of the SHGs under it, each with the name of her `shg` in a federation. */
export async function loadCandidates(view, cbo) {
  const candidates = [];
  for (const shg of sortBy(await loadShgsWithin(view, cbo), ({ name }) => name)) {
    const members = inRegisterOrder(await view.list("members", shg.id));
    candidates.push(...members.map((member) => ({ ...member, shg: shg.id === cbo.id ? null : shg.name })));
  }
  return candidates;
}

/** Those who have left are offered only where one of them is already the choice. */
export const memberOptions = (candidates, chosenId) =>
  candidates
    .filter((member) => !member.left_on || member.id === chosenId)
    .map(({ id, name, relative_name, shg }) => {
      const details = [relative_name, shg].filter(Boolean).join(", ");
      return { value: id, label: details ? `${name} (${details})` : name };
    });

export const useBearerFormData = (cboId) =>
  useLiveQuery(
    async (view) => {
      const cbo = await view.get("cbos", cboId);
      const bearers = await view.list("office_bearers", cboId);
      return { cbo, bearers, candidates: cbo ? await loadCandidates(view, cbo) : [] };
    },
    [cboId],
  );

async function saveBearer({ opened, ...values }) {
  const definition = definitionOf("office_bearers");
  const bearer = await withEdits("office_bearers", opened, values);
  assertFits(definition.schema, storedFields(definition, bearer));
  // An override was given to one member in one post.
  if (changedFields(opened, bearer, ["member_id", "post"]).length > 0) bearer.override = null;
  const rows = withHandover(bearer, await view.list("office_bearers", bearer.cbo_id), today());
  await saveProfileWrites(rows.map((row) => ({ table: "office_bearers", row })));
}

export const deleteBearer = (bearer) => saveProfileWrites([{ table: "office_bearers", remove: bearer.id }]);

export function useBearerForm({ cbo, bearers, candidates, bearer, post }) {
  const startOf = (values) =>
    nextTermStart({
      cbo,
      bearers,
      post: values.post,
      member: candidates.find(({ id }) => id === values.member_id),
      today: today(),
    });
  const [defaultValues] = useState(() => {
    const firstPost = post ?? POSTS.find((each) => !holderOf(bearers, each, today())) ?? POSTS[0];
    const shown = bearer ?? { post: firstPost, from: startOf({ post: firstPost }) };
    return {
      ...Object.fromEntries(BEARER_PROFILE_FIELDS.map((name) => [name, shown[name] ?? null])),
      opened: bearer ?? { id: newId(), cbo_id: cbo.id },
    };
  });
  const [suggested, setSuggested] = useState(bearer ? undefined : defaultValues.from);
  const form = useForm({
    table: "office_bearers",
    schema: CHECKED_ON_SAVE,
    defaultValues,
    draftKey: `bearer/${bearer?.id ?? `${cbo.id}/${defaultValues.post}`}`,
    onSubmit: saveBearer,
  });

  /** Follows the post and the member, until a start date is typed. */
  function suggestStart() {
    const values = form.getValues();
    if (values.from !== suggested) return;
    setSuggested(startOf(values));
    form.setValue("from", startOf(values));
  }
  return { ...form, suggestStart };
}
