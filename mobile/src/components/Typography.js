import { StyleSheet, Text } from "react-native";
import { colors, tones, typography } from "../theme";

function textStyled(type, color, headingLevel) {
  const role = headingLevel && { role: "heading", "aria-level": headingLevel };
  return function StyledText({ tone, bold, center, numeric, style, ...props }) {
    const variations = [bold && styles.bold, center && styles.center, numeric && styles.numeric];
    const ink = { color: tone ? tones[tone].text : color };
    return <Text {...role} style={[styles.text, type, ink, variations, style]} {...props} />;
  };
}

export const Title = textStyled(typography.title, colors.text, 2);
export const Heading = textStyled(typography.heading, colors.text, 2);
export const Subheading = textStyled(typography.subheading, colors.text);
export const Body = textStyled(typography.body, colors.text);
export const Caption = textStyled(typography.caption, colors.secondary);
export const Figure = textStyled(typography.count, colors.text);

/** Lets a slot take either words or elements. */
export const asElement = (content, props) =>
  typeof content === "string" || typeof content === "number" ? <Body {...props}>{content}</Body> : content;

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontWeight: "600" },
  center: { textAlign: "center" },
  numeric: { textAlign: "right", fontVariant: ["tabular-nums"] },
});
