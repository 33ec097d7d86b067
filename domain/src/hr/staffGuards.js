// Who may do what to a row filed under an employee.
import { changedFields } from "../records/changedFields.js";
import { isSupervising } from "../records/roles.js";

export const theEmployee = ({ actor, row }) => actor.id === row.user_id;

/** Nobody sets her own targets or approves her own days, whatever her role. */
export const mayManageStaff = (actor, userId) => isSupervising(actor) && actor.id !== userId;

export const herManager = ({ actor, row }) => mayManageStaff(actor, row.user_id);

export const leavesAlone = ({ before, row }, names) => changedFields(before, row, names).length === 0;
