import { isGapScore, MAX_ANSWER } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Body, Caption, Chip, EmptyState, ProgressBar, Row, Stack } from "../../components";
import { changeText, gapText, toTenths } from "../../features/capacity/words";

const TRENDS = {
  1: { tone: "success", icon: "trending-up" },
  0: { tone: "neutral", icon: "trending-neutral" },
  "-1": { tone: "danger", icon: "trending-down" },
};

export const trendOf = (change) => TRENDS[Math.sign(toTenths(change))];

export const ChangeChip = ({ change }) =>
  change == null ? null : <Chip label={changeText(change)} {...trendOf(change)} />;

/** One domain's score out of 4 as a bar, with where it started if it has been measured again. */
export function DomainScore({ domain, score, before, after = score, note }) {
  const { t } = useTranslation();
  const isGap = isGapScore(score);
  const figures = { before: toTenths(before), after: toTenths(after), score: toTenths(score) };
  const words = t(before == null ? "capacity.outOfFour" : "capacity.beforeAfter", figures);
  return (
    <Stack gap="xs">
      <Row between wrap>
        <Body bold>{gapText(domain)}</Body>
        <Row gap="xs">
          {isGap && <Chip tone="warning" label={t("capacity.gap")} />}
          <ChangeChip change={before == null ? null : after - before} />
        </Row>
      </Row>
      {before != null && (
        <ProgressBar hideLabel tone="neutral" label={t("capacity.before")} value={before / MAX_ANSWER} />
      )}
      <ProgressBar hideLabel label={gapText(domain)} value={after / MAX_ANSWER} />
      <Caption>{[words, note].filter(Boolean).join(" · ")}</Caption>
    </Stack>
  );
}

export function OnlyForShgs() {
  const { t } = useTranslation();
  return <EmptyState icon="account-group-outline" title={t("capacity.shgsOnly")} message={t("capacity.openAnShg")} />;
}
