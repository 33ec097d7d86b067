import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Caption, Chip, Icon, IconButton, ListRow, Row, Stack, StatusChip } from "../../components";
import { valueText } from "../../i18n";
import { colors, spacing } from "../../theme";

const TYPE_LOOKS = {
  SHG: { icon: "account-group", tone: "info" },
  VO: { icon: "home-group", tone: "success" },
  CLF: { icon: "bank", tone: "warning" },
};

export const CboAvatar = ({ cbo, size }) => <Avatar {...TYPE_LOOKS[cbo.type]} size={size} />;

export const cboSummary = (cbo) => `${valueText(cbo.type)} · ${cbo.village}`;

/** Whether the server has all the work done on a CBO. `unsent` is the worst state among its changes. */
export function CboSyncState({ unsent, isHeld = true }) {
  const { t } = useTranslation();
  if (unsent) return <StatusChip status={unsent === "refused" ? "error" : unsent} label={t(`sync.mark.${unsent}`)} />;
  return (
    <Row gap="xs">
      <Icon name={isHeld ? "cloud-check-outline" : "cloud-outline"} size={18} />
      <Caption>{t(isHeld ? "profiles.list.synced" : "profiles.list.notDownloaded")}</Caption>
    </Row>
  );
}

export function CboRow({ cbo, member, ancestorIds, childCount, isInTree, isFolded, onFold, onPress, ...state }) {
  const { t } = useTranslation();
  const canFold = isInTree && childCount > 0;
  return (
    <Row gap="none" style={styles.row}>
      {isInTree && ancestorIds.map((id) => <View key={id} style={styles.branch} />)}
      <Stack grow>
        <ListRow title={cbo.name} subtitle={cboSummary(cbo)} leading={<CboAvatar cbo={cbo} />} onPress={onPress}>
          {member && <Caption bold>{t("profiles.list.foundMember", { name: member.name })}</Caption>}
          <Row wrap gap="xs">
            <StatusChip status={cbo.status} />
            {cbo.practice_owner_id ? <Chip icon="school-outline" label={t("profiles.practice")} /> : null}
            {state.hasDuplicate && <Chip tone="danger" label={t("profiles.list.duplicate")} />}
            <CboSyncState {...state} />
          </Row>
        </ListRow>
      </Stack>
      {canFold && (
        <View style={styles.fold}>
          <IconButton
            icon={isFolded ? "unfold-more-horizontal" : "unfold-less-horizontal"}
            label={t(isFolded ? "profiles.list.unfold" : "profiles.list.fold", { name: cbo.name })}
            aria-expanded={!isFolded}
            onPress={onFold}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  // Reaches into the gap above, so that the lines of neighbouring rows join.
  branch: {
    width: spacing.sm,
    marginLeft: spacing.xs,
    marginTop: -spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.inputBorder,
  },
  fold: { justifyContent: "center" },
});
