import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { Row, Stack } from "../Layout";
import { Body, Caption } from "../Typography";
import { CheckBox } from "./CheckBox";
import { Labelled } from "./Labelled";

/** Any number of `options` (`{ value, label, note? }`). The value lists those ticked, in the options' order. */
export function ChecklistBox({ options, value, onChange, withAll, ref, ...labelling }) {
  const { t } = useTranslation();
  const all = options.map((option) => option.value);
  const ticked = value ?? [];
  const tick = (one, isTicked) => onChange(all.filter((each) => (each === one ? isTicked : ticked.includes(each))));
  return (
    <Labelled {...labelling}>
      {withAll && (
        <Row wrap>
          <Button compact variant="secondary" label={t("common.tickAll")} onPress={() => onChange(all)} />
          <Button compact variant="ghost" label={t("common.tickNone")} onPress={() => onChange([])} />
        </Row>
      )}
      <Stack gap="xs" role="group" aria-label={labelling.label}>
        {options.map(({ value: one, label, note }, index) => (
          <CheckBox
            key={one}
            ref={index === 0 ? ref : undefined}
            label={label}
            value={ticked.includes(one)}
            onChange={(isTicked) => tick(one, isTicked)}
          >
            <Stack grow gap="none">
              <Body>{label}</Body>
              {note ? <Caption>{note}</Caption> : null}
            </Stack>
          </CheckBox>
        ))}
      </Stack>
    </Labelled>
  );
}
