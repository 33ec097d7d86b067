import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { Body, Card, KeyValues, Notice, QueryState, Screen, Title } from "../../components";
import { fetchRoom } from "../../features/classroom/api";
import { useRemoteQuery } from "../../features/records";

/** For the projector, or to hold up to the class. */
export function RoomScreen() {
  const { t } = useTranslation();
  const query = useRemoteQuery(["room"], fetchRoom);
  return (
    <Screen narrow onRefresh={query.reload}>
      <QueryState query={query}>
        {({ join_url, server_url, qr_code, this_machine_only }) => (
          <>
            {this_machine_only && (
              <Notice
                tone="warning"
                title={t("classroom.room.closedTitle")}
                message={t("classroom.room.closedMessage")}
              />
            )}
            <Card style={styles.centred}>
              <Body center>{t("classroom.room.scan")}</Body>
              <Image accessible aria-label={t("classroom.room.code")} source={{ uri: qr_code }} style={styles.code} />
              <Title center selectable style={styles.address}>
                {join_url}
              </Title>
            </Card>
            <Card title={t("classroom.room.installedApp")}>
              <KeyValues items={[{ label: t("signIn.server"), value: server_url }]} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
  code: { width: 280, height: 280 },
  address: { width: "100%" },
});
