import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { Card } from "../Card";
import { Row } from "../Layout";
import { Caption } from "../Typography";
import { CheckBox } from "./CheckBox";
import { asField } from "./Fields";
import { Labelled } from "./Labelled";

const PAGE_OPTIONS = 50;

/** Any number of `options`. Its value is the list of those ticked. */
export function CheckListBox({ options, value, onChange, ...labelling }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE_OPTIONS);
  const ticked = new Set(value);
  const all = options.map((option) => option.value);
  const hasAll = all.every((one) => ticked.has(one));
  const set = (ones, isTicked) =>
    onChange(isTicked ? [...new Set([...ticked, ...ones])] : [...ticked].filter((one) => !ones.includes(one)));
  return (
    <Labelled {...labelling}>
      <Card gap="none" role="group" aria-label={labelling.label}>
        <Row between wrap>
          <Caption>{t("checkList.ticked", { count: ticked.size })}</Caption>
          <Button
            compact
            variant="ghost"
            label={t(hasAll ? "checkList.none" : "checkList.all")}
            onPress={() => set(all, !hasAll)}
          />
        </Row>
        {options.slice(0, shown).map((option) => (
          <CheckBox
            key={option.value}
            label={option.label}
            value={ticked.has(option.value)}
            onChange={(isTicked) => set([option.value], isTicked)}
          />
        ))}
        {options.length > shown && (
          <Button
            variant="ghost"
            label={t("common.showMore", { count: options.length - shown })}
            onPress={() => setShown(shown + PAGE_OPTIONS)}
          />
        )}
      </Card>
    </Labelled>
  );
}

export const CheckListField = asField(CheckListBox);
