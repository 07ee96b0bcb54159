import type { ReactNode } from 'react';
import { formatDirection } from '../../core/i18n/formatValue';
import { settingsStrings } from '../../core/i18n/settingsStrings';
import { settingsSchema } from '../../core/settings/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { selectThemeSetting, settingsChanged } from '../../state/settings/settingsSlice';
import { ListCard } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { SegmentedControl } from '../primitives/SegmentedControl';

const EXAMPLE_BEARING = 70;

const { distanceUnit, directionFormat, theme } = settingsSchema.shape;
const ROWS = [
  {
    key: 'distanceUnit',
    icon: 'ruler',
    title: settingsStrings.distance,
    options: distanceUnit.unwrap().options.map((value) => ({ value, label: value })),
  },
  {
    key: 'directionFormat',
    icon: 'compass',
    title: settingsStrings.direction,
    options: directionFormat.options.map((value) => ({ value, label: formatDirection(EXAMPLE_BEARING, value) })),
  },
  {
    key: 'theme',
    icon: 'moon',
    title: settingsStrings.theme,
    options: theme.options.map((value) => ({ value, label: settingsStrings.themes[value] })),
  },
] as const;

export function DisplaySettings(): ReactNode {
  const dispatch = useAppDispatch();
  const values = { ...useAppSelector(selectDisplayFormat), theme: useAppSelector(selectThemeSetting) };
  return (
    <ListCard>
      {ROWS.map(({ key, icon, title, options }) => (
        <ListRow key={key} icon={icon} title={title}>
          <SegmentedControl<string>
            label={title}
            options={options}
            value={values[key]}
            onChange={(value) => dispatch(settingsChanged({ [key]: value }))}
          />
        </ListRow>
      ))}
    </ListCard>
  );
}
