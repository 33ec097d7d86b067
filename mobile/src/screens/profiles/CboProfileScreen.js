import { useTranslation } from "react-i18next";
import { Caption, Chip, Row, Screen, Stack, StatusChip, Tabs } from "../../components";
import { useUnsentByCbo } from "../../features/profiles/useCboList";
import { useCbo } from "../../features/profiles/useProfile";
import { CboAvatar, cboSummary, CboSyncState } from "./CboRow";
import { ProfileFormGate } from "./ProfileFormParts";
import { PROFILE_TABS } from "./tabs";

function Profile({ cbo, tab, onTab }) {
  const { t } = useTranslation();
  const unsent = useUnsentByCbo()?.get(cbo.id);
  const Tab = PROFILE_TABS[tab];
  const options = Object.keys(PROFILE_TABS).map((value) => ({ value, label: t(`profiles.tabs.${value}`) }));
  return (
    <Screen title={cbo.name}>
      <Stack gap="sm">
        <Row gap="md">
          <CboAvatar cbo={cbo} size={52} />
          <Stack grow gap="xs">
            <Caption bold>{cboSummary(cbo)}</Caption>
            <Row wrap gap="xs" testID="profile-status">
              <StatusChip status={cbo.status} />
              {cbo.practice_owner_id ? <Chip icon="school-outline" label={t("profiles.practice")} /> : null}
              <CboSyncState unsent={unsent} />
            </Row>
          </Stack>
        </Row>
        <Tabs label={t("profiles.tabs.label")} options={options} value={tab} onChange={onTab} />
      </Stack>
      <Tab key={cbo.id} cbo={cbo} />
    </Screen>
  );
}

export function CboProfileScreen({ navigation, route }) {
  const { cboId, tab } = route.params;
  return (
    <ProfileFormGate cboId={cboId} query={useCbo(cboId)} isFound={Boolean}>
      {(cbo) => (
        <Profile
          cbo={cbo}
          tab={Object.keys(PROFILE_TABS).includes(tab) ? tab : "overview"}
          onTab={(next) => navigation.setParams({ tab: next })}
        />
      )}
    </ProfileFormGate>
  );
}
