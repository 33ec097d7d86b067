import { Chip } from "../../components";
import { valueText } from "../../i18n";

const LOOKS = {
  unset: { tone: "neutral" },
  draft: { tone: "neutral", icon: "pencil-outline" },
  issued: { tone: "info", icon: "target" },
  reviewed: { tone: "warning", icon: "clock-outline" },
  acknowledged: { tone: "success", icon: "lock-check-outline" },
};

export const StageChip = ({ stage }) => <Chip label={valueText(stage)} {...LOOKS[stage]} />;
