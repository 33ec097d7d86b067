// Moving and resizing a crop or a mask. A box is in fractions of the picture and never leaves it.

const SMALLEST = 0.04;

const within = (value, least, most) => Math.min(Math.max(value, least), most);

export const moved = (box, dx, dy) => ({
  ...box,
  x: within(box.x + dx, 0, 1 - box.width),
  y: within(box.y + dy, 0, 1 - box.height),
});

function stretched(start, length, atEnd, by) {
  const end = start + length;
  if (atEnd) return [start, within(end + by, start + SMALLEST, 1) - start];
  const newStart = within(start + by, 0, end - SMALLEST);
  return [newStart, end - newStart];
}

/** Drags one corner, leaving the opposite one in place. */
export function resized(box, { right, bottom }, dx, dy) {
  const [x, width] = stretched(box.x, box.width, right, dx);
  const [y, height] = stretched(box.y, box.height, bottom, dy);
  return { x, y, width, height };
}

/** Where the box lands when the picture turns a quarter clockwise. */
export const turned = ({ x, y, width, height }) => ({ x: 1 - y - height, y: x, width: height, height: width });
