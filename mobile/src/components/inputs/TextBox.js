import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, sizes, spacing, typography } from "../../theme";
import { IconButton } from "../Button";
import { Icon } from "../Icon";
import { asElement } from "../Typography";
import { boxStyle, Labelled } from "./Labelled";

/** Gives null when emptied. Other props, and `ref`, go to the TextInput. */
export function TextBox({ label, hideLabel, hint, error, value, onChange, prefix, suffix, disabled, style, ...props }) {
  const [focused, setFocused] = useState(false);
  const tracking = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View style={boxStyle({ focused, error, disabled })}>
        {prefix ? (
          <View aria-hidden style={styles.prefix}>
            {asElement(prefix, { tone: "neutral" })}
          </View>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ""}
          onChangeText={(text) => onChange(text === "" ? null : text)}
          readOnly={disabled}
          placeholderTextColor={colors.muted}
          style={[styles.input, prefix && styles.afterPrefix, props.multiline && styles.multiline]}
          {...props}
          onFocus={tracking(true, props.onFocus)}
          onBlur={tracking(false, props.onBlur)}
        />
        {asElement(suffix, { tone: "neutral", style: styles.unit })}
      </View>
    </Labelled>
  );
}

export function SearchBox({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const name = label ?? t("common.search");
  return (
    <TextBox
      hideLabel
      label={name}
      placeholder={name}
      value={value}
      onChange={(text) => onChange(text ?? "")}
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon name="magnify" />}
      suffix={value ? <IconButton icon="close" label={t("common.clear")} onPress={() => onChange("")} /> : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  prefix: { paddingLeft: spacing.md },
  unit: { paddingRight: spacing.md, flexShrink: 0 },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  afterPrefix: { paddingLeft: spacing.xs + spacing.xxs },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: "top" },
});
