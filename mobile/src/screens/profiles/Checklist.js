import { isSupervising, profileAdvice, submitBlockers } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Body, Button, Card, Icon, Row, Stack, toast, Touchable } from "../../components";
import { submitProfile } from "../../features/profiles/actions";
import { checklistText } from "../../features/profiles/words";
import { today } from "../../features/records";
import { useUser } from "../../features/session";
import { sizes, spacing, tones } from "../../theme";

const Lines = ({ lines, tone, onFix }) => (
  <Stack gap="none">
    {lines.map((line, index) => (
      <Touchable key={index} onPress={() => onFix(line)} style={styles.line}>
        <Icon name={tones[tone].icon} tone={tone} size={20} />
        <Stack grow>
          <Body tone={tone}>{checklistText(line)}</Body>
        </Stack>
        <Icon name="chevron-right" />
      </Touchable>
    ))}
  </Stack>
);

/** Where a profile stands on its way to approval, and what it still lacks. Each line opens its fix. */
export function Checklist({ profile, clashes, onFix }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [showsAdvice, setShowsAdvice] = useState(false);
  const { cbo } = profile;
  const blockers = submitBlockers({ ...profile, clashes, today: today() });
  const advice = profileAdvice({ ...profile, today: today() });
  const isOpen = cbo.status === "draft" || cbo.status === "returned";
  const stage = isOpen ? (blockers.length > 0 ? "incomplete" : "ready") : cbo.status;

  async function submit() {
    await submitProfile(cbo);
    toast.success(t("profiles.checklist.sent"));
  }
  return (
    <Card title={t(`profiles.checklist.${stage}`)} gap="sm" testID="checklist">
      {blockers.length > 0 && <Lines lines={blockers} tone="danger" onFix={onFix} />}
      {advice.length > 0 && (
        <Row>
          <Button
            compact
            variant="ghost"
            icon={showsAdvice ? "chevron-up" : "chevron-down"}
            aria-expanded={showsAdvice}
            label={t("profiles.checklist.advice", { count: advice.length })}
            onPress={() => setShowsAdvice(!showsAdvice)}
          />
        </Row>
      )}
      {showsAdvice && <Lines lines={advice} tone="neutral" onFix={onFix} />}
      {isOpen && (
        <Button
          icon="send"
          label={t("profiles.checklist.submit")}
          disabledReason={blockers.length > 0 && t("profiles.checklist.fixFirst")}
          onPress={submit}
        />
      )}
      {cbo.status === "submitted" && isSupervising(user) && (
        <Button
          icon="clipboard-check-outline"
          label={t("review.open")}
          onPress={() => navigation.navigate("ProfileReview", { cboId: cbo.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingVertical: spacing.xs,
  },
});
