import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '../../core/api/placeSchemas';
import { placeStrings } from '../../core/i18n/placeStrings';
import { useAppSelector } from '../../state/hooks';
import { selectSavedPlaces } from '../../state/places/placeSelectors';
import { selectReading } from '../../state/readings/readingSelectors';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { StackScreen } from '../layout/StackScreen';
import { ListCard } from '../primitives/Card';
import { EmptyState } from '../primitives/EmptyState';
import { IconButton } from '../primitives/IconButton';
import { Footnote, SectionLabel } from '../primitives/TextBlocks';
import { TextField } from '../primitives/TextField';
import { SavedPlaceRow } from './SavedPlaceRow';
import { SearchResults } from './SearchResults';

export function PlacesScreen(): ReactNode {
  const places = useAppSelector(selectSavedPlaces);
  const readings = useAppSelector((state) => places.flatMap(({ id }) => selectReading(state, id) ?? []), shallowEqual);
  const [text, setText] = useState('');
  const query = text.trim();
  const isSearching = query.length >= MIN_SEARCH_LENGTH;

  return (
    <StackScreen title={placeStrings.title} isModal>
      <TextField
        icon="search"
        aria-label={placeStrings.search}
        placeholder={placeStrings.searchPlaceholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
      >
        {text !== '' && <IconButton icon="clear" label={placeStrings.clearSearch} onPress={() => setText('')} />}
      </TextField>
      {isSearching && <SearchResults query={query} />}
      {!isSearching && places.length === 0 && <EmptyState icon="globe" {...placeStrings.prompt} />}
      {places.length > 0 && (
        <>
          <SectionLabel>{placeStrings.savedPlaces}</SectionLabel>
          <ListCard>
            {places.map((place) => (
              <SavedPlaceRow key={place.id} place={place} />
            ))}
          </ListCard>
          <Footnote>{placeStrings.swipeHint}</Footnote>
          {readings[0] && <ForecastFooter attribution={readings[0].attribution} values={readings} />}
        </>
      )}
    </StackScreen>
  );
}
