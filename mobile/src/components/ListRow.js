import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { Avatar } from "./Avatar";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row, Stack } from "./Layout";
import { Touchable } from "./Touchable";
import { asElement, Caption, Subheading } from "./Typography";

/** One record in a list. `trailing` and `children` are part of what is tapped; buttons go in `actions`, below. */
export function ListRow({ title, subtitle, icon, leading, trailing, actions, tone, onPress, children, ...props }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Card tone={tone} gap="none" style={styles.card}>
      <Surface onPress={onPress} style={styles.main} {...props}>
        {leading ?? (icon ? <Avatar icon={icon} tone={tone} /> : null)}
        <Stack grow gap="xs">
          <Row between wrap gap="xs">
            <Stack gap="none" style={styles.names}>
              <Subheading>{title}</Subheading>
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </Stack>
            {asElement(trailing, { bold: true })}
          </Row>
          {children}
        </Stack>
        {onPress && <Icon name="chevron-right" />}
      </Surface>
      {actions ? (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.none },
  main: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md, minHeight: 64 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
