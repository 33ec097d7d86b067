import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors, tones } from "../theme";

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = ({ name, size = 22, tone, color = tone ? tones[tone].text : colors.secondary }) => (
  <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
);
