import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, UrlTile } from 'react-native-maps';
import { getAreaPoints } from '../../core/forecast/area';
import { NativeAreaMap } from '../../device/NativeAreaMap';
import { NativeTimeField } from '../../device/NativeTimeField';
import { BERGEN, NOW_MS } from '../support/locations';
import { createReadingFixture } from '../support/readingFixtures';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  UrlTile: 'UrlTile',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

describe('NativeAreaMap', () => {
  const onPointPress = jest.fn();
  beforeEach(() => {
    render(
      <NativeAreaMap
        center={BERGEN}
        centerName="Bergen"
        points={getAreaPoints(createReadingFixture({ defaultValue: 25 }), null, NOW_MS)}
        betterPointIndex={null}
        cone={{ bearing: 70, halfWidth: 38 }}
        tileUrlTemplate="http://localhost/{z}/{x}/{y}.png"
        width={358}
        height={358}
        onPointPress={onPointPress}
      />,
    );
  });

  it('replaces the base map with our 512 px tiles', () => {
    expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({ tileSize: 512, shouldReplaceMapContent: true });
    expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard');
  });

  it('gives the ring its radius in metres', () => {
    expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(12_000);
  });

  it('reports the index of a pressed marker', () => {
    fireEvent.press(screen.UNSAFE_getAllByType(Marker)[8]);

    expect(onPointPress).toHaveBeenCalledWith(8);
  });
});

describe('NativeTimeField', () => {
  const onChange = jest.fn();

  function openPicker() {
    render(<NativeTimeField label="Time" minuteOfDay={22 * 60 + 5} is24Hour onChange={onChange} />);
    if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
    fireEvent.press(screen.getByRole('button', { name: 'Time, 22:05' }));
    return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  }

  it('opens a time picker at the given time', () => {
    const { mode, value } = openPicker();

    expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 22, 5]);
  });

  it('reports the picked minute of the day', () => {
    openPicker().onValueChange({}, new Date(2027, 3, 12, 7, 30));

    expect(onChange).toHaveBeenCalledWith(450);
  });
});
