import { useTranslation } from "react-i18next";
import { Caption, IconButton, Row } from "../../../components";

const ZOOMS = [1, 1.5, 2, 3, 4];

export function ViewerControls({ number, pageCount, zoom, onChange }) {
  const { t } = useTranslation();
  const control = (name, icon, change, possible) => (
    <IconButton
      icon={icon}
      label={t(`documents.viewer.${name}`)}
      disabled={!possible}
      onPress={() => onChange(change)}
    />
  );
  const [smaller, larger] = [-1, 1].map((step) => ZOOMS[ZOOMS.indexOf(zoom) + step]);
  return (
    <Row between wrap gap="none">
      <Row gap="none">
        {pageCount > 1 && control("previous", "chevron-left", { number: number - 1 }, number > 1)}
        <Caption bold aria-live="polite">
          {t("documents.viewer.page", { number, pageCount })}
        </Caption>
        {pageCount > 1 && control("next", "chevron-right", { number: number + 1 }, number < pageCount)}
      </Row>
      <Row gap="none">
        {control("zoomOut", "magnify-minus-outline", { zoom: smaller }, smaller)}
        {control("zoomIn", "magnify-plus-outline", { zoom: larger }, larger)}
      </Row>
    </Row>
  );
}
