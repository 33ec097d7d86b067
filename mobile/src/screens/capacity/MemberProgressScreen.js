import { QueryState, Screen } from "../../components";
import { useSubject } from "../../features/capacity/evaluations";
import { CboGate } from "../../features/records";
import { SubjectProgress } from "./SubjectProgress";

export function MemberProgressScreen({ route: { params } }) {
  const query = useSubject(params);
  return (
    <CboGate cboId={params.cboId}>
      <Screen subtitle={query.data?.subject?.name}>
        <QueryState query={query}>{({ history }) => <SubjectProgress history={history} {...params} />}</QueryState>
      </Screen>
    </CboGate>
  );
}
