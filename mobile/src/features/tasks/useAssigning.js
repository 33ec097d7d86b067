import { daysAfter, federationTree, field, searchableText, sortBy } from "@cooperative-erp/domain";
import { useMemo } from "react";
import { object } from "yup";
import { api } from "../../services/api/client";
import { useForm } from "../forms/useForm";
import { refreshRemote, today, useLiveQuery, useRemoteQuery } from "../records";
import { catchUp, inBlock } from "../review/useReviews";

const DAYS_ALLOWED = 7;
const KEY = ["assignments"];

/** The block's active trainees, and its CBOs in federation order with who works on each. */
export function useAssignable() {
  const users = useLiveQuery((view) => view.list("users"), []).data;
  const query = useRemoteQuery(KEY, () => api.get("/assignments", inBlock()));
  const data = useMemo(() => {
    if (!users || !query.data) return undefined;
    const trainees = users.filter(({ role, active }) => role === "trainee" && active);
    return {
      trainees: sortBy(trainees, ({ name }) => name).map((user) => ({ ...user, words: searchableText(user.name) })),
      cbos: federationTree(query.data).map(({ cbo, ancestorIds }) => ({
        ...cbo,
        ancestorIds,
        words: searchableText(`${cbo.name} ${cbo.village}`),
      })),
    };
  }, [users, query.data]);
  return { ...query, data, loading: query.loading || !users };
}

async function send(path, body) {
  await api.post(path, body, inBlock());
  await Promise.all([refreshRemote(KEY), catchUp()]);
}

export const withdrawCbo = (user, cbo) => send("/assignments/withdraw", { user_id: user.id, cbo_id: cbo.id });

/** `kind` is a task's kind, or "none" to assign CBOs alone. A blank title takes `standardTitle(kind)`. */
export const useAssignForm = (standardTitle) =>
  useForm({
    table: "tasks",
    schema: object({ title: field.text(), due: field.day() }),
    draftKey: "assign",
    defaultValues: { user_ids: [], cbo_ids: [], kind: "profile", title: null, due: daysAfter(today(), DAYS_ALLOWED) },
    onSubmit: ({ user_ids, cbo_ids, kind, title, due }) => {
      const task = kind === "none" ? undefined : { kind, title: title?.trim() || standardTitle(kind), due };
      return send("/assignments", { user_ids, cbo_ids, task });
    },
  });
