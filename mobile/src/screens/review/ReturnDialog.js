import { field, RETURNABLE_PARTS } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Body, Button, CheckField, Dialog, FormProblems, Grid, TextField } from "../../components";
import { useForm } from "../../features/forms/useForm";
import { partText } from "../../features/profiles/words";
import { decideReview } from "../../features/review/useReviews";

const schema = object({ return_reason: field.required(field.text(500)) });

export function ReturnDialog({ review, onReturned, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    table: "cbos",
    schema,
    draftKey: `return/${review.cbo.id}`,
    defaultValues: { return_reason: null, ...Object.fromEntries(RETURNABLE_PARTS.map((part) => [part, false])) },
    onSubmit: (values) =>
      decideReview(review, {
        status: "returned",
        reason: values.return_reason,
        fields: RETURNABLE_PARTS.filter((part) => values[part]),
      }),
  });
  const send = async () => (await form.submit()) && onReturned();
  return (
    <Dialog
      title={t("review.returnTitle", { name: review.cbo.name })}
      onClose={onClose}
      actions={<Button variant="danger" icon="undo-variant" label={t("review.confirmReturn")} onPress={send} />}
    >
      <FormProblems form={form} />
      <TextField form={form} name="return_reason" multiline autoFocus />
      <Body bold>{t("fields.cbos.return_fields")}</Body>
      <Grid minWidth={140} gap="none">
        {RETURNABLE_PARTS.map((part) => (
          <CheckField key={part} form={form} name={part} label={partText(part)} />
        ))}
      </Grid>
    </Dialog>
  );
}
