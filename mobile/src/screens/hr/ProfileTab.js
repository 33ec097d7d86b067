import { formatAmount, mayManageStaff, sortBy } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Caption, Card, CountCard, Grid, KeyValues, ListRow, QueryState, Row, Section } from "../../components";
import { useWorkloads } from "../../features/hr/staff";
import { SyncMark } from "../../features/records";
import { useUser } from "../../features/session";
import { formatDay, valueText } from "../../i18n";
import { PersonCell } from "./Register";

function Workload({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function show(workloads) {
    const { cbos = [], open_tasks = 0, overdue_tasks = 0 } = workloads.get(userId) ?? {};
    return (
      <>
        <Grid minWidth={96} gap="sm">
          <CountCard label={t("hr.cbos")} count={cbos.length} />
          <CountCard tone="neutral" label={t("hr.openTasks")} count={open_tasks} />
          <CountCard
            tone={overdue_tasks > 0 ? "danger" : "neutral"}
            label={valueText("overdue")}
            count={overdue_tasks}
          />
        </Grid>
        {cbos.map(({ id, name, type, village }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${valueText(type)} · ${village}`}
            onPress={() => navigation.navigate("CboProfile", { cboId: id })}
          />
        ))}
      </>
    );
  }
  return (
    <Section title={t("hr.workload")}>
      <QueryState query={useWorkloads()}>{show}</QueryState>
    </Section>
  );
}

function Courses({ employee }) {
  const { t } = useTranslation();
  const certified = employee.certificates.map(({ course_name, issued_on, score }) => ({
    name: course_name ?? t("hr.appCourse"),
    passed_on: issued_on,
    note: t("hr.certified", { score }),
  }));
  const courses = sortBy([...certified, ...(employee.record?.courses ?? [])], (course) => course.passed_on).reverse();
  return (
    <Section title={t("hr.coursesAndCertificates")}>
      {courses.length === 0 && <Caption>{t("hr.noCourses")}</Caption>}
      {courses.map(({ name, passed_on, note }, index) => (
        <ListRow
          key={index}
          icon={note ? "certificate-outline" : "school-outline"}
          title={name}
          subtitle={[formatDay(passed_on), note].filter(Boolean).join(" · ")}
        />
      ))}
    </Section>
  );
}

export function ProfileTab({ employee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, record, post, supervisor } = employee;
  const item = (name, value) => ({ label: t(`fields.staff_records.${name}`), value });
  return (
    <>
      <Card>
        <PersonCell person={employee} />
        <KeyValues
          items={[
            item("post_id", post?.name),
            { label: t("fields.staff_posts.day_rate"), value: post && formatAmount(post.day_rate) },
            item("joined_on", record?.joined_on && formatDay(record.joined_on)),
            record?.left_on && item("left_on", formatDay(record.left_on)),
            item("supervisor_id", supervisor?.name),
            item("villages", record?.villages?.join(", ")),
          ]}
        />
        {record && <SyncMark table="staff_records" id={record.id} />}
        {mayManageStaff(useUser(), userId) && (
          <Row wrap>
            <Button
              grow
              icon="pencil-outline"
              label={t("hr.editRecord")}
              onPress={() => navigation.navigate("StaffForm", { userId })}
            />
            <Button
              grow
              variant="secondary"
              icon="account-switch-outline"
              label={t("hr.handover.title")}
              onPress={() => navigation.navigate("Handover", { userId })}
            />
          </Row>
        )}
      </Card>
      <Workload userId={userId} />
      <Courses employee={employee} />
    </>
  );
}
