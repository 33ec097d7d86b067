import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing, typography } from "../../theme";
import { Segmented } from "../Tabs";
import { boxStyle, Labelled } from "./Labelled";

const NOTHING = "";

/** The platform's own list of `options`. `placeholder` names the blank choice, which gives null. */
export function SelectBox({ options, value, onChange, placeholder, disabled, ref, testID, ...labelling }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const isChosen = options.some((option) => option.value === value);
  const blank = placeholder || !isChosen ? [{ value: null, label: placeholder ?? t("common.choose") }] : [];
  const choices = [...blank, ...options];
  return (
    <Labelled {...labelling}>
      <View style={boxStyle({ focused, error: labelling.error, disabled })}>
        <Picker
          ref={ref}
          testID={testID}
          accessibilityLabel={labelling.label}
          prompt={labelling.label}
          enabled={!disabled}
          selectedValue={isChosen ? String(value ?? NOTHING) : NOTHING}
          onValueChange={(_, index) => onChange(choices[index].value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {choices.map((choice, index) => (
            <Picker.Item key={index} value={String(choice.value ?? NOTHING)} label={choice.label} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}

/** A few `options`, all in view. */
export const ChoiceBox = ({ options, value, onChange, disabled, ...labelling }) => (
  <Labelled {...labelling}>
    <Segmented label={labelling.label} options={options} value={value} onChange={onChange} disabled={disabled} />
  </Labelled>
);

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    color: colors.text,
    ...Platform.select({
      web: {
        ...typography.input,
        marginHorizontal: spacing.sm,
        borderWidth: 0,
        borderRadius: radii.card,
        backgroundColor: colors.transparent,
        outlineStyle: "none",
      },
    }),
  },
  wheel: { ...typography.input, height: 120, color: colors.text },
});
