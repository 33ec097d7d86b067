import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Caption, Notice, QueryState, Row, Screen, StatusChip, toast } from "../../components";
import { checklistText } from "../../features/profiles/words";
import { decideReview, useReview } from "../../features/review/useReviews";
import { ReturnDialog } from "./ReturnDialog";
import { ChangesSinceApproval, ReviewedProfile } from "./ReviewedProfile";

const Problems = ({ problems, ...props }) =>
  problems.length > 0 && <Notice {...props} message={problems.map(checklistText).join("\n")} />;

export function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { cboId } = route.params;
  const [isReturning, setReturning] = useState(false);
  const query = useReview(cboId);
  const review = query.data;

  function finish(message) {
    setReturning(false);
    toast.success(t(message, { name: review.cbo.name }));
    navigation.goBack();
  }
  async function approve() {
    await decideReview(review, { status: "approved" });
    finish("review.approved");
  }
  const whyNot =
    review && (review.may_approve ? review.blockers.length > 0 && t("review.blocked") : t("review.ownWork"));
  const footer = review?.cbo.status === "submitted" && (
    <>
      {whyNot ? <Caption>{whyNot}</Caption> : null}
      <Row wrap>
        <Button
          grow
          variant="danger"
          icon="undo-variant"
          label={t("review.return")}
          onPress={() => setReturning(true)}
        />
        <Button grow icon="check" label={t("review.approve")} disabled={Boolean(whyNot)} onPress={approve} />
      </Row>
    </>
  );
  return (
    <Screen title={review?.cbo.name} subtitle={t("review.title")} footer={footer} onRefresh={query.reload}>
      <QueryState query={query}>
        {() => (
          <>
            <Row between wrap>
              <StatusChip status={review.cbo.status} />
              <Button
                compact
                variant="ghost"
                icon="open-in-app"
                label={t("review.openProfile")}
                onPress={() => navigation.replace("CboProfile", { cboId })}
              />
            </Row>
            <Problems tone="danger" title={t("review.blockers")} problems={review.blockers} />
            {review.changes ? <ChangesSinceApproval review={review} /> : <Notice message={t("review.firstHint")} />}
            <Problems tone="warning" title={t("review.advice")} problems={review.advice} />
            <ReviewedProfile review={review} />
            {isReturning && (
              <ReturnDialog
                review={review}
                onReturned={() => finish("review.returned")}
                onClose={() => setReturning(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
