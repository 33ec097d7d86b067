import { formatAmount, lineTotals, mayReopenMeeting, meetingOutcome } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Body,
  Button,
  Caption,
  Card,
  CountCard,
  Grid,
  KeyValues,
  PrintButton,
  Row,
  Screen,
  StatusChip,
  Tabs,
} from "../../components";
import { joined } from "../../features/books/words";
import { reopenMeeting } from "../../features/meetings/actions";
import { correctionsInWords } from "../../features/meetings/correctionChanges";
import { ledgerSections, minutesSections, printedMinutes } from "../../features/meetings/minutes";
import { SyncMark, useLiveQuery } from "../../features/records";
import { useUser } from "../../features/session";
import { formatDay } from "../../i18n";
import { Sections } from "../books/Sections";

function Corrections({ facts, meeting }) {
  const { t } = useTranslation();
  const { data: users = [] } = useLiveQuery((view) => view.list("users"), []);
  return correctionsInWords(facts, meeting).map(({ reason, by, on, changes }, index) => (
    <Card key={index} gap="sm">
      <Caption>{joined(formatDay(on), users.find(({ id }) => id === by)?.name)}</Caption>
      <Body bold>{reason}</Body>
      {changes.length > 0 ? <KeyValues items={changes} /> : <Caption>{t("meetings.nothingChanged")}</Caption>}
    </Card>
  ));
}

export function SubmittedMeeting({ facts, meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayReopen = mayReopenMeeting(meeting, facts.meetings, useUser());
  const [part, setPart] = useState("minutes");
  const outcome = useMemo(() => meetingOutcome(facts, meeting), [facts, meeting]);
  const { present, savings } = lineTotals(meeting.entries);
  const parts = ["minutes", "inBooks", ...(meeting.corrections?.length ? ["history"] : [])];
  const openDocuments = () =>
    navigation.navigate("Documents", { cboId: meeting.cbo_id, ownerType: "meeting", ownerId: meeting.id });

  return (
    <Screen narrow title={joined(t("tables.meetings"), formatDay(meeting.date))} subtitle={facts.cbo.name}>
      <Row wrap testID="meeting-status">
        <StatusChip status="submitted" />
        <SyncMark table="meetings" id={meeting.id} />
      </Row>
      <Grid>
        <CountCard label={t("meetings.present")} count={`${present}/${meeting.entries.length}`} />
        <CountCard tone="success" label={t("meetings.cells.savings")} count={formatAmount(savings)} />
      </Grid>
      <Row wrap top>
        <PrintButton
          compact
          label={t("meetings.printMinutes")}
          content={() => printedMinutes(facts, meeting, outcome)}
        />
        <Button compact variant="secondary" icon="paperclip" label={t("meetings.documents")} onPress={openDocuments} />
        <Button
          compact
          variant="secondary"
          icon="lock-open-outline"
          label={t("meetings.reopen")}
          disabledReason={mayReopen ? undefined : t("problems.MEETING_NOT_LATEST")}
          onPress={() => reopenMeeting(meeting)}
        />
      </Row>
      <Tabs
        label={t("tables.meetings")}
        options={parts.map((value) => ({ value, label: t(`meetings.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      {part === "history" ? (
        <Corrections facts={facts} meeting={meeting} />
      ) : (
        <Sections
          sections={part === "minutes" ? minutesSections(facts, meeting, outcome) : ledgerSections(facts, outcome)}
        />
      )}
    </Screen>
  );
}
