import { StyleSheet } from "react-native";
import { spacing, tones } from "../theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row, Stack } from "./Layout";
import { asElement, Body } from "./Typography";

export const Notice = ({ tone = "info", icon = tones[tone].icon, title, message, children, ...props }) => (
  <Card tone={tone} role={tone === "danger" ? "alert" : undefined} style={styles.notice} {...props}>
    <Row top>
      <Icon name={icon} tone={tone} />
      <Stack grow gap="xs">
        {title ? (
          <Body bold tone={tone}>
            {title}
          </Body>
        ) : null}
        {message ? <Body tone={tone}>{message}</Body> : null}
        {asElement(children, { tone })}
      </Stack>
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  notice: { padding: spacing.md },
});
