import { matchesSearch, soundKeys } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { asField, Body, Button, Caption, Card, CheckBox, Notice, SearchBox, Stack } from "../../components";
import { spacing } from "../../theme";

const PAGE = 10;

/**
 * Ticks several of `items`, each `{ id, name, words, note?, ancestorIds? }`. Ticking a federation ticks what is under
 * it, and any of those can then be unticked.
 */
function PickList({ label, items, emptyText, value, onChange, error }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [limit, setLimit] = useState(PAGE);
  const [picked, keys] = [new Set(value), soundKeys(text)];
  const found = items.filter(({ words }) => matchesSearch(words, keys));

  function pick(chosen, isPicked) {
    for (const { id } of chosen) picked[isPicked ? "add" : "delete"](id);
    onChange([...picked]);
  }
  const withDescendants = ({ id }) => items.filter((item) => item.id === id || item.ancestorIds?.includes(id));
  return (
    <Card title={label} action={<Caption bold>{t("assign.chosen", { total: picked.size })}</Caption>} gap="xs">
      {error ? <Notice tone="danger" message={error} /> : null}
      {items.length > PAGE && <SearchBox label={`${t("common.search")}: ${label}`} value={text} onChange={setText} />}
      {items.length === 0 && <Body tone="neutral">{emptyText}</Body>}
      {found.length > 1 && (
        <CheckBox
          label={t("download.all", { total: found.length })}
          value={found.every(({ id }) => picked.has(id))}
          onChange={(isPicked) => pick(found, isPicked)}
        />
      )}
      {found.slice(0, limit).map((item) => (
        <CheckBox
          key={item.id}
          label={item.name}
          value={picked.has(item.id)}
          onChange={(isPicked) => pick(withDescendants(item), isPicked)}
          style={{ marginLeft: spacing.lg * (item.ancestorIds?.length ?? 0) }}
        >
          <Stack grow gap="none">
            <Body bold>{item.name}</Body>
            {item.note ? <Caption>{item.note}</Caption> : null}
          </Stack>
        </CheckBox>
      ))}
      {found.length > limit && (
        <Button
          variant="ghost"
          label={t("common.showMore", { count: found.length - limit })}
          onPress={() => setLimit(limit * 3)}
        />
      )}
    </Card>
  );
}

export const PickField = asField(PickList);
