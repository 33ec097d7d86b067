import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Chip, Grid, ListRow } from "../../components";
import { useReviewQueue } from "../../features/review/useReviews";

/** The work that a supervisor's or an admin's day starts from. */
export function Desk() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useReviewQueue().data;
  const waiting = queue && new Set([...queue.profiles, ...queue.duplicates].map(({ id }) => id)).size;
  return (
    <Grid minWidth={280} gap="sm">
      <ListRow
        icon="clipboard-check-outline"
        title={t("review.title")}
        subtitle={t("tasks.desk.review")}
        trailing={
          waiting > 0 && (
            <Chip tone="warning" icon="clock-outline" label={t("tasks.desk.waiting", { total: waiting })} />
          )
        }
        onPress={() => navigation.navigate("ProfileReviews")}
      />
      <ListRow
        icon="account-arrow-right-outline"
        title={t("assign.title")}
        subtitle={t("tasks.desk.assign")}
        onPress={() => navigation.navigate("Assign")}
      />
    </Grid>
  );
}
