import { useCallback, type ReactNode } from 'react';
import type { GeocodeResult } from '../../core/api/placeSchemas';
import { commonStrings } from '../../core/i18n/commonStrings';
import { placeStrings } from '../../core/i18n/placeStrings';
import { useAppDispatch } from '../../state/hooks';
import { savePlace } from '../../state/places/placeThunks';
import { LoadingCard } from '../forecast/LoadingCard';
import { showHome } from '../navigation/navigation';
import { ListCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { NoticeCard } from '../primitives/NoticeCard';
import { useServices } from '../services';
import { useAsyncResult } from '../useAsyncResult';

const DEBOUNCE_MS = 150;

export function SearchResults({ query }: { query: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { geocode } = useServices();
  const searchPlaces = useCallback((signal: AbortSignal) => geocode.search(query, signal), [geocode, query]);
  const search = useAsyncResult(searchPlaces, DEBOUNCE_MS);

  function chooseResult(result: GeocodeResult): void {
    if (dispatch(savePlace(result))) showHome();
  }

  if (search.status === 'loading') return <LoadingCard />;
  if (search.status === 'failed') {
    return (
      <NoticeCard
        icon="cloudOff"
        isWarning
        {...placeStrings.unavailable}
        action={{ label: commonStrings.retry, onPress: search.retryLoad }}
      />
    );
  }
  if (search.result.length === 0) return <NoticeCard icon="search" {...placeStrings.noResults} />;

  return (
    <ListCard>
      {search.result.map((result) => (
        <ListRow
          key={`${result.name},${result.lat},${result.lon}`}
          icon="mapPin"
          title={result.name}
          detail={result.region}
          onPress={() => chooseResult(result)}
        >
          <Icon name="plus" size={18} weight="bold" />
        </ListRow>
      ))}
    </ListCard>
  );
}
