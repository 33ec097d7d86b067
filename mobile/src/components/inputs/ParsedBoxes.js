// Boxes whose value is the domain's reading of what was typed: null when blank, and the text itself when unreadable.
import {
  amountAsTyped,
  dayAsTyped,
  isDay,
  parseAmount,
  parseDate,
  parsePhone,
  tidyTyped,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CalendarButton } from "./CalendarButton";
import { TextBox } from "./TextBox";

function ParsedBox({ parse, format, value, onChange, ...props }) {
  const read = (text) => (text?.trim() ? (parse(text) ?? text) : null);
  const [typed, setTyped] = useState(null);
  // Her own spelling stays on screen for as long as it means the value held.
  const isCurrent = typed !== null && read(typed) === (value ?? null);
  const shown = isCurrent ? typed : value == null ? "" : format(value);

  function type(text) {
    setTyped(text);
    onChange(read(text));
  }
  return <TextBox autoCorrect={false} value={shown} onChange={type} {...props} />;
}

const amountText = (value) => (Number.isSafeInteger(value) ? amountAsTyped(value) : String(value));

export const AmountBox = (props) => (
  <ParsedBox parse={parseAmount} format={amountText} inputMode="decimal" prefix="₹" selectTextOnFocus {...props} />
);

function parseNumber(text) {
  const figure = tidyTyped(text)
    .replace(/ ?%$/, "")
    .replace(/,(?=\d\d\d|\d\d,)/g, "");
  return /^-?(?:\d+\.?\d*|\.\d+)$/.test(figure) ? Number(figure) : null;
}

export const NumberBox = (props) => <ParsedBox parse={parseNumber} format={String} inputMode="decimal" {...props} />;

export const PhoneBox = (props) => <ParsedBox parse={parsePhone} format={String} inputMode="tel" {...props} />;

/** Typed day first, or picked from the calendar. `latestYear` settles a two-digit year, as for a birth date. */
export function DateBox({ latestYear, ...props }) {
  const { t } = useTranslation();
  const { label, value, onChange, disabled } = props;
  const calendar = (
    <CalendarButton label={t("calendar.open")} title={label} day={isDay(value) ? value : undefined} onPick={onChange} />
  );
  return (
    <ParsedBox
      parse={(text) => parseDate(text, { latestYear })}
      format={(day) => (isDay(day) ? dayAsTyped(day) : day)}
      inputMode="decimal"
      placeholder={t("calendar.pattern")}
      suffix={disabled ? null : calendar}
      {...props}
    />
  );
}
