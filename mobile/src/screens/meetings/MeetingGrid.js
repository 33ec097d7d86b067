import { buildBooks, lineTotals, savingsDue } from "@cooperative-erp/domain";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Body, Button, Caption, Card, EmptyState, Row, Section, Stack } from "../../components";
import { partyName, shortAmount } from "../../features/books/words";
import { isOnSheet } from "../../features/meetings/meetingValues";
import { spacing } from "../../theme";
import { PartyRow } from "./PartyRow";

export function RunningTotals({ form, sheet }) {
  const { t } = useTranslation();
  const entries = useWatch({ control: form.control, name: "entries" });
  const { present, savings, repayment } = lineTotals(Object.values(entries));
  const total = sheet.filter((line) => isOnSheet(line, entries[line.party.id])).length;
  const figures = [
    [t("meetings.present"), `${present}/${total}`],
    [t("meetings.cells.savings"), shortAmount(savings)],
    [t("meetings.cells.repayment"), shortAmount(repayment)],
  ];
  return (
    <Row between wrap testID="running-totals">
      {figures.map(([label, figure]) => (
        <Stack key={label} gap="none">
          <Caption>{label}</Caption>
          <Body bold>{figure}</Body>
        </Stack>
      ))}
    </Row>
  );
}

/** Those on the sheet, and any who have left but still have savings to take out. */
function useShownLines(facts, { sheet, day, form }) {
  const hasLeavers = sheet.some((line) => !line.expected);
  const savings = useMemo(() => hasLeavers && buildBooks(facts, day).savings, [facts, day, hasLeavers]);
  return sheet.filter(
    (line) => isOnSheet(line, form.getValues(`entries.${line.party.id}`)) || savings.get(line.party.id) > 0,
  );
}

export function MeetingGrid({ facts, editor, focus, showDues, hasRepresentatives }) {
  const { t } = useTranslation();
  const { form, day, savingRate } = editor;
  const lines = useShownLines(facts, editor);
  if (lines.length === 0) {
    return (
      <EmptyState icon="account-off-outline" title={t("meetings.noParties")} message={t("meetings.noPartiesHint")} />
    );
  }

  const cells = lines.flatMap(({ party, accounts }) =>
    (accounts.length > 0 ? ["savings", "repayment"] : ["savings"]).map((name) => `entries.${party.id}.${name}`),
  );
  function goToNext(cell) {
    const next = cells[cells.indexOf(cell) + 1];
    if (next) form.setFocus(next);
  }

  return (
    <Section title={t("meetings.lines")}>
      <Button
        variant="secondary"
        icon="check-all"
        label={t(showDues ? "meetings.allAsDue" : "meetings.allPresent")}
        onPress={() => editor.markAll(showDues)}
      />
      <Card gap="none" style={styles.grid}>
        {lines.map((line, index) => (
          <PartyRow
            key={line.party.id}
            {...{ form, line, day, focus, showDues, hasRepresentatives, goToNext }}
            isFirst={index === 0}
            name={partyName(facts, line.party.id)}
            savingsDue={savingsDue(line, savingRate)}
            onAbsent={() => editor.markAbsent(line)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.none },
});
