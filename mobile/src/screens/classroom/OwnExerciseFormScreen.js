import { exerciseFromMeeting, field } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import {
  Button,
  Card,
  CheckField,
  EmptyState,
  FormProblems,
  QueryState,
  Screen,
  SelectField,
  TextField,
  toast,
} from "../../components";
import { useKeyMeetings } from "../../features/classroom/queries";
import { useForm } from "../../features/forms/useForm";
import { saveRecord, useLiveQuery, view } from "../../features/records";
import { formatDay } from "../../i18n";

const newSchema = object({ meeting_id: field.required(field.id()), title: field.required(field.text()) });

function ExerciseForm({ exercise, meetings, navigation }) {
  const { t } = useTranslation();
  const form = useForm({
    table: "custom_exercises",
    schema: exercise ? undefined : newSchema,
    defaultValues: exercise ?? { meeting_id: meetings[0].meeting.id },
    draftKey: `own-exercise/${exercise?.id ?? "new"}`,
    async onSubmit(values) {
      await saveRecord(
        "custom_exercises",
        exercise ? values : await exerciseFromMeeting(view, values.meeting_id, values),
      );
      toast.success(t("classroom.own.saved"));
      navigation.popTo("OwnExercises");
    },
  });
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("classroom.own.save")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow title={exercise?.title} footer={footer}>
      <Card>
        {exercise ? null : (
          <SelectField
            form={form}
            name="meeting_id"
            label={t("classroom.own.meeting")}
            hint={t("classroom.own.meetingHint")}
            options={meetings.map(({ cbo, meeting }) => ({
              value: meeting.id,
              label: `${cbo.name} · ${formatDay(meeting.date)}`,
            }))}
          />
        )}
        <TextField form={form} name="title" label={t("classroom.own.name")} />
        <TextField
          multiline
          form={form}
          name="lesson"
          label={t("classroom.own.lesson")}
          hint={t("classroom.own.lessonHint")}
        />
        {exercise ? <CheckField form={form} name="retired" label={t("classroom.own.retire")} /> : null}
      </Card>
    </Screen>
  );
}

function NewExercise({ navigation }) {
  const { t } = useTranslation();
  const noMeetings = (
    <Screen narrow>
      <EmptyState
        icon="calendar-edit"
        title={t("classroom.own.noMeetingTitle")}
        message={t("classroom.own.noMeetingMessage")}
      >
        <Button label={t("classroom.own.openCbos")} onPress={() => navigation.popTo("Home", { screen: "Cbos" })} />
      </EmptyState>
    </Screen>
  );
  return (
    <QueryState query={useKeyMeetings()}>
      {(meetings) => (meetings.length > 0 ? <ExerciseForm meetings={meetings} navigation={navigation} /> : noMeetings)}
    </QueryState>
  );
}

export function OwnExerciseFormScreen({ route, navigation }) {
  const exerciseId = route.params?.exerciseId;
  const query = useLiveQuery(
    async (records) => (exerciseId && (await records.get("custom_exercises", exerciseId))) || null,
    [exerciseId],
  );
  return (
    <QueryState query={query}>
      {(exercise) =>
        exercise ? (
          <ExerciseForm exercise={exercise} navigation={navigation} />
        ) : (
          <NewExercise navigation={navigation} />
        )
      }
    </QueryState>
  );
}
