import { isDay, isPaise, meetingSheet, savingsDue } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { askToConfirm, toast } from "../../components";
import { t } from "../../i18n";
import { useForm } from "../forms/useForm";
import { removeRecord } from "../records";
import { checkMeeting, confirmUnusualAmounts, saveMeetingDraft, submitMeeting } from "./actions";
import { meetingDraftKey, meetingRow, meetingValues } from "./meetingValues";

/** A draft holds only changed fields, so one begun yesterday must say so, or it would take today's date. */
function useBeginningKept({ subscribe, setValue }, day) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && name !== "vouchers" && !values.begun_on && setValue("begun_on", day),
      }),
    [subscribe, setValue, day],
  );
}

export function useMeetingForm(data) {
  const { facts, meeting } = data;
  const navigation = useNavigation();
  const [defaultValues] = useState(() => meetingValues(data));
  const form = {
    ...useForm({ defaultValues, draftKey: meetingDraftKey(facts.cbo.id, meeting?.id) }),
    table: "meetings",
  };
  useBeginningKept(form, defaultValues.date);
  const [reviewed, setReviewed] = useState(null);

  const [date, rate] = useWatch({ control: form.control, name: ["date", "saving_rate"] });
  const [day, savingRate] = [isDay(date) ? date : defaultValues.date, isPaise(rate) ? rate : 0];
  const sheet = useMemo(() => meetingSheet(facts, day), [facts, day]);
  const context = { facts, cbo: facts.cbo, sheet, meeting };
  const duesOf = (line) => ({ savings: savingsDue(line, savingRate), repayment: line.repayment_due });

  /** Marks everyone present and, with `withDues`, fills in each empty cell. What she has typed stays. */
  function markAll(withDues) {
    for (const line of sheet.filter(({ expected }) => expected)) {
      const path = `entries.${line.party.id}`;
      const cells = form.getValues(path);
      const dues = Object.entries(withDues ? duesOf(line) : {}).filter(([name, due]) => due && cells?.[name] == null);
      for (const [name, value] of [["present", true], ...dues]) form.setValue(`${path}.${name}`, value);
    }
    if (withDues) form.setValue("dues_filled", true);
  }

  /** One who turns out to be absent has usually not paid, so what the one tap filled in for her is taken back. */
  function markAbsent(line) {
    if (!form.getValues("dues_filled")) return;
    for (const [name, due] of Object.entries(duesOf(line))) {
      const path = `entries.${line.party.id}.${name}`;
      if (form.getValues(path) === due) form.setValue(path, null);
    }
  }

  const review = form.submitWith(async (values) => {
    const row = meetingRow(values, context);
    await checkMeeting(row, context);
    if (await confirmUnusualAmounts(row, context)) setReviewed(row);
    return false;
  });

  const saving = (save, message, leave) => async () => {
    if (!(await form.submitWith((values) => save(meetingRow(values, context), facts))())) return;
    toast.success(t(message));
    leave();
  };

  async function discard() {
    const question = { title: t("meetings.discard"), message: t("meetings.discardHint"), danger: true };
    if (!(await askToConfirm({ ...question, confirmLabel: t("common.delete") }))) return;
    if (meeting) await removeRecord("meetings", meeting.id);
    await form.discardDraft();
    navigation.goBack();
  }

  const showSubmitted = () => navigation.setParams({ meetingId: form.getValues("id"), focus: undefined });
  return {
    ...{ form, day, sheet, savingRate, reviewed, markAll, markAbsent, review, discard },
    closeReview: () => setReviewed(null),
    saveDraft: saving(saveMeetingDraft, "meetings.draftSaved", navigation.goBack),
    submit: saving(submitMeeting, "meetings.submitted", showSubmitted),
  };
}
