// Puts any field of any table into words, from its definition, so that a new table needs no conflict screen.
import { definitionOf, formatAmount, isDay, isId } from "@cooperative-erp/domain";
import { formatDay, formatInstant, i18n, t, valueText } from "../../i18n";

// Nobody can read or choose between these, so each goes with the field that stands for it.
const FOLLOWS = { id_number_hash: "id_last4", sha256: "size_bytes", remote_key: "upload_status" };
const NAMED_TABLES = ["members", "cbos", "users", "loan_products", "training_modules", "staff_posts", "documents"];
const NOTHING = "–";

export const shownAs = (name) => FOLLOWS[name] ?? name;

function labelOf(table, name) {
  const key = [`fields.${table}.${name}`, `sync.cells.${name}`].find((candidate) => i18n.exists(candidate));
  return key && t(key);
}

export const fieldLabel = (table, name) => labelOf(table, name) ?? t("sync.conflict.otherDetail");

const hasTest = (schema, code) => schema?.tests?.some((test) => test.OPTIONS?.name === code);

async function nameOf(view, id) {
  for (const table of NAMED_TABLES) {
    const row = await view.get(table, id);
    if (row) return row.name ?? row.title ?? t(`tables.${table}`);
  }
  return t("sync.conflict.anotherRecord");
}

// A list with no schema for its items is a list of money lines.
const MONEY_LINE = { isMoneyLine: true };

async function groupWords(group, schema, context) {
  const parts = [];
  for (const [name, value] of Object.entries(group)) {
    const isLine = schema === MONEY_LINE;
    if (value == null || value === 0 || (isLine && ["id", "meeting_id"].includes(name))) continue;
    const label = labelOf(context.table, name);
    if (name === "present") parts.push(t(value ? "sync.cells.present" : "sync.cells.absent"));
    else if (isId(value)) parts.unshift(await nameOf(context.view, value));
    else if (typeof value !== "object") {
      const words =
        isLine && typeof value === "number"
          ? formatAmount(value)
          : await valueWords(value, schema?.fields?.[name], context);
      parts.push(label ? `${label} ${words}` : words);
    }
  }
  return parts.join(" · ");
}

async function valueWords(value, schema, context) {
  if (value == null || value === "") return NOTHING;
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (typeof value === "object") return groupWords(value, schema, context);
  if (hasTest(schema, "AMOUNT_UNREADABLE")) return formatAmount(value);
  if (typeof value === "number") return hasTest(schema, "INVALID_VALUE") ? formatInstant(value) : String(value);
  if (isId(value)) return nameOf(context.view, value);
  if (isDay(value)) return formatDay(value);
  if (schema?.type === "string") return value;
  return i18n.exists(`values.${value}`) ? valueText(value) : (labelOf(context.table, value) ?? value);
}

/** A field's value as lines of text: one, or one for each item of a list. */
export function fieldLines(view, table, name, value) {
  const schema = definitionOf(table).schema.fields[name];
  const context = { view, table };
  if (!Array.isArray(value)) return Promise.all([valueWords(value, schema, context)]);
  const itemSchema = schema.type === "array" ? (schema.innerType ?? MONEY_LINE) : undefined;
  return value.length === 0 ? [NOTHING] : Promise.all(value.map((item) => valueWords(item, itemSchema, context)));
}
