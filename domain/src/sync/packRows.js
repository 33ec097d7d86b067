// Packs any JSON rows by column, so that a field name or a repeated value (a member's id in every meeting) is written once.
// A column is { v: distinct plain values, p: a pick for each cell, l: its lists, o: its objects }.

const [ABSENT, LIST, OBJECT, FIRST_VALUE] = [0, 1, 2, 3];

// Small picks are written as one character each, from among those that JSON does not escape.
const PICK_LETTERS = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz!#$%&'()*+,-./:;<=>?@[]^_`{|}~";
const PICK_OF = Object.fromEntries([...PICK_LETTERS].map((letter, pick) => [letter, pick]));

const shortened = (picks) =>
  picks.every((pick) => pick < PICK_LETTERS.length) ? picks.map((pick) => PICK_LETTERS[pick]).join("") : picks;

function pickAt(picks, index) {
  if (typeof picks === "number") return picks;
  return typeof picks === "string" ? PICK_OF[picks[index]] : picks[index];
}

function packObjects(objects) {
  const names = new Set();
  for (const object of objects) for (const name in object) names.add(name);
  return [...names].map((name) => [
    name,
    packColumn(objects.map((object) => (Object.hasOwn(object, name) ? object[name] : undefined))),
  ]);
}

function packColumn(cells) {
  const [values, lists, objects] = [new Map(), [], []];
  const picks = cells.map((cell) => {
    if (cell === undefined) return ABSENT;
    if (cell !== null && typeof cell === "object") {
      (Array.isArray(cell) ? lists : objects).push(cell);
      return Array.isArray(cell) ? LIST : OBJECT;
    }
    if (!values.has(cell)) values.set(cell, FIRST_VALUE + values.size);
    return values.get(cell);
  });
  // Picks are left out when every cell has a value of its own, and written once when all agree.
  const column = {};
  if (values.size < cells.length) column.p = picks.every((pick) => pick === picks[0]) ? picks[0] : shortened(picks);
  if (values.size > 0) column.v = [...values.keys()];
  if (lists.length > 0)
    column.l = [lists.length, packColumn(lists.map((list) => list.length)), packColumn(lists.flat())];
  if (objects.length > 0) column.o = [objects.length, packObjects(objects)];
  return column;
}

function unpackLists([count, packedLengths, packedItems]) {
  const lengths = unpackColumn(packedLengths, count);
  const items = unpackColumn(
    packedItems,
    lengths.reduce((total, length) => total + length, 0),
  );
  let end = 0;
  return lengths.map((length) => items.slice(end, (end += length)));
}

function unpackObjects([count, columns]) {
  const objects = Array.from({ length: count }, () => ({}));
  for (const [name, column] of columns) {
    const cells = unpackColumn(column, count);
    for (let index = 0; index < count; index++) if (cells[index] !== undefined) objects[index][name] = cells[index];
  }
  return objects;
}

function unpackColumn({ v: values = [], p: picks, l, o }, count) {
  if (picks === undefined) return values;
  const [lists, objects] = [l && unpackLists(l), o && unpackObjects(o)];
  const cells = new Array(count);
  for (let index = 0, list = 0, object = 0; index < count; index++) {
    const pick = pickAt(picks, index);
    if (pick === LIST) cells[index] = lists[list++];
    else if (pick === OBJECT) cells[index] = objects[object++];
    else if (pick !== ABSENT) cells[index] = values[pick - FIRST_VALUE];
  }
  return cells;
}

export const packRows = (rows) => JSON.stringify([rows.length, packObjects(rows)]);

export const unpackRows = (text) => unpackObjects(JSON.parse(text));
