import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../theme";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";
import { Subheading } from "./Typography";

export const tinted = (tone) => tone && { backgroundColor: tones[tone].background, borderColor: tones[tone].border };

export function Card({ title, action, tone, onPress, gap = "md", style, children, ...props }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, { gap: spacing[gap] }, tinted(tone), style]} onPress={onPress} {...props}>
      {title ? (
        <Row between wrap>
          <Subheading>{title}</Subheading>
          {action}
        </Row>
      ) : null}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
