import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Body,
  Button,
  Caption,
  Card,
  FormProblems,
  Notice,
  Row,
  Section,
  TextField,
  toast,
} from "../../components";
import { useForm } from "../../features/forms/useForm";
import { saveResponse } from "../../features/hr/reviews";
import { SyncMark } from "../../features/records";
import { useUser } from "../../features/session";
import { formatDay } from "../../i18n";

function OwnComment({ quarter }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { comment: quarter.response?.comment },
    draftKey: `own comment/${quarter.quarter}`,
    async onSubmit(values) {
      await saveResponse(quarter, values);
      toast.success(t("common.saved"));
    },
  });
  const acknowledge = form.submitWith(async (values) => {
    const question = { title: t("hr.review.acknowledgeQuestion"), message: t("hr.review.acknowledgeHelp") };
    return (await askToConfirm(question)) && saveResponse(quarter, { ...values, acknowledges: true });
  });
  return (
    <Card>
      <TextField
        form={form}
        name="comment"
        multiline
        label={t("hr.review.yourComment")}
        hint={t("hr.review.yourCommentHint")}
      />
      <FormProblems form={form} />
      <Row wrap>
        <Button variant="secondary" label={t("hr.review.saveComment")} onPress={form.submit} />
        {quarter.stage === "reviewed" && (
          <Button icon="check" label={t("hr.review.acknowledge")} onPress={acknowledge} />
        )}
      </Row>
    </Card>
  );
}

export function ReviewComments({ quarter }) {
  const { t } = useTranslation();
  const { stage, appraisal, response, reviewer } = quarter;
  const isLocked = stage === "acknowledged";
  const mayComment = useUser().id === quarter.user_id && !isLocked;
  return (
    <Section title={t("hr.review.title")}>
      {stage !== "issued" && (
        <Card title={t("fields.appraisals.comment")} gap="xs">
          <Body>{appraisal.comment}</Body>
          <Caption>{reviewer?.name}</Caption>
        </Card>
      )}
      {mayComment ? (
        <OwnComment quarter={quarter} />
      ) : (
        <Card title={t("fields.appraisal_responses.comment")} gap="xs">
          <Body>{response?.comment ?? t("hr.review.noComment")}</Body>
        </Card>
      )}
      {response && <SyncMark table="appraisal_responses" id={response.id} />}
      {isLocked && (
        <Notice
          tone="success"
          icon="lock-check-outline"
          message={t("hr.review.locked", { day: formatDay(response.acknowledged_on) })}
        />
      )}
    </Section>
  );
}
