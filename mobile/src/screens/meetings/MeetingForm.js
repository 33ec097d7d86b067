import { isFederation } from "@cooperative-erp/domain";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AmountField,
  Button,
  Card,
  DateField,
  FormProblems,
  Grid,
  Notice,
  Row,
  Screen,
  TextField,
} from "../../components";
import { ResolutionField } from "../../features/documents/fields/ResolutionField";
import { useMeetingForm } from "../../features/meetings/useMeetingForm";
import { MeetingGrid, RunningTotals } from "./MeetingGrid";
import { MeetingLoans, MeetingVouchers } from "./OtherBusiness";
import { ReviewDialog } from "./ReviewDialog";

export function MeetingForm({ data, focus, showDues }) {
  const { t } = useTranslation();
  const { facts, meeting } = data;
  const editor = useMeetingForm(data);
  const { form, day, reviewed } = editor;
  const vouchers = useFieldArray({ control: form.control, name: "vouchers" });
  const addVoucher = (kind) => vouchers.append({ kind, amount: null, mode: "cash" });
  const correction = meeting?.corrections?.at(-1);
  const isSecondToday = facts.meetings.some((other) => other.date === day && other.id !== form.getValues("id"));

  function recordReceipt() {
    editor.closeReview();
    addVoucher("grant");
  }

  const footer = (
    <>
      {!reviewed && <FormProblems form={form} />}
      <RunningTotals form={form} sheet={editor.sheet} />
      <Row wrap>
        <Button grow variant="secondary" label={t("meetings.saveDraft")} onPress={editor.saveDraft} />
        <Button grow label={t("meetings.review")} onPress={editor.review} />
      </Row>
    </>
  );
  return (
    <Screen
      title={t("meetings.ofType", { type: t(`values.${facts.cbo.type}`) })}
      subtitle={facts.cbo.name}
      footer={footer}
    >
      {correction && <Notice tone="warning" title={t("meetings.beingCorrected")} message={correction.reason} />}
      {form.restored && <Notice icon="content-save-outline" message={t("meetings.restored")} />}
      <Card>
        <Grid minWidth={280}>
          <DateField form={form} name="date" />
          <Grid minWidth={140}>
            <TextField form={form} name="place" />
            {showDues && <AmountField form={form} name="saving_rate" />}
          </Grid>
        </Grid>
        {isSecondToday && <Notice tone="warning" message={t("meetings.secondToday")} />}
      </Card>
      <MeetingGrid
        facts={facts}
        editor={editor}
        focus={focus}
        showDues={showDues}
        hasRepresentatives={isFederation(facts.cbo)}
      />
      <MeetingLoans form={form} facts={facts} />
      <MeetingVouchers form={form} vouchers={vouchers} onAdd={addVoucher} />
      <Card>
        <TextField multiline form={form} name="decisions" />
        <ResolutionField form={form} name="resolution_doc_id" label={t("fields.meetings.resolution_doc_id")} />
      </Card>
      {!correction && (
        <Button variant="ghost" icon="delete-outline" label={t("meetings.discard")} onPress={editor.discard} />
      )}
      {reviewed && <ReviewDialog facts={facts} editor={editor} onRecordReceipt={recordReceipt} />}
    </Screen>
  );
}
