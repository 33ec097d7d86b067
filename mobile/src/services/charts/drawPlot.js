// Draws into memory and not onto a live canvas, which in a browser would need WebGL and a context for each chart.
import { colors } from "../../theme";
import { loadSkia } from "./loadSkia";

/** Room above the top grid line and below the bottom one, for a point and for half a label. */
const PLOT_MARGIN = 10;
const WIDEST_BAR = 40;

/**
 * A picture, as a data URI, of `heights` (each 0 to 1, or null for no figure) over `steps` grid steps.
 * Each height has an equal share of the width.
 */
export async function drawPlot({ kind, heights, steps, width, height, pixelRatio }) {
  const { Skia } = await loadSkia();
  const surface = Skia.Surface.Make(Math.ceil(width * pixelRatio), Math.ceil(height * pixelRatio));
  const canvas = surface.getCanvas();
  canvas.scale(pixelRatio, pixelRatio);
  const paint = Skia.Paint();
  const share = width / heights.length;
  const xOf = (index) => share * (index + 0.5);
  const yOf = (fraction) => PLOT_MARGIN + (1 - fraction) * (height - 2 * PLOT_MARGIN);

  paint.setStrokeWidth(1);
  for (let step = 0; step <= steps; step += 1) {
    paint.setColor(Skia.Color(step === 0 ? colors.inputBorder : colors.border));
    canvas.drawLine(0, yOf(step / steps), width, yOf(step / steps), paint);
  }

  paint.setColor(Skia.Color(colors.primary));
  paint.setStrokeWidth(2.5);
  heights.forEach((fraction, index) => {
    if (fraction === null) return;
    const [x, y, previous] = [xOf(index), yOf(fraction), heights[index - 1]];
    if (kind === "bar") {
      const barWidth = Math.min(share * 0.65, WIDEST_BAR);
      canvas.drawRect(Skia.XYWHRect(x - barWidth / 2, y, barWidth, yOf(0) - y), paint);
    } else {
      if (previous != null) canvas.drawLine(xOf(index - 1), yOf(previous), x, y, paint);
      canvas.drawCircle(x, y, Math.min(4.5, share / 3), paint);
    }
  });

  const picture = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${picture.encodeToBase64()}`;
  for (const held of [picture, paint, surface]) held.dispose();
  return uri;
}
