import {
  checkWrite,
  definitionOf,
  formatAmount,
  loansPaidOutIn,
  overpaymentProblem,
  partyOf,
  Refusal,
  reopenedMeeting,
  unusualAmounts,
} from "@cooperative-erp/domain";
import { askForText, askToConfirm, toast } from "../../components";
import { t } from "../../i18n";
import { byParty, renamingFields } from "../books/lines";
import { kindText, partyName } from "../books/words";
import { withAttachments } from "../documents/attachments";
import { saveRecord, saveRecords, today, view } from "../records";
import { getSession } from "../session";

const asSubmitted = (row) => ({ ...row, status: "submitted", entered_on: row.entered_on ?? today() });

/** Throws what submitting would throw, and refuses a repayment above what is owed. */
export const checkMeeting = (row, { sheet, meeting }) =>
  renamingFields(byParty(row.entries), async () => {
    const context = { payload: asSubmitted(row), before: meeting, actor: getSession().user, today: today(), view };
    await checkWrite(definitionOf("meetings"), context);
    const problems = row.entries.flatMap((line, index) => {
      const accounts = sheet.find(({ party }) => party.id === partyOf(line))?.accounts ?? [];
      return (
        overpaymentProblem({ accounts, day: row.date, amount: line.repayment }, `entries[${index}].repayment`) || []
      );
    });
    if (problems.length > 0) throw new Refusal(problems);
  });

export async function confirmUnusualAmounts(row, { sheet, facts }) {
  const lines = unusualAmounts(row, sheet).map(
    ({ party, column, amount }) =>
      `${partyName(facts, party.id)}: ${column === "repayment" ? t("tables.repayments") : kindText(column)} ${formatAmount(amount)}`,
  );
  if (lines.length === 0) return true;
  return askToConfirm({
    title: t("meetings.unusual.title"),
    message: [t("meetings.unusual.message"), ...lines].join("\n"),
    confirmLabel: t("meetings.unusual.confirm"),
    cancelLabel: t("meetings.unusual.cancel"),
  });
}

const saveMeeting = (row, loans) =>
  renamingFields(byParty(row.entries), async () =>
    saveRecords([...(await withAttachments("meetings", row)), ...loans.map((loan) => ({ table: "loans", row: loan }))]),
  );

export const saveMeetingDraft = (row) => saveMeeting({ ...row, status: "draft" }, []);

export const submitMeeting = (row, facts) => saveMeeting(asSubmitted(row), loansPaidOutIn(row, facts.loans));

export async function reopenMeeting(meeting) {
  const reason = await askForText({
    title: t("meetings.reopen"),
    message: t("meetings.reopenHint"),
    label: t("meetings.reason"),
    confirmLabel: t("meetings.reopen"),
  });
  if (reason === null) return;
  await saveRecord("meetings", reopenedMeeting(meeting, { reason, actor: getSession().user, today: today() }));
  toast.success(t("meetings.reopened"));
}
