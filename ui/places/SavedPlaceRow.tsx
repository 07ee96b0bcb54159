import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getChance } from '../../core/forecast/chance';
import { describePlace } from '../../core/i18n/describePlace';
import { placeStrings } from '../../core/i18n/placeStrings';
import type { Place } from '../../core/places/place';
import { placeSelected } from '../../state/actions';
import { useAppDispatch } from '../../state/hooks';
import { deletePlace } from '../../state/places/placeThunks';
import { FILL_COLORS } from '../../theme/colors';
import { createStylesHook } from '../../theme/colorScheme';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import { ValuePill } from '../forecast/ValuePill';
import { showHome } from '../navigation/navigation';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Touchable } from '../primitives/Touchable';
import { RenameDialog } from './RenameDialog';

export function SavedPlaceRow({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { reading, currentInterval, nowMs, timeFormat } = usePlaceForecast(place);
  const [isRenaming, setIsRenaming] = useState(false);
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);

  const actions = [
    { name: 'rename', label: placeStrings.rename, icon: 'pencil', runAction: () => setIsRenaming(true) },
    { name: 'delete', label: placeStrings.delete, icon: 'trash', runAction: () => dispatch(deletePlace(place)) },
  ] as const;

  function renderActions(swipeable: SwipeableMethods): ReactNode {
    return actions.map(({ name, label, icon, runAction }) => (
      <Touchable
        key={name}
        aria-hidden
        style={[styles.action, styles[name]]}
        onPress={() => {
          swipeable.close();
          runAction();
        }}
      >
        <Icon name={icon} size={20} color="onFill" />
        <AppText variant="small" color="onFill">
          {label}
        </AppText>
      </Touchable>
    ));
  }

  function openPlace(): void {
    if (isSwipedOpen) return;
    dispatch(placeSelected(place.id));
    showHome();
  }

  return (
    <>
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwipedOpen(true)}
        onSwipeableClose={() => setIsSwipedOpen(false)}
        childrenContainerStyle={styles.row}
        renderRightActions={(_progress, _translation, swipeable) => (
          <View style={styles.actions}>{renderActions(swipeable)}</View>
        )}
      >
        <ListRow
          icon={place.isDevice ? 'crosshair' : 'mapPin'}
          title={place.name}
          detail={describePlace(place, nowMs, reading && timeFormat)}
          onPress={openPlace}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.runAction()
          }
        >
          <ValuePill chance={currentInterval && getChance(currentInterval)} />
        </ListRow>
      </Swipeable>
      {isRenaming && <RenameDialog place={place} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: { width: 76, alignItems: 'center', justifyContent: 'center', gap: 3 },
  rename: { backgroundColor: FILL_COLORS.primaryEnd },
  delete: { backgroundColor: FILL_COLORS.destructive },
}));
