// Paper is black on white whatever the app's theme, and uses the device's own fonts, which include Devanagari.
export const documentStyles = ({ landscape }) => `
  @page { size: A4 ${landscape ? "landscape" : "portrait"}; margin: 14mm; }
  body { margin: 0; font: 10.5pt/1.45 system-ui, "Noto Sans", "Noto Sans Devanagari", sans-serif; color: black; }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 0 0 2mm; font-size: 12pt; break-after: avoid; }
  h1, h2, p, dd, td { white-space: pre-wrap; overflow-wrap: break-word; }
  .long { overflow-wrap: anywhere; }
  p { margin: 0 0 2mm; }
  header { padding-bottom: 2mm; border-bottom: 1.5pt solid; }
  section { margin-top: 5mm; }
  dl { display: grid; grid-template-columns: fit-content(45%) 1fr; gap: 1mm 6mm; margin: 0 0 2mm; }
  dt { color: dimgray; }
  dd { margin: 0; min-width: 0; font-weight: 600; }
  table { width: 100%; border-collapse: collapse; font-size: 9.5pt; }
  tr { break-inside: avoid; }
  th, td { height: 5mm; padding: 1mm 1.5mm; border: 0.5pt solid gray; text-align: left; vertical-align: top; }
  th, .total td { font-weight: 700; background: whitesmoke; }
  .figure { text-align: right; font-variant-numeric: tabular-nums; }
  td.figure { white-space: nowrap; }
  img { max-width: 30mm; }
  .new-page { break-before: page; }
  .lead { font-size: 22pt; font-weight: 700; }
  .signatures { display: flex; gap: 14mm; margin-top: 18mm; break-inside: avoid; }
  .signatures span { flex: 1; padding-top: 1mm; border-top: 0.5pt solid; text-align: center; }
  .cards { display: grid; grid-template-columns: 1fr 1fr; gap: 4mm; }
  .cards section { margin: 0; min-width: 0; padding: 4mm; border: 0.75pt dashed; break-inside: avoid; }
  .framed { padding: 12mm; border: 6pt double; text-align: center; font-size: 12pt; }
  .framed h1 { font-size: 28pt; }
  .framed header { border: 0; }
  .framed dl { grid-template-columns: 1fr 1fr; text-align: left; }
  .framed dt { text-align: right; }
`;
