export * from "./appraisal.js";
export { DUTY_PORTIONS, LEAVE_KINDS } from "./duty.records.js";
export { KPI_MEASURES } from "./performance.records.js";
export * from "./quarters.js";
export * from "./scoreKpis.js";
export { loadStaffPost, staffRecordId } from "./staff.records.js";
export { mayManageStaff } from "./staffGuards.js";
