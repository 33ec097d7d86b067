import { bulkScheduleSchema, CAPACITY_GAPS, daysAfter, foldName } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  CheckListField,
  ChoiceField,
  DateField,
  FormProblems,
  QueryState,
  Screen,
  SearchBox,
  SelectBox,
  SelectField,
  toast,
} from "../../components";
import { scheduleForMany, useBlockNeeds } from "../../features/capacity/block";
import { useCatalogue } from "../../features/capacity/plan";
import { gapOptions, moduleOptions } from "../../features/capacity/words";
import { useForm } from "../../features/forms/useForm";
import { today } from "../../features/records";

const USUAL_NOTICE_DAYS = 14;

function ScheduleForm({ shgs, catalogue, firstGap }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [gap, setGap] = useState(firstGap);
  const [search, setSearch] = useState("");
  const options = shgs
    .filter((shg) => !gap || shg.gaps.includes(gap))
    .map((shg) => ({ value: shg.id, label: `${shg.name}, ${shg.village}` }))
    .filter(({ label }) => foldName(label).includes(foldName(search)));
  const form = useForm({
    schema: bulkScheduleSchema,
    defaultValues: {
      module_id: catalogue.find((module) => !module.retired && module.gaps.includes(firstGap))?.id,
      due: daysAfter(today(), USUAL_NOTICE_DAYS),
      led_by: "field_staff",
      cbo_ids: firstGap ? options.map(({ value }) => value) : [],
    },
    draftKey: `schedule module/${firstGap}`,
    async onSubmit(values) {
      const { scheduled, skipped } = await scheduleForMany(values);
      const said = [
        t("capacity.block.scheduled", { count: scheduled }),
        skipped > 0 && t("capacity.block.skipped", { count: skipped }),
      ];
      toast.success(said.filter(Boolean).join(" "));
      navigation.popTo("Capacity", { tab: "calendar", month: values.due.slice(0, 7) });
    },
  });
  const leaders = ["field_staff", "me"].map((value) => ({ value, label: t(`capacity.block.ledBy.${value}`) }));
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("capacity.block.scheduleFor", { count: form.watch("cbo_ids").length })} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow footer={footer}>
      <SelectField
        form={form}
        name="module_id"
        label={t("fields.capacity_plan_items.module_id")}
        options={moduleOptions(catalogue)}
      />
      <DateField form={form} name="due" label={t("fields.capacity_plan_items.due")} />
      <ChoiceField
        form={form}
        name="led_by"
        label={t("fields.capacity_plan_items.assignee_id")}
        hint={t("capacity.block.ledByHint")}
        options={leaders}
      />
      <SelectBox
        label={t("capacity.block.gapIn")}
        placeholder={t("capacity.block.allShgs")}
        options={gapOptions(CAPACITY_GAPS)}
        value={gap}
        onChange={setGap}
      />
      <SearchBox label={t("capacity.block.search")} value={search} onChange={setSearch} />
      <CheckListField form={form} name="cbo_ids" label={t("capacity.block.shgs")} options={options} />
    </Screen>
  );
}

export function ScheduleModuleScreen({ route }) {
  const catalogue = useCatalogue();
  return (
    <QueryState query={useBlockNeeds()}>
      {({ shgs }) => (
        <QueryState query={catalogue}>
          {(modules) => <ScheduleForm shgs={shgs} catalogue={modules} firstGap={route.params?.domain} />}
        </QueryState>
      )}
    </QueryState>
  );
}
