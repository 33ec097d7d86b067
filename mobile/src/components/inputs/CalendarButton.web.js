import { useRef } from "react";
import { View } from "react-native";
import { IconButton } from "../Button";

const UNSEEN = { position: "absolute", bottom: 0, right: 0, width: 1, height: 1, opacity: 0, pointerEvents: "none" };

/** Opens the browser's own calendar. */
export function CalendarButton({ label, day, onPick }) {
  const input = useRef(null);
  return (
    <View>
      <IconButton icon="calendar-month-outline" label={label} onPress={() => input.current.showPicker()} />
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={day ?? ""}
        onChange={(event) => onPick(event.target.value || null)}
        style={UNSEEN}
      />
    </View>
  );
}
