import { POSTS } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { askToConfirm, Button, Card, Grid, KeyValues, PrintButton, QueryState, Row, Stack } from "../../components";
import { deleteCbo } from "../../features/profiles/actions";
import { profileSheet } from "../../features/profiles/profileSheet";
import { useClashes } from "../../features/profiles/useClashes";
import { useProfile } from "../../features/profiles/useProfile";
import { profileDetails } from "../../features/profiles/words";
import { Bearers } from "./Bearers";
import { Checklist } from "./Checklist";
import { ReturnNotice } from "./ProfileFormParts";

/** Opens the place where a line of the checklist, or a part that was returned, is mended. */
function openFix(navigation, { cbo, bearers }, { code, field, params }) {
  const cboId = cbo.id;
  if (POSTS.includes(field)) return navigation.navigate("BearerForm", { cboId, post: field });
  if (field === "bearers")
    return navigation.navigate("BearerForm", { cboId, bearerId: params?.bearer_id ?? bearers[0]?.id });
  if (field === "member" || code === "TOO_FEW_MEMBERS") {
    return navigation.navigate("MemberForm", { cboId, memberId: params.member_id });
  }
  if (field === "members") return navigation.setParams({ tab: "members" });
  return navigation.navigate("CboForm", { cboId, focus: field });
}

function Details({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cbo, members, memberCbos, bearers } = profile;
  const isEmptyDraft =
    cbo.status === "draft" && !cbo.practice_owner_id && members.length + memberCbos.length + bearers.length === 0;

  async function remove() {
    const title = t("profiles.deleteQuestion", { name: cbo.name });
    if (!(await askToConfirm({ title, confirmLabel: t("common.delete"), danger: true }))) return;
    await deleteCbo(cbo);
    navigation.goBack();
  }
  const edit = () => navigation.navigate("CboForm", { cboId: cbo.id });
  return (
    <Card
      title={t("profiles.details")}
      action={
        <Button compact variant="secondary" icon="pencil-outline" label={t("profiles.form.edit")} onPress={edit} />
      }
    >
      <KeyValues items={profileDetails(profile)} />
      <Row wrap>
        <PrintButton compact label={t("profiles.print")} content={() => profileSheet(profile)} />
        <Button
          compact
          variant="secondary"
          icon="history"
          label={t("history.title")}
          onPress={() => navigation.navigate("History", { table: "cbos", id: cbo.id })}
        />
        {isEmptyDraft && (
          <Button compact variant="danger" icon="delete-outline" label={t("common.delete")} onPress={remove} />
        )}
      </Row>
    </Card>
  );
}

function Overview({ profile }) {
  const navigation = useNavigation();
  const clashes = useClashes(profile.cbo, profile.bearers);
  const fix = (line) => openFix(navigation, profile, line);
  return (
    <>
      <ReturnNotice cbo={profile.cbo} onFix={(field) => fix({ field })} />
      <Grid minWidth={340} gap="lg">
        <Stack gap="lg">
          <QueryState query={clashes}>
            {(found) => <Checklist profile={profile} clashes={found} onFix={fix} />}
          </QueryState>
          <Bearers profile={profile} clashes={clashes.data ?? []} />
        </Stack>
        <Details profile={profile} />
      </Grid>
    </>
  );
}

export const OverviewTab = ({ cbo }) => (
  <QueryState query={useProfile(cbo)}>{(profile) => <Overview profile={profile} />}</QueryState>
);
