import { inRegisterOrder, monthsAfter, monthSpan, submittedMeetings } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, PrintButton, Row, Screen, SelectBox, Subheading, Tabs } from "../../components";
import { attendanceSections, cashBookSections, passbookSections } from "../../features/books/registerSheets";
import { useBookFacts } from "../../features/books/useBookFacts";
import { joined, partyName } from "../../features/books/words";
import { today } from "../../features/records";
import { formatMonth } from "../../i18n";
import { BooksGate } from "./BooksGate";
import { Sections } from "./Sections";

const REGISTERS = ["cashBook", "attendance", "passbook"];

function MonthPicker({ month, onChange }) {
  const { t } = useTranslation();
  const step = (count) => () => onChange(monthsAfter(`${month}-01`, count).slice(0, 7));
  return (
    <Row between>
      <IconButton icon="chevron-left" label={t("books.previousMonth")} onPress={step(-1)} />
      <Subheading>{formatMonth(month)}</Subheading>
      <IconButton
        icon="chevron-right"
        label={t("books.nextMonth")}
        disabled={month >= today().slice(0, 7)}
        onPress={step(1)}
      />
    </Row>
  );
}

function Registers({ facts }) {
  const { t } = useTranslation();
  const parties = inRegisterOrder(facts.parties);
  const [register, setRegister] = useState(REGISTERS[0]);
  const [month, setMonth] = useState(() => (submittedMeetings(facts.meetings).at(-1)?.date ?? today()).slice(0, 7));
  const [partyId, setPartyId] = useState(parties[0]?.id);
  const isPassbook = register === "passbook";
  const ofMonth = register === "cashBook" ? cashBookSections : attendanceSections;
  const sections = isPassbook ? partyId && passbookSections(facts, partyId) : ofMonth(facts, monthSpan(month));
  const content = () => ({
    title: t(`books.registers.${register}`),
    subtitle: joined(facts.cbo.name, isPassbook ? partyName(facts, partyId) : formatMonth(month)),
    landscape: register !== "cashBook",
    sections,
  });
  const footer = sections && (
    <Row wrap>
      <PrintButton grow content={content} />
    </Row>
  );
  return (
    <Screen subtitle={facts.cbo.name} footer={footer}>
      <Tabs
        label={t("books.registers.title")}
        options={REGISTERS.map((value) => ({ value, label: t(`books.registerTabs.${value}`) }))}
        value={register}
        onChange={setRegister}
      />
      {isPassbook ? (
        <SelectBox
          label={t("books.columns.member")}
          options={parties.map(({ id }) => ({ value: id, label: partyName(facts, id) }))}
          value={partyId}
          onChange={setPartyId}
        />
      ) : (
        <MonthPicker month={month} onChange={setMonth} />
      )}
      {sections ? (
        <Sections sections={sections} />
      ) : (
        <EmptyState icon="account-off-outline" title={t("meetings.noParties")} />
      )}
    </Screen>
  );
}

export function RegistersScreen({ route: { params } }) {
  return (
    <BooksGate cboId={params.cboId} query={useBookFacts(params.cboId)}>
      {(facts) => <Registers facts={facts} />}
    </BooksGate>
  );
}
