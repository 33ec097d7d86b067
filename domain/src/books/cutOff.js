import { isSupervising } from "../records/roles.js";
import { stableId } from "../values/index.js";

/** One id for a CBO's cut-off, so that two phones meet in a conflict instead of counting it twice. */
export const cutOffId = (cboId) => stableId("cut_off", cboId);

export const CUT_OFF_ASSETS = ["cash", "bank"];
export const CUT_OFF_SOURCES = ["bank_loan", "grants", "share_capital"];

/** Once meetings stand on a cut-off, only a supervisor changes it. */
export const mayChangeCutOff = async ({ actor, home, view }) =>
  isSupervising(actor) || !(await view.list("meetings", home)).some((meeting) => meeting.status === "submitted");
