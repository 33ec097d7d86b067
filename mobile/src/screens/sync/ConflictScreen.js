import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Body,
  Button,
  Caption,
  Card,
  EmptyState,
  KeyValues,
  Notice,
  QueryState,
  Row,
  Screen,
  Stack,
  Title,
  toast,
} from "../../components";
import { resolveConflict, useConflict } from "../../features/sync/conflicts";
import { errorText, formatInstant } from "../../i18n";
import { spacing } from "../../theme";
import { FieldComparison } from "./FieldComparison";

function Author({ side, name, at, isDeleted }) {
  const { t } = useTranslation();
  return (
    <Card gap="none" style={styles.author}>
      <Caption bold>{t(`sync.conflict.${side}`)}</Caption>
      <Body bold>{name}</Body>
      <Caption>{t(`sync.kind.${isDeleted ? "deleted" : "edited"}`, { when: formatInstant(at) })}</Caption>
    </Card>
  );
}

function Comparison({ conflict, choices, onChoose }) {
  const { t } = useTranslation();
  const { title, mine, theirs, myChange, theirChange, theirName, fields } = conflict;
  const differing = fields.filter((field) => field.differs);
  const rest = fields.filter((field) => !field.differs);
  const situation = mine && theirs ? "bothEdited" : mine ? "theyDeleted" : "youDeleted";
  return (
    <>
      <Stack gap="xs">
        <Title>{title}</Title>
        <Body tone="neutral">{t(`sync.conflict.${situation}`)}</Body>
      </Stack>
      <Row style={styles.authors}>
        <Author side="mine" name={t("sync.conflict.you")} at={myChange.updated_at} isDeleted={!mine} />
        <Author
          side="theirs"
          name={theirName ?? t("sync.conflict.someone")}
          at={theirChange.updated_at}
          isDeleted={!theirs}
        />
      </Row>
      {differing.map((field) => (
        <FieldComparison
          key={field.name}
          field={field}
          chosen={choices[field.name]}
          onChoose={(side) => onChoose(field.name, side)}
        />
      ))}
      {rest.length > 0 && (
        <Card title={t(mine && theirs ? "sync.conflict.same" : "sync.conflict.record")}>
          <KeyValues
            items={rest.map((field) => ({ label: field.label, value: (field.mine ?? field.theirs).join("\n") }))}
          />
        </Card>
      )}
    </>
  );
}

export function ConflictScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useConflict(params.table, params.rowId);
  const [choices, setChoices] = useState({});
  const [failure, setFailure] = useState(null);
  const conflict = query.data;
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.popTo("Home", { screen: "Sync" }));

  async function keep(choice) {
    try {
      await resolveConflict(conflict, choice);
      toast.success(t("sync.conflict.settled"));
      leave();
    } catch (error) {
      toast.error(t("common.notSaved"));
      setFailure(error);
    }
  }

  const names = conflict?.fields.filter((field) => field.differs).map((field) => field.name) ?? [];
  const left = names.filter((name) => !choices[name]).length;
  const footer = conflict && (
    <>
      {failure && <Notice tone="danger" message={errorText(failure)} />}
      {left < names.length && (
        <Button
          label={t("sync.conflict.keepChosen")}
          disabledReason={left > 0 ? t("sync.conflict.chooseMore", { count: left }) : undefined}
          onPress={() => keep(names.filter((name) => choices[name] === "mine"))}
        />
      )}
      <Row wrap>
        <Button grow compact variant="secondary" label={t("sync.conflict.keepMine")} onPress={() => keep("mine")} />
        <Button grow compact variant="secondary" label={t("sync.conflict.keepTheirs")} onPress={() => keep("theirs")} />
      </Row>
    </>
  );

  return (
    <Screen narrow footer={footer}>
      <QueryState query={query}>
        {() =>
          conflict ? (
            <Comparison
              conflict={conflict}
              choices={choices}
              onChoose={(name, side) => setChoices({ ...choices, [name]: side })}
            />
          ) : (
            <EmptyState icon="check-circle-outline" tone="success" title={t("sync.conflict.none")}>
              <Button variant="secondary" label={t("common.back")} onPress={leave} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  authors: { alignItems: "stretch" },
  author: { flex: 1, minWidth: 0, padding: spacing.md },
});
