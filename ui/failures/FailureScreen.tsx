import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook } from '../../theme/colorScheme';
import { GUTTER } from '../../theme/metrics';
import { EmptyState } from '../primitives/EmptyState';
import type { NoticeProps } from '../primitives/NoticeCard';

/** Needs no navigator, so it can replace the whole app. */
export function FailureScreen(props: PropsWithChildren<NoticeProps>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
}));
