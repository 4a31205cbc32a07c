// Draws the icons and the splash image. Run it with `npx tsx scripts/drawBrandAssets.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/brand');
const IMAGE_SIDE = 1024;
const NAVY = '#08111B';
const CORAL = '#FF6B5E';
const WHITE = '#FFFFFF';

/** `scale` keeps the adaptive icons inside Android's safe zone, a circle of 61% of the side. */
const ASSETS = [
  { name: 'icon', scale: 1, accent: CORAL, background: NAVY },
  { name: 'adaptive-icon', scale: 0.66, accent: CORAL, background: null },
  { name: 'monochrome-icon', scale: 0.66, accent: WHITE, background: null },
  { name: 'splash', scale: 1.1, accent: CORAL, background: null },
];

/** Draws a lens, centred on the origin, with a two-line stamp over its bottom right. */
function drawMark(canvasKit: CanvasKit, canvas: Canvas, accent: string): void {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  const selectColor = (color: string | null) => {
    paint.setBlendMode(color ? canvasKit.BlendMode.SrcOver : canvasKit.BlendMode.Clear);
    paint.setColor(canvasKit.parseColorString(color ?? WHITE));
    return paint;
  };
  const drawCircle = (x: number, y: number, radius: number, color: string | null) =>
    canvas.drawCircle(x, y, radius, selectColor(color));
  const drawRoundedRect = (bounds: number[], radius: number, color: string | null) =>
    canvas.drawRRect(canvasKit.RRectXY(bounds, radius, radius), selectColor(color));

  // A null colour erases, so the shapes are drawn on their own layer.
  canvas.saveLayer();
  drawCircle(-16, -16, 316, WHITE);
  drawCircle(-16, -16, 248, null);
  drawCircle(-16, -16, 178, accent);
  drawCircle(-80, -80, 46, null);

  drawRoundedRect([-2, 72, 370, 340], 84, null);
  drawRoundedRect([30, 104, 338, 308], 54, accent);
  drawRoundedRect([82, 156, 286, 192], 18, null);
  drawRoundedRect([82, 220, 210, 256], 18, null);
  canvas.restore();
  paint.delete();
}

async function drawBrandAssets(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const { name, scale, accent, background } of ASSETS) {
    const surface = canvasKit.MakeSurface(IMAGE_SIDE, IMAGE_SIDE)!;
    const canvas = surface.getCanvas();
    canvas.clear(background ? canvasKit.parseColorString(background) : canvasKit.TRANSPARENT);
    canvas.translate(IMAGE_SIDE / 2, IMAGE_SIDE / 2);
    canvas.scale(scale, scale);
    drawMark(canvasKit, canvas, accent);
    const pngBytes = surface.makeImageSnapshot().encodeToBytes()!;
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), pngBytes);
    surface.dispose();
  }
}

void drawBrandAssets();
