// Usage: npm run icons. Redraws the images in assets/.
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';
import { SKY_COLORS } from '../theme/colors';

const [violet, blue, , green, yellow, , red] = SKY_COLORS.spectrum;
const BAND_COLORS = [red, yellow, green, blue, violet];

// Both layers draw in a square from -50 to 50.
function drawSky(context: SKRSContext2D): void {
  const gradient = context.createLinearGradient(0, -50, 0, 50);
  SKY_COLORS.day.forEach((color, index) => gradient.addColorStop(index / 2, color));
  context.fillStyle = gradient;
  context.fillRect(-50, -50, 100, 100);
}

/** A bow over a raindrop. */
function drawLogo(context: SKRSContext2D, bandColors: string[]): void {
  const bandStep = 29 / bandColors.length;
  context.lineCap = 'round';
  context.lineWidth = bandStep - (bandColors.length > 3 ? 0.9 : 3);
  bandColors.forEach((color, index) => {
    context.strokeStyle = color;
    context.beginPath();
    context.arc(0, 16, 50 - bandStep * (index + 0.5), Math.PI, 0);
    context.stroke();
  });

  context.fillStyle = SKY_COLORS.light;
  context.beginPath();
  context.moveTo(0, 4);
  context.arc(0, 25, 11, -0.55, Math.PI + 0.55);
  context.fill();
}

const MONOCHROME_COLORS = Array<string>(3).fill(SKY_COLORS.light);

// Android masks an adaptive icon and the splash image to their central two thirds.
const IMAGES = [
  { name: 'icon', sizePx: 1024, hasSky: true, logoScale: 0.76, bandColors: BAND_COLORS },
  { name: 'splash', sizePx: 1024, hasSky: false, logoScale: 0.6, bandColors: BAND_COLORS },
  { name: 'adaptive-background', sizePx: 432, hasSky: true, logoScale: 0, bandColors: BAND_COLORS },
  { name: 'adaptive-foreground', sizePx: 432, hasSky: false, logoScale: 0.5, bandColors: BAND_COLORS },
  { name: 'adaptive-monochrome', sizePx: 432, hasSky: false, logoScale: 0.5, bandColors: MONOCHROME_COLORS },
  { name: 'notification', sizePx: 96, hasSky: false, logoScale: 0.94, bandColors: MONOCHROME_COLORS },
];

mkdirSync('assets', { recursive: true });
for (const { name, sizePx, hasSky, logoScale, bandColors } of IMAGES) {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  context.setTransform(sizePx / 100, 0, 0, sizePx / 100, sizePx / 2, sizePx / 2);
  if (hasSky) drawSky(context);
  if (logoScale > 0) {
    context.scale(logoScale, logoScale);
    drawLogo(context, bandColors);
  }
  writeFileSync(`assets/${name}.png`, canvas.toBuffer('image/png'));
}
