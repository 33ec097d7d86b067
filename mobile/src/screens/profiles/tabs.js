import { EvaluationTab } from "../capacity/EvaluationTab";
import { PlanTab } from "../capacity/PlanTab";
import { DocumentsTab } from "../documents/DocumentsTab";
import { LoansTab } from "../loans/LoansTab";
import { MeetingsTab } from "../meetings/MeetingsTab";
import { MembersTab } from "../members/MembersTab";
import { OverviewTab } from "./OverviewTab";

/** The tabs of a profile, in order. Each takes `{ cbo }`, and is named by `profiles.tabs.<name>`. */
export const PROFILE_TABS = {
  overview: OverviewTab,
  members: MembersTab,
  meetings: MeetingsTab,

  loans: LoansTab,

  documents: DocumentsTab,

  evaluation: EvaluationTab,
  plan: PlanTab,
};
