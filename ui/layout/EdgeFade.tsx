import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../theme/colorScheme';

/** Fades content out as it scrolls under a system bar. */
export function EdgeFade({ edge, height }: { edge: 'top' | 'bottom'; height: number }): ReactNode {
  const { page } = useColors();
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[page, `${page}E6`, `${page}00`]}
      start={[0, edgeY]}
      end={[0, 1 - edgeY]}
      style={[styles.fade, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({ fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } });
