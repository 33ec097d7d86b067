import { useTranslation } from "react-i18next";
import { IconButton, Row } from "../../../components";
import { moved, resized } from "./boxes";

const STEP = 0.03;
const FAR_CORNER = { right: true, bottom: true };

const MOVES = [
  ["left", "arrow-left", (box) => moved(box, -STEP, 0)],
  ["right", "arrow-right", (box) => moved(box, STEP, 0)],
  ["up", "arrow-up", (box) => moved(box, 0, -STEP)],
  ["down", "arrow-down", (box) => moved(box, 0, STEP)],
];
const RESIZES = [
  ["narrower", "arrow-collapse-horizontal", (box) => resized(box, FAR_CORNER, -STEP, 0)],
  ["wider", "arrow-expand-horizontal", (box) => resized(box, FAR_CORNER, STEP, 0)],
  ["shorter", "arrow-collapse-vertical", (box) => resized(box, FAR_CORNER, 0, -STEP)],
  ["taller", "arrow-expand-vertical", (box) => resized(box, FAR_CORNER, 0, STEP)],
];

/** Does what dragging does, for a keyboard, a screen reader or an unsteady hand. */
export function NudgeButtons({ box, onChange }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="none">
      {[MOVES, RESIZES].map((group, index) => (
        <Row key={index} gap="none">
          {group.map(([name, icon, nudge]) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(`documents.editor.${name}`)}
              onPress={() => onChange(nudge(box))}
            />
          ))}
        </Row>
      ))}
    </Row>
  );
}
