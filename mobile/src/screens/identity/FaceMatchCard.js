import { FACE_PASS_SCORE, passesFaceMatch } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { Button, Caption, Card, Chip, KeyValues, Notice, ProgressBar, QueryState } from "../../components";
import { PictureButtons } from "../../components/camera/PictureButtons";
import { useFaceMatch } from "../../features/identity/useFaceMatch";

export function FaceMatchCard({ member, navigation }) {
  const { t } = useTranslation();
  const { query, match, progress, unusable, pages } = useFaceMatch(member);
  const isScored = typeof member.face_score === "number";
  const passes = passesFaceMatch(member.face_score);
  const result = <Chip tone={passes ? "success" : "danger"} label={t(passes ? "face.pass" : "face.fail")} />;
  const proofButton = (label, params) => (
    <Button
      variant="secondary"
      icon="card-account-details-outline"
      label={label}
      onPress={() => navigation.navigate("DocumentForm", { cboId: member.cbo_id, ...params })}
    />
  );
  return (
    <Card title={t("face.title")} action={isScored && result}>
      <Caption>{t("face.about", { mark: FACE_PASS_SCORE.toFixed(2) })}</Caption>
      {isScored && (
        <KeyValues items={[{ label: t("fields.members.face_score"), value: member.face_score.toFixed(2) }]} />
      )}
      {isScored && !passes && <Caption>{t("face.failHint")}</Caption>}
      {unusable && <Notice role="alert" tone="warning" message={t(`face.${unusable.picture}.${unusable.reason}`)} />}
      {unusable?.picture === "proof" && proofButton(t("face.replaceProof"), { replacesId: unusable.proofId })}
      {progress !== undefined && <ProgressBar value={progress} label={t("face.working")} />}
      <QueryState query={query}>
        {({ proof }) =>
          proof ? (
            <PictureButtons live facing="front" label={t(isScored ? "face.retake" : "face.take")} onPicture={match} />
          ) : (
            <>
              <Notice message={t("face.noProof")} />
              {proofButton(t("face.addProof"), { ownerType: "member", ownerId: member.id, kind: "id_proof" })}
            </>
          )
        }
      </QueryState>
      {pages}
    </Card>
  );
}
