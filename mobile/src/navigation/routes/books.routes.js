import { CutOffScreen } from "../../screens/books/CutOffScreen";
import { RegistersScreen } from "../../screens/books/RegistersScreen";
import { VoucherScreen } from "../../screens/books/VoucherScreen";
import { LoanFormScreen } from "../../screens/loans/LoanFormScreen";
import { LoanScreen } from "../../screens/loans/LoanScreen";
import { MeetingScreen } from "../../screens/meetings/MeetingScreen";

export const booksRoutes = [
  { name: "Meeting", component: MeetingScreen, titleKey: "tables.meetings", path: "cbos/:cboId/meeting" },
  { name: "CutOff", component: CutOffScreen, titleKey: "tables.cut_offs", path: "cbos/:cboId/cut-off" },
  { name: "Voucher", component: VoucherScreen, titleKey: "tables.vouchers", path: "cbos/:cboId/voucher" },
  { name: "Registers", component: RegistersScreen, titleKey: "books.registers.title", path: "cbos/:cboId/registers" },
  { name: "LoanForm", component: LoanFormScreen, titleKey: "loans.application", path: "cbos/:cboId/loan-form" },
  { name: "Loan", component: LoanScreen, titleKey: "tables.loans", path: "cbos/:cboId/loan" },
];
