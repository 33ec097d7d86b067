import { CAPACITY_GAPS } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chip, List, ListRow, Screen, SelectBox } from "../../components";
import { useCatalogue } from "../../features/capacity/plan";
import { durationText, gapOptions, gapText, moduleText } from "../../features/capacity/words";
import { useUser } from "../../features/session";

export function ModulesScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === "admin";
  const [gap, setGap] = useState(null);
  const query = useCatalogue();
  const modules = query.data?.filter((module) => (isAdmin || !module.retired) && (!gap || module.gaps.includes(gap)));
  const add = (
    <Button icon="plus" label={t("capacity.modules.add")} onPress={() => navigation.navigate("ModuleForm")} />
  );
  return (
    <Screen scroll={false} footer={isAdmin && add}>
      <List
        query={query}
        data={modules}
        header={
          <SelectBox
            label={t("fields.training_modules.gaps")}
            placeholder={t("common.all")}
            options={gapOptions(CAPACITY_GAPS)}
            value={gap}
            onChange={setGap}
          />
        }
        empty={{
          icon: "book-open-outline",
          title: t("capacity.modules.none"),
          message: t("capacity.modules.noneHelp"),
        }}
        renderItem={(module) => (
          <ListRow
            icon="book-open-outline"
            title={moduleText(module, "title")}
            subtitle={[durationText(module), ...module.gaps.map(gapText)].join(" · ")}
            trailing={module.retired ? <Chip icon="archive-outline" label={t("capacity.modules.retired")} /> : null}
            onPress={() => navigation.navigate("Module", { moduleId: module.id })}
          />
        )}
      />
    </Screen>
  );
}
