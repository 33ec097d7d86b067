import {
  countedCash,
  DENOMINATIONS,
  factsAfterMeeting,
  formatAmount,
  meetingOutcome,
  overdrawnAccounts,
} from "@cooperative-erp/domain";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, Dialog, FormProblems, Grid, Notice, NumberBox } from "../../components";
import { shortAmount } from "../../features/books/words";
import { summarySections } from "../../features/meetings/minutes";
import { OverdrawnNotice } from "../books/MoneyParts";
import { Sections } from "../books/Sections";

function CashCount({ form, inBooks }) {
  const { t } = useTranslation();
  const counts = useWatch({ control: form.control, name: "cash_count" }) ?? [];
  const [isOpen, setOpen] = useState(counts.length > 0);
  if (!isOpen)
    return (
      <Button variant="secondary" icon="cash-multiple" label={t("meetings.countCash")} onPress={() => setOpen(true)} />
    );

  function setCount(value, typed) {
    const count = Number(String(typed ?? "").replace(/\D/g, ""));
    form.setValue("cash_count", [
      ...counts.filter((each) => each.value !== value),
      ...(count ? [{ value, count }] : []),
    ]);
  }
  const counted = countedCash(counts);
  const verdict = counted === inBooks ? "agrees" : counted < inBooks ? "short" : "over";
  return (
    <Card title={t("meetings.countCash")}>
      <Grid minWidth={76} gap="sm">
        {DENOMINATIONS.map((value) => (
          <NumberBox
            key={value}
            label={`${shortAmount(value)} ×`}
            inputMode="numeric"
            maxLength={5}
            value={counts.find((each) => each.value === value)?.count ?? null}
            onChange={(typed) => setCount(value, typed)}
          />
        ))}
      </Grid>
      <Notice
        tone={verdict === "agrees" ? "success" : "warning"}
        title={t(`meetings.count.${verdict}`, { amount: formatAmount(Math.abs(counted - inBooks)) })}
        message={t("meetings.count.figures", { counted: formatAmount(counted), books: formatAmount(inBooks) })}
      />
    </Card>
  );
}

export function ReviewDialog({ facts: liveFacts, editor, onRecordReceipt }) {
  const { t } = useTranslation();
  const { form, reviewed } = editor;
  const [facts] = useState(liveFacts);
  const { outcome, overdrawn } = useMemo(() => {
    const after = factsAfterMeeting(facts, reviewed);
    return {
      outcome: meetingOutcome(after, reviewed),
      overdrawn: overdrawnAccounts(after, (posting) => posting.meeting_id === reviewed.id),
    };
  }, [facts, reviewed]);
  const actions = (
    <>
      <FormProblems form={form} />
      <Button variant="ghost" label={t("meetings.keepEditing")} onPress={editor.closeReview} />
      <Button label={t(overdrawn.length > 0 ? "meetings.submitAnyway" : "common.submit")} onPress={editor.submit} />
    </>
  );
  return (
    <Dialog title={t("meetings.readOut")} onClose={editor.closeReview} actions={actions}>
      <OverdrawnNotice overdrawn={overdrawn} onRecord={onRecordReceipt} />
      <Sections sections={summarySections(facts, { ...reviewed, cash_count: null }, outcome)} />
      <CashCount form={form} inBooks={outcome.closing.cash} />
    </Dialog>
  );
}
