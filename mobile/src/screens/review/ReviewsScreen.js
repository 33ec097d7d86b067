import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Caption, Chip, List, ListRow, Screen, Tabs } from "../../components";
import { checklistText } from "../../features/profiles/words";
import { useReviewQueue } from "../../features/review/useReviews";
import { formatInstant } from "../../i18n";
import { CboAvatar, cboSummary } from "../profiles/CboRow";

export function ReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  const [part, setPart] = useState("profiles");
  const queue = useReviewQueue();
  const options = ["profiles", "duplicates"].map((value) => ({
    value,
    label: t(`review.parts.${value}`),
    count: queue.data?.[value].length,
  }));
  const rowOf = (cbo, route) => ({
    title: cbo.name,
    subtitle: cboSummary(cbo),
    leading: <CboAvatar cbo={cbo} />,
    onPress: () => navigation.navigate(route, { cboId: cbo.id }),
  });
  const submitted = (cbo) => (
    <ListRow
      {...rowOf(cbo, "ProfileReview")}
      trailing={<Chip icon={null} tone="info" label={t(cbo.was_approved ? "review.changed" : "review.first")} />}
    >
      <Caption>{[cbo.submitted_by, formatInstant(cbo.submitted_at)].filter(Boolean).join(" · ")}</Caption>
    </ListRow>
  );
  const flagged = (cbo) => (
    <ListRow {...rowOf(cbo, "CboProfile")} tone="danger">
      {[...new Set(cbo.clashes.map(checklistText))].map((reason) => (
        <Caption key={reason} tone="danger">
          {reason}
        </Caption>
      ))}
    </ListRow>
  );
  return (
    <Screen scroll={false}>
      <List
        query={queue}
        data={queue.data?.[part]}
        header={<Tabs label={t("review.title")} options={options} value={part} onChange={setPart} />}
        empty={{ icon: "check-all", tone: "success", title: t(`review.none.${part}`) }}
        renderItem={part === "profiles" ? submitted : flagged}
      />
    </Screen>
  );
}
