import { GlobalFonts } from '@napi-rs/canvas';
import type { LabelRank } from './cells';

export const THEMES = ['light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export interface Palette {
  land: string;
  water: string;
  /** A band of sea along the coast. */
  shallows: string;
  shoreline: string;
  labels: Record<LabelRank, string>;
}

export const PALETTES: Record<Theme, Palette> = {
  light: {
    land: '#EDE8D5',
    water: '#B9DAEA',
    shallows: '#C6E2EF',
    shoreline: '#9CC3D8',
    labels: { city: '#0C2547', town: '#1F3354', village: '#485F7B' },
  },
  dark: {
    land: '#223E68',
    water: '#0D2040',
    shallows: '#11274B',
    shoreline: '#3A5E8F',
    labels: { city: '#FFFFFF', town: '#DCE5F0', village: '#A5B5CB' },
  },
};

/** Sizes are in tile pixels, two to a point. */
export const LABEL_STYLES: Record<LabelRank, { fontWeight: number; fontSizePx: number; dotRadiusPx: number }> = {
  city: { fontWeight: 700, fontSizePx: 27, dotRadiusPx: 5.5 },
  town: { fontWeight: 600, fontSizePx: 23, dotRadiusPx: 4.5 },
  village: { fontWeight: 500, fontSizePx: 22, dotRadiusPx: 3.5 },
};

/** From the centre of a town's dot up to the baseline of its name. */
export const LABEL_BASELINE_OFFSET_PX = 13;

export function getLabelFont(rank: LabelRank): string {
  return `${LABEL_STYLES[rank].fontWeight} ${LABEL_STYLES[rank].fontSizePx}px Figtree`;
}

export function registerLabelFonts(): void {
  for (const face of ['500Medium', '600SemiBold', '700Bold']) {
    GlobalFonts.registerFromPath(require.resolve(`@expo-google-fonts/figtree/${face}/Figtree_${face}.ttf`), 'Figtree');
  }
}
