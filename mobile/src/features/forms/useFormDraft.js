import { changedFields } from "@cooperative-erp/domain";
import { useEffect, useRef, useState } from "react";
import { toast } from "../../components";
import { localValues } from "../records";

/**
 * Only the fields that she changed, so that a draft laid over a newer row undoes nothing else.
 * The id comes too, since a photo may already be attached to a row that is not saved yet.
 */
function draftOf(values, defaults, omitted) {
  const changed = changedFields(defaults, values, Object.keys(values)).filter((name) => !omitted.includes(name));
  if (changed.length === 0) return undefined;
  return {
    ...(values.id && { id: values.id }),
    ...Object.fromEntries(changed.map((name) => [name, values[name] ?? null])),
  };
}

/** Keeps what is typed in `form` under `key`, and puts it back when the form opens again. */
export function useFormDraft({ subscribe, reset, getValues }, key, omitFromDraft = []) {
  const [restored, setRestored] = useState(false);
  const omitted = useRef(omitFromDraft);

  useEffect(() => {
    if (!key) return undefined;
    let isUntouched = true;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, defaultValues, type }) {
        // Fields report themselves as they mount, which must not wipe a draft that is still loading.
        const draft = draftOf(values, defaultValues, omitted.current);
        if (isUntouched && !draft && type !== "change") return;
        isUntouched = false;
        (draft ? localValues.set(key, draft) : localValues.remove(key)).catch(toast.error);
      },
    });
    let isOpen = true;
    localValues.get(key).then((draft) => {
      if (!draft || !isOpen) return;
      reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
      setRestored(true);
    }, toast.error);
    return () => {
      isOpen = false;
      unsubscribe();
    };
  }, [key, subscribe, reset, getValues]);

  async function forget() {
    setRestored(false);
    if (key) await localValues.remove(key);
  }

  async function discard() {
    reset();
    await forget();
  }

  return { restored, forget, discard };
}
