import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Caption, Card, EmptyState, Notice, QueryState, Row } from "../../components";
import { approveDays } from "../../features/hr/duty";
import { useUser } from "../../features/session";
import { DutyRow, LeaveRow } from "./ClaimRows";
import { PersonCell } from "./Register";

function Waiting({ person, isOpen, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { days, leave, post } = person;
  return (
    <Card>
      <PersonCell person={person} />
      <Caption>{t("hr.waitingCounts", { days: days.length, leave: leave.length })}</Caption>
      {!post && days.length > 0 && (
        <Notice tone="warning" message={t("problems.STAFF_POST_MISSING")}>
          <Button
            variant="secondary"
            label={t("hr.editRecord")}
            onPress={() => navigation.navigate("StaffForm", { userId: person.id })}
          />
        </Notice>
      )}
      {isOpen && leave.map((request) => <LeaveRow key={request.id} leave={request} />)}
      {isOpen && days.map((day) => <DutyRow key={day.id} day={day} />)}
      <Row wrap>
        {!isOpen && <Button variant="secondary" label={t("hr.lookThrough")} onPress={onOpen} />}
        {isOpen && post && days.length > 1 && (
          <Button
            icon="check-all"
            label={t("hr.duty.approveAll", { count: days.length })}
            onPress={() => approveDays(days, user)}
          />
        )}
      </Row>
    </Card>
  );
}

/** One employee is open at a time, so that a month of a whole block's days stays quick to show. */
export function Approvals({ waiting }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  function show(people) {
    if (people.length === 0)
      return (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t("hr.nothingWaiting")}
          message={t("hr.nothingWaitingHelp")}
        />
      );
    const open = people.find(({ id }) => id === openId) ?? people[0];
    return people.map((person) => (
      <Waiting key={person.id} person={person} isOpen={person === open} onOpen={() => setOpenId(person.id)} />
    ));
  }
  return <QueryState query={waiting}>{show}</QueryState>;
}
