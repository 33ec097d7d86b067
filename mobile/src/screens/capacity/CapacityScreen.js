import { useTranslation } from "react-i18next";
import { Button, Screen, Tabs } from "../../components";
import { BlockNeeds } from "./BlockNeeds";
import { Coverage } from "./Coverage";
import { TrainingCalendar } from "./TrainingCalendar";

const VIEWS = { needs: BlockNeeds, calendar: TrainingCalendar, coverage: Coverage };

export function CapacityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tab: wanted, domain, month } = route.params ?? {};
  const tab = wanted in VIEWS ? wanted : "needs";
  const Shown = VIEWS[tab];
  const schedule = () => navigation.navigate("ScheduleModule", { domain });
  return (
    <Screen footer={<Button icon="calendar-multiple" label={t("capacity.block.scheduleMany")} onPress={schedule} />}>
      <Tabs
        label={t("capacity.show")}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`capacity.block.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <Shown domain={domain} month={month} />
    </Screen>
  );
}
