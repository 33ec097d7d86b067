import { buildBooks, formatAmount, lineTotals, sortBy } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState, KeyValues, ListRow, QueryState, Row, Stack, StatusChip } from "../../components";
import { useBookFacts } from "../../features/books/useBookFacts";
import { accountText, joined } from "../../features/books/words";
import { attendanceText } from "../../features/meetings/minutes";
import { useHasUnsavedMeeting } from "../../features/meetings/useMeeting";
import { SyncMark, today } from "../../features/records";
import { formatDay } from "../../i18n";
import { UnallocatedNotice } from "../books/MoneyParts";

const [FIRST_SHOWN, PAGE] = [5, 25];
const HEADLINE_ACCOUNTS = ["cash", "bank", "savings_held", "loans_given"];

function MeetingRow({ meeting, onPress }) {
  const { t } = useTranslation();
  const savings = `${t("meetings.cells.savings")} ${formatAmount(lineTotals(meeting.entries).savings)}`;
  return (
    <ListRow title={formatDay(meeting.date)} subtitle={joined(attendanceText(meeting), savings)} onPress={onPress}>
      <Row wrap gap="xs">
        <StatusChip status={meeting.status} />
        <SyncMark table="meetings" id={meeting.id} />
      </Row>
    </ListRow>
  );
}

function Meetings({ facts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (name, params) => () => navigation.navigate(name, { cboId: facts.cbo.id, ...params });
  const hasUnsaved = useHasUnsavedMeeting(facts.cbo.id);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { balances, postings } = useMemo(() => buildBooks(facts, today()), [facts]);
  const meetings = sortBy(
    facts.meetings,
    ({ status }) => status === "draft",
    ({ date }) => date,
  ).reverse();

  return (
    <Stack>
      <Button
        icon={hasUnsaved ? "pencil-outline" : "plus"}
        label={t(hasUnsaved ? "meetings.continue" : "meetings.new")}
        onPress={open("Meeting")}
      />
      <UnallocatedNotice balances={balances} />
      {postings.length > 0 && (
        <Card testID="balances">
          <KeyValues
            items={HEADLINE_ACCOUNTS.map((account) => ({
              label: accountText(account),
              value: formatAmount(balances[account]),
            }))}
          />
        </Card>
      )}
      <Row wrap>
        <Button
          grow
          compact
          variant="secondary"
          icon="book-open-outline"
          label={t("books.registers.title")}
          onPress={open("Registers")}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="flag-outline"
          label={t("tables.cut_offs")}
          onPress={open("CutOff")}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="swap-vertical"
          label={t("tables.vouchers")}
          onPress={open("Voucher")}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="chart-bar"
          label={t("reports.title")}
          onPress={open("Reports")}
        />
      </Row>
      {meetings.length === 0 && (
        <EmptyState icon="calendar-blank-outline" title={t("meetings.none")} message={t("meetings.noneHint")} />
      )}
      {meetings.slice(0, shown).map((meeting) => (
        <MeetingRow key={meeting.id} meeting={meeting} onPress={open("Meeting", { meetingId: meeting.id })} />
      ))}
      {meetings.length > shown && (
        <Button
          variant="ghost"
          label={t("common.showMore", { count: meetings.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Stack>
  );
}

export const MeetingsTab = ({ cbo }) => (
  <QueryState query={useBookFacts(cbo.id)}>{(facts) => facts && <Meetings facts={facts} />}</QueryState>
);
