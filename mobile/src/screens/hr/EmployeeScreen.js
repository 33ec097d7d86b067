import { quarterOf } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { NotFound, QueryState, Screen, Tabs } from "../../components";
import { useEmployee } from "../../features/hr/staff";
import { today } from "../../features/records";
import { useUser } from "../../features/session";
import { DutyTab } from "./DutyTab";
import { LeaveTab } from "./LeaveTab";
import { PerformanceTab } from "./PerformanceTab";
import { ProfileTab } from "./ProfileTab";

const VIEWS = { duty: DutyTab, leave: LeaveTab, performance: PerformanceTab, profile: ProfileTab };

function EmployeePage({ userId, firstTab, navigation, route }) {
  const { t } = useTranslation();
  const { tab: wanted, quarter = quarterOf(today()), month = today().slice(0, 7) } = route.params ?? {};
  const tab = wanted in VIEWS ? wanted : firstTab;
  const Shown = VIEWS[tab];
  const show = (employee) => (
    <Screen subtitle={employee.name}>
      <Tabs
        label={employee.name}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`hr.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <Shown employee={employee} quarter={quarter} month={month} />
    </Screen>
  );
  return (
    <QueryState query={useEmployee(userId)}>{(employee) => (employee ? show(employee) : <NotFound />)}</QueryState>
  );
}

export const EmployeeScreen = (props) => (
  <EmployeePage userId={props.route.params.userId} firstTab="profile" {...props} />
);

export const MyWorkScreen = (props) => <EmployeePage userId={useUser().id} firstTab="duty" {...props} />;
