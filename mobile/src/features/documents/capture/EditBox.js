import { useRef, useState } from "react";
import { PanResponder, StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../../theme";
import { moved, resized } from "./boxes";

const CORNERS = [false, true].flatMap((bottom) => [false, true].map((right) => ({ right, bottom })));

/** `onDrag` gets the box as it was when the drag began, and how far the finger has gone since. */
function Draggable({ box, onDrag, ...props }) {
  const latest = useRef();
  latest.current = { box, onDrag };
  const [responder] = useState(() => {
    let start;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant() {
        start = latest.current.box;
        latest.current.onDrag(start, 0, 0);
      },
      onPanResponderMove: (_, { dx, dy }) => latest.current.onDrag(start, dx, dy),
    });
  });
  return <View {...responder.panHandlers} {...props} />;
}

/** A crop or a mask over a picture drawn at `size`. Only the selected one has handles. */
export function EditBox({ box, size, isMask, selected, onChange }) {
  const [left, top] = [box.x * size.width, box.y * size.height];
  const [width, height] = [box.width * size.width, box.height * size.height];
  const placeOf = ({ right, bottom }) => ({
    left: left + (right ? width : 0) - sizes.touch / 2,
    top: top + (bottom ? height : 0) - sizes.touch / 2,
  });
  // A mask is thin, so two handles leave its middle free to drag.
  const corners = isMask ? CORNERS.filter(({ right, bottom }) => right === bottom) : CORNERS;
  return (
    <>
      <Draggable
        testID={isMask ? "mask" : "crop"}
        box={box}
        onDrag={(start, dx, dy) => onChange(moved(start, dx / size.width, dy / size.height))}
        style={[styles.box, isMask ? styles.mask : styles.crop, { left, top, width, height }]}
      />
      {selected &&
        corners.map((corner, index) => (
          <Draggable
            key={index}
            testID="handle"
            box={box}
            onDrag={(start, dx, dy) => onChange(resized(start, corner, dx / size.width, dy / size.height))}
            style={[styles.handle, placeOf(corner)]}
          >
            <View style={styles.knob} />
          </Draggable>
        ))}
    </>
  );
}

const dragged = { position: "absolute", touchAction: "none", userSelect: "none", cursor: "pointer" };

const styles = StyleSheet.create({
  box: { ...dragged, borderWidth: 2 },
  crop: { borderColor: colors.primary },
  mask: { borderColor: colors.card, backgroundColor: colors.text },
  handle: {
    ...dragged,
    zIndex: 1,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
});
