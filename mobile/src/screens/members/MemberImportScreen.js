import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Body,
  Button,
  Caption,
  Card,
  Chip,
  List,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  Segmented,
  SelectBox,
  toast,
} from "../../components";
import { useMemberImport } from "../../features/profiles/useMemberImport";
import { useCbo } from "../../features/profiles/useProfile";
import { birthText } from "../../features/profiles/words";
import { errorText, formatBytes, problemText, valueText } from "../../i18n";
import { ProfileFormGate } from "../profiles/ProfileFormParts";

const OUTCOME_TONES = { error: "danger", new: "success", existing: "neutral" };

function PreviewRow({ row: { line, member, post, cbo, outcome, problems }, showsShg }) {
  const { t } = useTranslation();
  const facts = [member.relative_name, birthText(member), member.phone, post && valueText(post), showsShg && cbo?.name];
  const where = ({ field, typed }) => {
    const label = field && t([`fields.members.${field}`, `fields.cbos.${field}`], { defaultValue: "" });
    return label ? `${label}${typed ? ` “${typed}”` : ""}: ` : "";
  };
  return (
    <ListRow
      tone={outcome === "error" ? "danger" : undefined}
      title={t("import.row", { line, name: member.name ?? "" })}
      subtitle={facts.filter(Boolean).join(" · ")}
      trailing={<Chip tone={OUTCOME_TONES[outcome]} label={t(`import.outcomes.${outcome}`)} />}
    >
      {problems.map((problem, index) => (
        <Caption key={index} tone={outcome === "error" ? "danger" : "warning"}>
          {where(problem) + problemText(problem)}
        </Caption>
      ))}
    </ListRow>
  );
}

function Source({ into, sheet: { file, sheetIndex, plan, error, progress, pick, chooseSheet } }) {
  const { t } = useTranslation();
  const limits = { size: formatBytes(MAX_SHEET_BYTES), rows: MAX_SHEET_ROWS.toLocaleString("en-IN") };
  return (
    <>
      <Card title={file?.name ?? t("import.source")}>
        {!plan && <Body>{t("import.columns")}</Body>}
        {!plan && !into && <Body>{t("import.severalShgs")}</Body>}
        {!plan && <Caption>{t("import.limits", limits)}</Caption>}
        {plan?.unusedHeadings.length > 0 && (
          <Caption>{t("import.unused", { headings: plan.unusedHeadings.join(", ") })}</Caption>
        )}
        {file?.sheets.length > 1 && (
          <SelectBox
            label={t("import.sheet")}
            options={file.sheets.map(({ name }, value) => ({ value, label: name }))}
            value={sheetIndex}
            disabled={Boolean(progress)}
            onChange={chooseSheet}
          />
        )}
        <Button
          variant={plan ? "secondary" : "primary"}
          icon="file-upload-outline"
          label={t(file ? "import.pickAnother" : "import.pick")}
          disabled={Boolean(progress)}
          onPress={pick}
        />
      </Card>
      {error && <Notice tone="danger" title={t("import.refused")} message={errorText(error)} />}
    </>
  );
}

function MemberImport({ into, navigation }) {
  const { t } = useTranslation();
  const sheet = useMemberImport(into);
  const [chosen, setChosen] = useState(null);
  const { plan, progress } = sheet;
  const rowsWith = (outcome) => plan?.rows.filter((row) => !outcome || row.outcome === outcome) ?? [];
  const outcomes = Object.keys(OUTCOME_TONES).filter((outcome) => rowsWith(outcome).length > 0);
  const shown = outcomes.includes(chosen) ? chosen : outcomes[0];
  const [adding, faulty] = [rowsWith("new").length, rowsWith("error").length];

  async function save() {
    toast.success(t("import.saved", { count: await sheet.save() }));
    if (navigation.isFocused()) navigation.goBack();
  }
  const footer = progress ? (
    <ProgressBar value={progress.done / progress.total} label={t(`import.progress.${progress.step}`, progress)} />
  ) : (
    plan && (
      <>
        {faulty > 0 && <Caption tone="danger">{t("import.leftOut", { count: faulty })}</Caption>}
        <Button
          icon="check"
          label={t("import.save", { count: adding })}
          disabledReason={adding === 0 && t("import.nothingNew")}
          onPress={save}
        />
      </>
    )
  );
  const options = outcomes.map((value) => ({
    value,
    label: t(`import.outcomes.${value}`),
    count: rowsWith(value).length,
  }));
  return (
    <Screen scroll={false} subtitle={into?.name} footer={footer}>
      <List
        data={rowsWith(shown)}
        keyOf={({ line }) => String(line)}
        header={
          <>
            <Source into={into} sheet={sheet} />
            {plan && <Segmented label={t("import.preview")} options={options} value={shown} onChange={setChosen} />}
          </>
        }
        renderItem={(row) => <PreviewRow row={row} showsShg={!into} />}
      />
    </Screen>
  );
}

export function MemberImportScreen({ navigation, route }) {
  const cboId = route.params?.cboId;
  const query = useCbo(cboId);
  if (!cboId) return <MemberImport navigation={navigation} />;
  return (
    <ProfileFormGate cboId={cboId} query={query} isFound={Boolean}>
      {(cbo) => <MemberImport into={cbo} navigation={navigation} />}
    </ProfileFormGate>
  );
}
