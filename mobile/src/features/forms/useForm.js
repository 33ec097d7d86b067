import { assertFits, definitionOf, storedFields } from "@cooperative-erp/domain";
import { NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { useForm as useHookForm } from "react-hook-form";
import { errorText, i18n, problemText, t } from "../../i18n";
import { haptics } from "../../services/haptics";
import { useFormDraft } from "./useFormDraft";

/** "entries[3].savings" -> "entries.3.savings" */
const formPath = (field) => field?.replace(/\[(\d+)\]/g, ".$1");

function namedProblemText(problem, table) {
  const key = `fields.${table}.${problem.field}`;
  return i18n.exists(key) ? `${t(key)}: ${problemText(problem)}` : problemText(problem);
}

/**
 * react-hook-form, for the kit's fields. `submit()` checks the values against `schema`, or as a row of `table`, and
 * calls `onSubmit`; `submitWith(action)` makes another such handler. Each resolves to whether it succeeded.
 * A Refusal's problems go beside their fields, and anything else to `<FormProblems>`.
 * With a `draftKey`, what is typed outlives the screen until it is saved, less the names in `omitFromDraft`.
 */
export function useForm({ table, schema, defaultValues, draftKey, omitFromDraft, onSubmit }) {
  const form = useHookForm({ defaultValues });
  const [shownFields] = useState(() => new Set());
  const [failure, setFailure] = useState(null);
  const draft = useFormDraft(form, draftKey, omitFromDraft);

  const focus = formPath(useContext(NavigationRouteContext)?.params?.focus);
  const { setFocus } = form;
  useEffect(() => {
    if (focus) setFocus(focus);
  }, [focus, setFocus]);

  function check(values) {
    if (schema) assertFits(schema, values);
    else if (table) assertFits(definitionOf(table).schema, storedFields(definitionOf(table), values));
  }

  function showFailure(error) {
    haptics.error();
    if (!error.code) console.error(error);
    if (!error.problems) return setFailure(errorText(error));
    const placed = error.problems.filter(({ field }) => shownFields.has(formPath(field)));
    const others = error.problems.filter((problem) => !placed.includes(problem));
    // Backwards, so that a field's first problem is the one that stays.
    for (const problem of [...placed].reverse())
      form.setError(formPath(problem.field), { type: problem.code, problem });
    const firstOnScreen = [...shownFields].find((name) => placed.some(({ field }) => formPath(field) === name));
    if (firstOnScreen) setFocus(firstOnScreen);
    return setFailure([...new Set(others.map((problem) => namedProblemText(problem, table)))].join("\n"));
  }

  const submitWith = (action) => async () => {
    let succeeded = false;
    setFailure(null);
    form.clearErrors();
    await form.handleSubmit(async (values) => {
      try {
        check(values);
        // An action that gives false was called off, so the draft stays.
        succeeded = (await action(values)) !== false;
        if (succeeded) await draft.forget();
      } catch (error) {
        showFailure(error);
      }
    })();
    return succeeded;
  };

  return {
    ...form,
    table,
    shownFields,
    failure,
    submit: submitWith(onSubmit),
    submitWith,
    restored: draft.restored,
    discardDraft: draft.discard,
  };
}
