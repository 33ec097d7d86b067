import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { errorText } from "../i18n";
import { colors, spacing } from "../theme";
import { Avatar } from "./Avatar";
import { Button } from "./Button";
import { Card } from "./Card";
import { Row, Stack } from "./Layout";
import { Body, Caption, Subheading } from "./Typography";

export const EmptyState = ({ icon = "tray", tone, title, message, actions, children = actions }) => (
  <Card style={styles.box}>
    <Avatar icon={icon} tone={tone} size={64} />
    <Stack gap="xs" style={styles.words}>
      <Subheading center>{title}</Subheading>
      {message ? (
        <Body center tone="neutral">
          {message}
        </Body>
      ) : null}
    </Stack>
    {children ? (
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    ) : null}
  </Card>
);

export function LoadingState({ label }) {
  const { t } = useTranslation();
  return (
    <Stack style={styles.box}>
      <ActivityIndicator aria-label={label ?? t("common.loading")} size="large" color={colors.primary} />
      <Caption aria-hidden>{label ?? t("common.loading")}</Caption>
    </Stack>
  );
}

export function ErrorState({ error, offline = error?.offline, onRetry }) {
  const { t } = useTranslation();
  const look = offline
    ? { icon: "cloud-off-outline", tone: "warning", title: t("common.offlineTitle"), message: t("common.needsServer") }
    : { icon: "alert-circle-outline", tone: "danger", title: t("common.errorTitle"), message: errorText(error) };
  return (
    <EmptyState {...look}>
      {onRetry && <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={onRetry} />}
    </EmptyState>
  );
}

/** Shows a query's loading, offline or error state, and calls `children(data)` once there is something to show. */
export function QueryState({ query, children }) {
  const { data, loading, error, offline, reload } = query;
  if (offline ? data === undefined : error) return <ErrorState error={error} offline={offline} onRetry={reload} />;
  if (loading && data === undefined) return <LoadingState />;
  return children(data);
}

const styles = StyleSheet.create({
  box: { alignItems: "center", paddingVertical: spacing.xl },
  words: { maxWidth: 420, width: "100%" },
  actions: { justifyContent: "center" },
});
