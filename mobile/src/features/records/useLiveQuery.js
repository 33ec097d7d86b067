import { useCallback, useEffect, useMemo, useState } from "react";
import { currentDevice } from "../../services/device";
import { watchQuery } from "../../services/store/watchQuery";
import { useSession } from "../session";

/**
 * Gives `{ data, loading, error, reload }` for `read(view)`, and runs it again when anything that it read changes.
 * While new `deps` load there is no `data`, unless `keepData` is set, as for a search that narrows while she types.
 */
export function useLiveQuery(read, deps, { keepData = false } = {}) {
  const { store } = useSession((state) => state.device) ?? currentDevice();
  const [attempt, setAttempt] = useState(0);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `read` depends on
  const question = useMemo(() => ({ store, read }), [store, ...deps]);
  const [answer, setAnswer] = useState({});

  useEffect(
    () => watchQuery(question.store, question.read, (result) => setAnswer({ question, ...result })),
    [question, attempt],
  );

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const loading = answer.question !== question;
  const isKept = keepData && answer.question?.store === store;
  return {
    data: loading && !isKept ? undefined : answer.data,
    loading,
    error: loading ? undefined : answer.error,
    reload,
  };
}
