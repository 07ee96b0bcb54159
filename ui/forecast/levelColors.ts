import { getChanceLevel, type Chance } from '../../core/forecast/chance';
import type { ColorName } from '../../theme/colors';

export function getLevelColors(chance: Chance | null): { fill: ColorName; text: ColorName } {
  const level = chance ? getChanceLevel(chance) : 0;
  return { fill: `level${level}`, text: `onLevel${level}` };
}
