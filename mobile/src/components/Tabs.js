import { StyleSheet, Text, View } from "react-native";
import { colors, radii, sizes, spacing, tones, typography } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const labelOf = ({ label, count }) => (count === undefined ? label : `${label} (${count})`);

/** Switches between the parts of one screen. They wrap, since a tab scrolled out of sight is never found. */
export const Tabs = ({ label, options, value, onChange }) => (
  <View role="tablist" aria-label={label} style={styles.tabs}>
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(option.value)}
          style={[styles.tab, selected && styles.selectedTab]}
        >
          <Text style={[styles.label, selected && styles.selectedLabel]}>{labelOf(option)}</Text>
        </Touchable>
      );
    })}
  </View>
);

/** One choice among a few pills: a filter, or a form's short list of options. */
export const Segmented = ({ label, options, value, onChange, disabled }) => (
  <View role="radiogroup" aria-label={label} style={styles.pills}>
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={selected}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={[styles.pill, selected && styles.selectedPill]}
        >
          {selected && <Icon name="check" size={16} tone="info" />}
          <Text style={[styles.label, selected && styles.selectedLabel]}>{labelOf(option)}</Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", flexWrap: "wrap", borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    minHeight: sizes.touch,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.primary },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, flexShrink: 1 },
  pill: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: tones.info.background, borderColor: colors.primary },
  label: { ...typography.label, color: colors.secondary, flexShrink: 1 },
  selectedLabel: { color: colors.primaryDark },
});
