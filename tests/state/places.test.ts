import { describe, expect, it } from 'vitest';
import { locateDevice } from '../../state/places/locateDevice';
import { selectActivePlace } from '../../state/places/placeSelectors';
import { deletePlace, savePlace } from '../../state/places/placeThunks';
import { advanceTime, launchStore } from '../support/launchStore';
import { BERGEN, GALWAY } from '../support/locations';
import { createPlaceFixture } from '../support/stateFixtures';
import { createTestServices } from '../support/testServices';

const PLACES = [createPlaceFixture(), createPlaceFixture(GALWAY)];

it('selects a place that is already saved', async () => {
  const store = await launchStore(createTestServices({ places: PLACES }));

  store.dispatch(savePlace(GALWAY));

  expect(store.getState().places).toMatchObject({ saved: PLACES, selectedId: PLACES[1].id });
});

it('selects the neighbour of a deleted place', async () => {
  const store = await launchStore(createTestServices({ places: PLACES }));

  store.dispatch(deletePlace(PLACES[0]));

  expect(selectActivePlace(store.getState())?.name).toBe('Galway');
});

describe('the device place', () => {
  async function locateAt(lat: number) {
    const services = createTestServices({
      places: [createPlaceFixture(BERGEN, { isDevice: true, alertThreshold: 45 })],
    });
    services.location.requestCoordinates = async () => ({ lat, lon: 5.32 });
    const store = await launchStore(services);
    services.setOnline(false);
    await store.dispatch(locateDevice());
    await advanceTime();
    return store.getState();
  }

  it('stays for a fix 1.9 km away', async () => {
    expect((await locateAt(60.407)).places.saved).toMatchObject([{ lat: 60.39 }]);
  });

  it('moves with its alert settings for a fix 2.1 km away', async () => {
    expect((await locateAt(60.409)).places.saved).toMatchObject([{ lat: 60.41, alertThreshold: 45 }]);
  });

  it('loses its reading when it moves', async () => {
    expect(Object.keys((await locateAt(61)).readings)).toEqual(['_persist']);
  });
});
