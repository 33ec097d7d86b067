import { useRoute } from "@react-navigation/native";
import { QueryState } from "../../components";
import { useLiveQuery } from "../records";

/** Calls `children(showDues)`. In the CBO of a test, she works the dues out herself. */
export function DuesGate({ children }) {
  const { cboId } = useRoute().params;
  const query = useLiveQuery(
    async (view) => {
      const attemptId = (await view.get("cbos", cboId))?.attempt_id;
      return !attemptId || (await view.get("exercise_attempts", attemptId))?.mode !== "test";
    },
    [cboId],
  );
  return <QueryState query={query}>{children}</QueryState>;
}
