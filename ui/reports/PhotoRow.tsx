import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { reportStrings } from '../../core/i18n/reportStrings';
import { TOUCH_TARGET } from '../../theme/metrics';
import { IconButton } from '../primitives/IconButton';
import { Chevron, ListRow } from '../primitives/ListRow';
import { useServices } from '../services';

interface PhotoRowProps {
  photoUri: string | null;
  onChange: (photoUri: string | null) => void;
  onFailure: () => void;
}

export function PhotoRow({ photoUri, onChange, onFailure }: PhotoRowProps): ReactNode {
  const { photos } = useServices();
  if (!photoUri) {
    return (
      <ListRow
        icon="camera"
        title={reportStrings.addPhoto}
        detail={reportStrings.photoNote}
        onPress={() => void photos.pickPhoto().then(onChange, onFailure)}
      >
        <Chevron />
      </ListRow>
    );
  }
  return (
    <ListRow icon="camera" title={reportStrings.photoAdded} detail={reportStrings.photoNote}>
      <Image source={{ uri: photoUri }} style={styles.thumbnail} />
      <IconButton icon="trash" label={reportStrings.removePhoto} onPress={() => onChange(null)} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: 10 } });
