import { PLACE_LEVELS } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Body,
  Button,
  Card,
  CountCard,
  ExportButton,
  Grid,
  Notice,
  Row,
  Screen,
  Section,
  toast,
} from "../../components";
import { importPlaces } from "../../features/admin/api";
import { pickPlaces } from "../../features/admin/places";
import { errorText } from "../../i18n";

function Preview({ missing }) {
  const { t } = useTranslation();
  if (missing.length === 0) return <Notice tone="success" message={t("admin.import.nothingNew")} />;
  return (
    <Section title={t("admin.import.found")}>
      <Grid>
        {PLACE_LEVELS.map((level) => (
          <CountCard
            key={level}
            label={t(`admin.levels.${level}`)}
            count={missing.filter((place) => place.level === level).length}
          />
        ))}
      </Grid>
    </Section>
  );
}

export function PlaceImportScreen({ navigation }) {
  const { t } = useTranslation();
  const [{ file, error }, setReading] = useState({});

  const choose = () =>
    pickPlaces().then(
      (picked) => picked && setReading({ file: picked }),
      (failure) => setReading({ error: failure }),
    );

  async function add() {
    const { added } = await importPlaces(file.paths);
    toast.success(t("admin.import.added", { count: added }));
    navigation.popTo("Places");
  }

  const template = () => ({ columns: PLACE_LEVELS.map((level) => t(`admin.levels.${level}`)), rows: [] });
  const count = file?.missing.length;
  return (
    <Screen footer={count > 0 && <Button label={t("admin.import.add", { count })} onPress={add} />}>
      <Card title={file?.name}>
        <Body>{t("admin.import.explanation")}</Body>
        <Row wrap>
          <Button
            variant={file ? "secondary" : "primary"}
            icon="file-upload-outline"
            label={t("admin.import.choose")}
            onPress={choose}
          />
          <ExportButton
            variant="ghost"
            label={t("admin.import.template")}
            title={t("admin.places.title")}
            table={template}
          />
        </Row>
      </Card>
      {error ? <Notice tone="danger" title={t("admin.import.refused")} message={errorText(error)} /> : null}
      {file ? <Preview missing={file.missing} /> : null}
    </Screen>
  );
}
