import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Caption, Chip, DataTable, EmptyState, Row, useIsWide } from "../../components";
import { PrintButton } from "../../components/OutputButtons";
import { lastSyncText } from "../../features/classroom/boardWords";
import { slipsDocument } from "../../features/classroom/slips";
import { AddTraineeDialog } from "./AddTraineeDialog";

export function RosterTab({ board: { batch, trainees }, navigation }) {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const isWide = useIsWide();
  const isEmpty = trainees.length === 0;
  const adders = (
    <>
      <Button
        grow={!isWide}
        variant={isEmpty ? "primary" : "secondary"}
        icon="file-table-outline"
        label={t("classroom.roster.import")}
        onPress={() => navigation.navigate("RosterImport", { batchId: batch.id })}
      />
      <Button
        grow={!isWide}
        variant="secondary"
        icon="account-plus-outline"
        label={t("classroom.roster.addOne")}
        onPress={() => setAdding(true)}
      />
    </>
  );
  const columns = [
    { key: "name", title: t("classroom.columns.name"), flex: 2 },
    { key: "phone", title: t("classroom.columns.phone"), flex: 1.4 },
    {
      key: "isSetUp",
      title: t("classroom.columns.practiceSet"),
      flex: 1.4,
      render: ({ isSetUp }) => (
        <Chip
          tone={isSetUp ? "success" : "warning"}
          label={t(isSetUp ? "classroom.roster.ready" : "classroom.roster.waiting")}
        />
      ),
    },
    { key: "sync", title: t("classroom.columns.lastSync"), flex: 2, render: lastSyncText },
  ];

  return (
    <>
      {isEmpty ? (
        <EmptyState
          icon="account-group-outline"
          title={t("classroom.roster.emptyTitle")}
          message={t("classroom.roster.emptyMessage")}
          actions={adders}
        />
      ) : (
        <>
          <Row wrap>
            <PrintButton
              grow={!isWide}
              label={t("classroom.slips.print")}
              content={() =>
                slipsDocument(
                  batch.name,
                  trainees.map(({ id }) => id),
                )
              }
            />
            {adders}
          </Row>
          <Caption>{t("classroom.slips.note")}</Caption>
          <DataTable
            columns={columns}
            rows={trainees}
            onRowPress={({ id }) => navigation.navigate("Trainee", { userId: id })}
          />
        </>
      )}
      {isAdding && <AddTraineeDialog batchId={batch.id} onClose={() => setAdding(false)} />}
    </>
  );
}
