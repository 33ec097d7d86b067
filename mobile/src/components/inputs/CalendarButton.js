import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button, IconButton } from "../Button";
import { Dialog } from "../overlays/Dialog";

/** Opens the phone's own calendar. */
export function CalendarButton({ label, title, day, onPick }) {
  const { t } = useTranslation();
  const [browsing, setBrowsing] = useState(null);
  const close = () => setBrowsing(null);

  function pick(date) {
    close();
    onPick(formatISO(date, { representation: "date" }));
  }
  function open() {
    const value = day ? parseISO(day) : new Date();
    if (Platform.OS === "android") DateTimePickerAndroid.open({ value, onValueChange: (_, date) => pick(date) });
    else setBrowsing(value);
  }

  return (
    <>
      <IconButton icon="calendar-month-outline" label={label} onPress={open} />
      {browsing && (
        <Dialog
          title={title}
          onClose={close}
          actions={<Button label={t("common.done")} onPress={() => pick(browsing)} />}
        >
          <DateTimePicker display="inline" value={browsing} onValueChange={(_, date) => setBrowsing(date)} />
        </Dialog>
      )}
    </>
  );
}
