import { DutyFormScreen, LeaveFormScreen } from "../../screens/hr/ClaimFormScreens";
import { EmployeeScreen, MyWorkScreen } from "../../screens/hr/EmployeeScreen";
import { HandoverScreen } from "../../screens/hr/HandoverScreen";
import { KpiFormScreen } from "../../screens/hr/KpiFormScreen";
import { KpiRecordsScreen } from "../../screens/hr/KpiRecordsScreen";
import { ReviewScreen } from "../../screens/hr/ReviewScreen";
import { StaffFormScreen } from "../../screens/hr/StaffFormScreen";
import { StaffScreen } from "../../screens/hr/StaffScreen";

const roles = ["supervisor", "admin"];

export const hrRoutes = [
  {
    name: "MyWork",
    component: MyWorkScreen,
    titleKey: "hr.myWork",
    path: "my-work",
    menu: { icon: "briefcase-outline", order: 30 },
  },
  { name: "DutyForm", component: DutyFormScreen, titleKey: "tables.duty_days", path: "my-work/day" },
  { name: "LeaveForm", component: LeaveFormScreen, titleKey: "tables.leave_requests", path: "my-work/leave" },
  {
    name: "Staff",
    component: StaffScreen,
    titleKey: "hr.staff",
    path: "team",
    roles,
    menu: { icon: "account-tie-outline", order: 31 },
  },
  { name: "Employee", component: EmployeeScreen, titleKey: "hr.employee", path: "team/:userId", roles },
  {
    name: "StaffForm",
    component: StaffFormScreen,
    titleKey: "tables.staff_records",
    path: "team/:userId/record",
    roles,
  },
  { name: "Handover", component: HandoverScreen, titleKey: "hr.handover.title", path: "team/:userId/handover", roles },
  { name: "KpiForm", component: KpiFormScreen, titleKey: "hr.kpi.set", path: "team/:userId/targets/:quarter", roles },
  { name: "Review", component: ReviewScreen, titleKey: "hr.review.title", path: "team/:userId/review/:quarter", roles },
  {
    name: "KpiRecords",
    component: KpiRecordsScreen,
    titleKey: "hr.kpi.recordsTitle",
    path: "team/:userId/figures/:quarter/:measure",
  },
];
