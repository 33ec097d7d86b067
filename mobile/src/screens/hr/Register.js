import { indexById, matchesSearch, searchableText, soundKeys } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Caption,
  Chip,
  EmptyState,
  ExportableTable,
  Notice,
  QueryState,
  Row,
  SearchBox,
  Segmented,
  Stack,
  Subheading,
} from "../../components";
import { useStaff, useWorkloads } from "../../features/hr/staff";
import { valueText } from "../../i18n";

export const PersonCell = ({ person }) => (
  <Row>
    <Avatar name={person.name} />
    <Stack grow gap="none">
      <Subheading>{person.name}</Subheading>
      <Caption>{person.post?.name ?? valueText(person.role)}</Caption>
    </Stack>
  </Row>
);

function OpenTasks({ workload }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <Subheading>{workload.open_tasks}</Subheading>
      {workload.overdue_tasks > 0 && (
        <Chip tone="danger" label={t("hr.overdueCount", { count: workload.overdue_tasks })} />
      )}
    </Row>
  );
}

export function Register() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState("");
  const [showsLeavers, setShowsLeavers] = useState(false);
  const query = useStaff();
  const workloads = useWorkloads();
  const staff = indexById(query.data ?? []);
  const loadOf = (person) => workloads.data?.get(person.id);
  const labelled = (name) => ({ title: t(`fields.staff_records.${name}`) });
  const columns = [
    {
      title: t("hr.employee"),
      flex: 2.5,
      cell: (person) => person.name,
      render: (person) => <PersonCell person={person} />,
    },
    { ...labelled("post_id"), exportOnly: true, cell: (person) => person.post?.name },
    { ...labelled("joined_on"), cell: ({ record }) => ({ day: record?.joined_on }) },
    { ...labelled("left_on"), exportOnly: !showsLeavers, cell: ({ record }) => ({ day: record?.left_on }) },
    { ...labelled("supervisor_id"), flex: 1.5, cell: ({ record }) => staff.get(record?.supervisor_id)?.name },
    { ...labelled("villages"), flex: 1.5, cell: ({ record }) => record?.villages?.join(", ") },
    { title: t("hr.cbos"), flex: 0.7, cell: (person) => loadOf(person)?.cbos.length },
    {
      title: t("hr.openTasks"),
      flex: 1.5,
      cell: (person) => loadOf(person)?.open_tasks,
      render: (person) => loadOf(person) && <OpenTasks workload={loadOf(person)} />,
    },
  ];
  const keys = soundKeys(search);
  const isShown = (person) => person.left === showsLeavers && matchesSearch(searchableText(person.name), keys);
  const filters = [false, true].map((value) => ({ value, label: t(value ? "hr.left" : "hr.serving") }));

  return (
    <>
      <SearchBox label={t("hr.search")} value={search} onChange={setSearch} />
      <Segmented label={t("hr.staff")} options={filters} value={showsLeavers} onChange={setShowsLeavers} />
      {workloads.error && !workloads.data && <Notice tone="warning" message={t("hr.workloadOffline")} />}
      <QueryState query={query}>
        {(people) =>
          people.some(isShown) ? (
            <ExportableTable
              title={t("hr.tabs.register")}
              columns={columns}
              rows={people.filter(isShown)}
              onRowPress={({ id }) => navigation.navigate("Employee", { userId: id })}
            />
          ) : (
            <EmptyState icon="account-search-outline" title={t("hr.nobody")} message={t("hr.nobodyHelp")} />
          )
        }
      </QueryState>
    </>
  );
}
