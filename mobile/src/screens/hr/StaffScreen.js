import { quarterOf } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Screen, Tabs } from "../../components";
import { useWaitingForApproval } from "../../features/hr/duty";
import { today } from "../../features/records";
import { useUser } from "../../features/session";
import { Approvals } from "./Approvals";
import { BlockHonorarium } from "./BlockHonorarium";
import { Posts } from "./Posts";
import { Register } from "./Register";
import { TeamTable } from "./TeamTable";

const VIEWS = { register: Register, team: TeamTable, approvals: Approvals, honorarium: BlockHonorarium, posts: Posts };

export function StaffScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tab: wanted, quarter = quarterOf(today()), month = today().slice(0, 7) } = route.params ?? {};
  const tab = wanted in VIEWS ? wanted : "register";
  const Shown = VIEWS[tab];
  const waiting = useWaitingForApproval(useUser());
  const counts = { approvals: waiting.data?.flatMap(({ days, leave }) => [...days, ...leave]).length || undefined };
  return (
    <Screen>
      <Tabs
        label={t("hr.staff")}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`hr.tabs.${value}`), count: counts[value] }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <Shown quarter={quarter} month={month} waiting={waiting} />
    </Screen>
  );
}
