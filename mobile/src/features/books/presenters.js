import { formatAmount, lenderOf } from "@cooperative-erp/domain";
import { formatDay } from "../../i18n";
import { view as deviceView } from "../records/records";
import { joined, kindText } from "./words";

const cboName = async (view, id) => (await view.get("cbos", id))?.name;

const borrowerName = async (view, loan) =>
  loan && (await view.get(loan.borrower_type === "cbo" ? "cbos" : "members", loan.borrower_id))?.name;

/** A federation loan opens from whichever side is on the device. */
async function loanRoute(loan, home) {
  const isHeld = (await deviceView.heldCboIds()).includes(home);
  const lender = loan && !isHeld && (await lenderOf(loan, home, deviceView));
  return ["Loan", { cboId: lender ? lender.id : home, loanId: loan?.id }];
}

export const bookPresenters = {
  meetings: {
    title: async (row, { view, t }) =>
      joined(t("tables.meetings"), formatDay(row.date), await cboName(view, row.cbo_id)),
    route: (row) => ["Meeting", { cboId: row.cbo_id, meetingId: row.id }],
  },
  cut_offs: {
    title: async (row, { view, t }) => joined(t("tables.cut_offs"), await cboName(view, row.cbo_id)),
    route: (row) => ["CutOff", { cboId: row.cbo_id }],
  },
  vouchers: {
    title: async (row, { view }) =>
      joined(kindText(row.kind), formatAmount(row.amount), await cboName(view, row.cbo_id)),
    route: (row) => ["Voucher", { cboId: row.cbo_id, voucherId: row.id }],
  },
  loans: {
    title: async (row, { view, t }) =>
      joined(t("tables.loans"), formatAmount(row.amount), await borrowerName(view, row)),
    route: loanRoute,
  },
  repayments: {
    title: async (row, { view, t }) =>
      joined(
        t("tables.repayments"),
        formatAmount(row.amount),
        await borrowerName(view, await view.get("loans", row.loan_id)),
      ),
    route: async (row, home) => loanRoute(await deviceView.get("loans", row.loan_id), home),
  },
};
