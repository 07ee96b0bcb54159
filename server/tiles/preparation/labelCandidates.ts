import { createCanvas } from '@napi-rs/canvas';
import type { GazetteerTown } from '../../places/gazetteer/sourceFiles';
import type { Label, LabelRank } from '../cells';
import { getLabelFont, registerLabelFonts } from '../mapStyle';
import { projectToMapUnits } from './projection';

const MIN_CITY_POPULATION = 200_000;
const MIN_TOWN_POPULATION = 20_000;
const MAX_LABEL_WIDTH_PX = 440;

/** The letters and punctuation in Figtree's character map. */
const FIGTREE_TEXT_PATTERN = /^[ -~À-ēĖ-ħĪīĮ-ķĹ-ľŁ-ňŊ-ōŐ-šŤťŪ-žȘ-ț–‘’“”]+$/;

export type MapTown = Pick<GazetteerTown, 'name' | 'asciiName' | 'lat' | 'lon' | 'population' | 'isDistrict'>;

export interface LabelCandidate extends Omit<Label, 'minZoom'> {
  widthPx: number;
}

/** Returns the closest spelling for which Figtree has every glyph. */
function getLabelText({ name, asciiName }: MapTown): string | undefined {
  const unaccentedName = name.normalize('NFD').replace(/\p{M}/gu, '');
  return [name, unaccentedName, asciiName].find((text) => FIGTREE_TEXT_PATTERN.test(text));
}

function getLabelRank({ population, isDistrict }: MapTown): LabelRank {
  if (isDistrict || population < MIN_TOWN_POPULATION) return 'village';
  return population < MIN_CITY_POPULATION ? 'town' : 'city';
}

/** Keeps the order of `towns`, and omits those whose name cannot be drawn. */
export function createLabelCandidates(towns: readonly MapTown[]): LabelCandidate[] {
  registerLabelFonts();
  const context = createCanvas(1, 1).getContext('2d');
  const widthPxByGlyph = new Map<string, number>();

  // Summing glyph widths is much faster than measuring 200,000 names. The padding of labels absorbs the kerning.
  function measureGlyph(character: string, rank: LabelRank): number {
    let widthPx = widthPxByGlyph.get(rank + character);
    if (widthPx === undefined) {
      context.font = getLabelFont(rank);
      widthPx = context.measureText(character).width;
      widthPxByGlyph.set(rank + character, widthPx);
    }
    return widthPx;
  }

  return towns.flatMap((town) => {
    const text = getLabelText(town);
    if (!text) return [];
    const rank = getLabelRank(town);
    const widthPx = [...text].reduce((sum, character) => sum + measureGlyph(character, rank), 0);
    return widthPx <= MAX_LABEL_WIDTH_PX ? [{ text, rank, widthPx, ...projectToMapUnits(town) }] : [];
  });
}
