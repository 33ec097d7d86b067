import { useEffect, useState } from "react";
import { jpegUri } from "../../../services/files/dataUri";
import { WHOLE_PICTURE } from "../../../services/pictures/framing";
import { turned } from "./boxes";
import { PREVIEW_SIZE, renderOrRefuse } from "./pictures";

/** About where a card prints its number. */
const FIRST_MASK = { x: 0.22, y: 0.7, width: 0.56, height: 0.13 };
const ANOTHER_MASK = { x: 0.3, y: 0.42, width: 0.4, height: 0.13 };

/** The turns, crop and masks being made to a picture. `boxes` holds the crop and then the masks. */
export function usePictureEdits(bytes, startMasked) {
  const [turns, setTurns] = useState(0);
  const [boxes, setBoxes] = useState(startMasked ? [WHOLE_PICTURE, FIRST_MASK] : [WHOLE_PICTURE]);
  const [selected, select] = useState(boxes.length - 1);
  const [preview, setPreview] = useState({ loading: true });

  useEffect(() => {
    let wanted = true;
    renderOrRefuse(bytes, { turns, ...PREVIEW_SIZE }).then(
      ({ bytes: jpeg, ...size }) => wanted && setPreview({ data: { uri: jpegUri(jpeg), ...size } }),
      (error) => wanted && setPreview({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [bytes, turns]);

  return {
    preview,
    boxes,
    selected,
    select,
    edits: { turns, crop: boxes[0], masks: boxes.slice(1) },
    turn() {
      setTurns((turns + 1) % 4);
      // A mask that was placed must go on covering the same digits.
      setBoxes(boxes.map((box) => (box === FIRST_MASK ? box : turned(box))));
    },
    change(index, box) {
      select(index);
      setBoxes((current) => current.map((other, at) => (at === index ? box : other)));
    },
    addMask() {
      select(boxes.length);
      setBoxes([...boxes, ANOTHER_MASK]);
    },
    removeMask() {
      select(selected - 1);
      setBoxes(boxes.filter((_, index) => index !== selected));
    },
  };
}
