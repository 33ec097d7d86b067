import { dutyDays, leaveRequests } from "./duty.records.js";
import { appraisalResponses, appraisals, kpis } from "./performance.records.js";
import { staffPosts, staffRecords } from "./staff.records.js";

export const hrTables = [staffPosts, staffRecords, kpis, appraisals, appraisalResponses, dutyDays, leaveRequests];
