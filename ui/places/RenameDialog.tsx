import { useState, type ReactNode } from 'react';
import { placeStrings } from '../../core/i18n/placeStrings';
import { MAX_PLACE_NAME_LENGTH } from '../../core/places/limits';
import type { Place } from '../../core/places/place';
import { useAppDispatch } from '../../state/hooks';
import { placeChanged } from '../../state/places/placesSlice';
import { AppText } from '../primitives/AppText';
import { Dialog } from '../primitives/Dialog';
import { TextField } from '../primitives/TextField';

export function RenameDialog({ place, onClose }: { place: Place; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(place.name);
  const name = text.trim().replace(/\s+/g, ' ');

  function saveName(): void {
    if (!name) return;
    dispatch(placeChanged({ id: place.id, name }));
    onClose();
  }

  return (
    <Dialog
      title={placeStrings.renameTitle}
      confirmation={{ label: placeStrings.save, variant: 'primary', onPress: saveName }}
      onCancel={onClose}
    >
      <TextField
        icon="pencil"
        aria-label={placeStrings.name}
        placeholder={placeStrings.name}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        maxLength={MAX_PLACE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      {!name && (
        <AppText role="alert" variant="caption" color="destructive">
          {placeStrings.nameRequired}
        </AppText>
      )}
    </Dialog>
  );
}
