import { cellText, isFigureCell } from "./cells.js";
import { documentStyles } from "./documentStyles.js";

const escaped = (cell) => cellText(cell).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const element = (name, html, className) => `<${name}${className ? ` class="${className}"` : ""}>${html}</${name}>`;
const each = (items, toHtml) => items.map(toHtml).join("");

// Only long text may break inside a word, or one unbroken note would push the other columns off the paper.
const LONG_TEXT = 40;
const textClass = (cell) => cellText(cell).length > LONG_TEXT && "long";

function tableHtml({ columns, rows, total }) {
  const isFigure = columns.map((_, index) => rows.some((row) => isFigureCell(row[index])));
  const line = (name, cells, className) =>
    element(
      "tr",
      each(columns, (_, index) =>
        element(name, escaped(cells[index]), isFigure[index] ? "figure" : textClass(cells[index])),
      ),
      className,
    );
  const body = each(rows, (row) => line("td", row)) + (total ? line("td", total, "total") : "");
  return element("table", element("thead", line("th", columns)) + element("tbody", body));
}

const fieldHtml = ([label, value]) => element("dt", escaped(label)) + element("dd", escaped(value));
const signatureHtml = (label) => element("span", escaped(label));

function sectionHtml({ heading, lead, text, fields, table, image, cards, signatures, newPage }) {
  const parts = [
    heading && element("h2", escaped(heading)),
    lead && element("p", escaped(lead), "lead"),
    text && element("p", escaped(text)),
    fields && element("dl", each(fields, fieldHtml)),
    table && tableHtml(table),
    image && `<img alt="" src="${escaped(image)}">`,
    cards && element("div", each(cards, sectionHtml), "cards"),
    signatures && element("div", each(signatures, signatureHtml), "signatures"),
  ];
  return element("section", parts.filter(Boolean).join(""), newPage && "new-page");
}

/**
 * A page to print, from content in which every value is text, never markup.
 *
 * `framed` centres it inside a border, as for a certificate. A section shows those that it has of: `heading`, `lead`
 * (one large line), `text`, `fields` (`[label, cell]` pairs), `table` (`{ columns, rows, total? }`), `image` (a data
 * URI), `cards` (sections to cut apart) and `signatures` (labels). `newPage` starts it on a fresh sheet.
 */
export function documentHtml({ title, subtitle, sections, landscape, framed, language = "en" }) {
  const header = element("h1", escaped(title)) + (subtitle ? element("p", escaped(subtitle)) : "");
  return `<!doctype html><html lang="${escaped(language)}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
${element("title", escaped(title))}${element("style", documentStyles({ landscape }))}</head>
${element("body", element("header", header) + each(sections.filter(Boolean), sectionHtml), framed && "framed")}</html>`;
}
