import { MAX_ANSWER } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { asField, Body, Caption, Card, Row, Subheading, Touchable } from "../../components";
import { colors, radii, sizes } from "../../theme";

const ANSWERS = Array.from({ length: MAX_ANSWER + 1 }, (_, answer) => answer);

/** One question, with its five answers on one line. `ref` is its first answer, so that a missed one can be shown. */
export const AnswerField = asField(function AnswerScale({ label, value, onChange, error, disabled, ref }) {
  const { t } = useTranslation();
  const wordFor = (answer) => t(`capacity.answers.${answer}`);
  return (
    <Card gap="sm" tone={error ? "danger" : undefined}>
      <Body bold aria-hidden>
        {label}
      </Body>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {ANSWERS.map((answer) => (
          <Touchable
            key={answer}
            ref={answer === 0 ? ref : undefined}
            role="radio"
            aria-label={`${answer} ${wordFor(answer)}`}
            aria-checked={answer === value}
            disabled={disabled}
            onPress={() => onChange(answer)}
            style={[styles.answer, answer === value && styles.chosen]}
          >
            <Subheading style={answer === value && styles.chosenNumber}>{answer}</Subheading>
          </Touchable>
        ))}
      </Row>
      {value == null ? (
        <Row between aria-hidden>
          <Caption>{wordFor(0)}</Caption>
          <Caption>{wordFor(MAX_ANSWER)}</Caption>
        </Row>
      ) : (
        <Caption bold center tone="info" aria-hidden>
          {wordFor(value)}
        </Caption>
      )}
      {error ? (
        <Caption role="alert" tone="danger">
          {error}
        </Caption>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  answer: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  chosenNumber: { color: colors.onPrimary },
});
