import { profileApprovals } from "./approvals.table.js";
import { cbos } from "./cbos.table.js";
import { members } from "./members.table.js";
import { officeBearers } from "./officeBearers.table.js";

export const profileTables = [cbos, members, officeBearers, profileApprovals];
