import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** The heading of a group of cards. */
export function SectionLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText role="heading" variant="label" color="secondary" style={styles.sectionLabel}>
      {children}
    </AppText>
  );
}

export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" color="secondary" isCentered style={styles.footnote}>
      {children}
    </AppText>
  );
}

export function TitledText({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginTop: 8, marginBottom: -4, paddingHorizontal: 6 },
  footnote: { paddingHorizontal: 8 },
});
