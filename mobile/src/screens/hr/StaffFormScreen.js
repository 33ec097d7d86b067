import { staffRecordId } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  asField,
  Button,
  Card,
  DateField,
  FormProblems,
  NotFound,
  QueryState,
  Row,
  Screen,
  Section,
  SelectBox,
  SelectField,
  Stack,
  TextBox,
  TextField,
  toast,
} from "../../components";
import { useForm } from "../../features/forms/useForm";
import { supervisorsAmong, useBlockVillages, useEmployee, usePosts } from "../../features/hr/staff";
import { saveRecord } from "../../features/records";
import { useUser } from "../../features/session";
import { PostDialog } from "./Posts";

const named = (rows) => rows.map(({ id, name }) => ({ value: id, label: name }));

const splitNames = (text) =>
  (text ?? "")
    .split(/[,;\n]/)
    .map((name) => name.trim())
    .filter(Boolean);

/** Villages typed with commas between them, or picked from the block's own. */
const VillagesField = asField(function VillagesBox({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const names = value ?? [];
  const others = (useBlockVillages().data ?? []).filter(({ name }) => !names.includes(name));
  function type(text) {
    setTyped(text);
    onChange(splitNames(text));
  }
  return (
    <Stack gap="sm">
      <TextBox
        {...props}
        value={splitNames(typed).join() === names.join() ? typed : names.join(", ")}
        onChange={type}
      />
      {others.length > 0 && (
        <SelectBox
          hideLabel
          label={t("hr.pickVillage")}
          placeholder={t("hr.pickVillage")}
          options={others.map(({ name }) => ({ value: name, label: name }))}
          onChange={(name) => name && onChange([...names, name])}
        />
      )}
    </Stack>
  );
});

function Courses({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "courses" });
  const add = (
    <Button
      compact
      variant="secondary"
      icon="plus"
      label={t("hr.addCourse")}
      onPress={() => append({ name: null, passed_on: null })}
    />
  );
  return (
    <Section title={t("fields.staff_records.courses")} action={add}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField form={form} name={`courses.${index}.name`} label={t("hr.course")} />
          <DateField form={form} name={`courses.${index}.passed_on`} label={t("hr.passedOn")} />
          <Row>
            <Button compact variant="ghost" icon="close" label={t("hr.remove")} onPress={() => remove(index)} />
          </Row>
        </Card>
      ))}
    </Section>
  );
}

function StaffForm({ employee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [addsPost, setAddsPost] = useState(false);
  const posts = usePosts().data ?? [];
  const form = useForm({
    table: "staff_records",
    defaultValues: employee.record ?? { id: staffRecordId(employee.id), user_id: employee.id, supervisor_id: user.id },
    draftKey: `staff record/${employee.id}`,
    async onSubmit(values) {
      await saveRecord("staff_records", values);
      toast.success(t("common.saved"));
      navigation.goBack();
    },
  });
  function takePost(post) {
    setAddsPost(false);
    if (post) form.setValue("post_id", post.id, { shouldDirty: true });
  }
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("common.save")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow subtitle={employee.name} footer={footer}>
      <Stack gap="xs">
        <SelectField form={form} name="post_id" options={named(posts)} />
        <Row>
          <Button compact variant="ghost" icon="plus" label={t("hr.posts.add")} onPress={() => setAddsPost(true)} />
        </Row>
      </Stack>
      <DateField form={form} name="joined_on" />
      <DateField form={form} name="left_on" hint={t("hr.leftHint")} />
      <SelectField form={form} name="supervisor_id" options={named(supervisorsAmong(employee.colleagues))} />
      <VillagesField form={form} name="villages" hint={t("hr.villagesHint")} />
      <Courses form={form} />
      {addsPost && <PostDialog onClose={takePost} />}
    </Screen>
  );
}

export const StaffFormScreen = ({ route }) => (
  <QueryState query={useEmployee(route.params.userId)}>
    {(employee) => (employee ? <StaffForm employee={employee} /> : <NotFound />)}
  </QueryState>
);
