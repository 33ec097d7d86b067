import { loans } from "../loans/loans.table.js";
import { repayments } from "../loans/repayments.table.js";
import { meetings } from "../meetings/meetings.table.js";
import { cutOffs } from "./cutOffs.table.js";
import { vouchers } from "./vouchers.js";

export const booksTables = [cutOffs, loans, meetings, repayments, vouchers];
