import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { methodStrings, privacyStrings, sourceStrings } from '../../core/i18n/aboutStrings';
import { commonStrings } from '../../core/i18n/commonStrings';
import { reportStrings } from '../../core/i18n/reportStrings';
import { settingsStrings } from '../../core/i18n/settingsStrings';
import { version } from '../../package.json';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPendingReportCount } from '../../state/reports/reportsSlice';
import { clearAllData } from '../../state/settings/clearAllData';
import { StackScreen } from '../layout/StackScreen';
import { showHome } from '../navigation/navigation';
import { AppText } from '../primitives/AppText';
import { ListCard } from '../primitives/Card';
import { Dialog } from '../primitives/Dialog';
import { Chevron, ListRow } from '../primitives/ListRow';
import { Footnote, SectionLabel } from '../primitives/TextBlocks';
import { DisplaySettings } from './DisplaySettings';

const ABOUT_PAGES = [
  { icon: 'info', title: methodStrings.title, href: '/settings/method' },
  { icon: 'lock', title: privacyStrings.title, href: '/settings/privacy' },
  { icon: 'book', title: sourceStrings.title, href: '/settings/sources' },
] as const;

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(selectPendingReportCount);
  const [isConfirming, setIsConfirming] = useState(false);

  function clearData(): void {
    setIsConfirming(false);
    void dispatch(clearAllData());
    showHome();
  }

  return (
    <StackScreen title={settingsStrings.title}>
      <SectionLabel>{settingsStrings.display}</SectionLabel>
      <DisplaySettings />
      <SectionLabel>{settingsStrings.about}</SectionLabel>
      <ListCard>
        {ABOUT_PAGES.map(({ icon, title, href }) => (
          <ListRow key={href} icon={icon} title={title} onPress={() => router.navigate(href)}>
            <Chevron />
          </ListRow>
        ))}
      </ListCard>
      <SectionLabel>{settingsStrings.yourData}</SectionLabel>
      <ListCard>
        <ListRow icon="eye" title={reportStrings.myReports} onPress={() => router.navigate('/settings/reports')}>
          {pendingCount > 0 && (
            <AppText variant="caption" color="secondary">
              {reportStrings.formatPendingCount(pendingCount)}
            </AppText>
          )}
          <Chevron />
        </ListRow>
        <ListRow icon="trash" title={settingsStrings.clearData} isDestructive onPress={() => setIsConfirming(true)} />
      </ListCard>
      <Footnote>{`${commonStrings.appName} ${version}`}</Footnote>
      {isConfirming && (
        <Dialog
          title={settingsStrings.clearDataTitle}
          confirmation={{ label: settingsStrings.clearDataConfirm, variant: 'destructive', onPress: clearData }}
          onCancel={() => setIsConfirming(false)}
        >
          <AppText variant="row" color="body">
            {settingsStrings.clearDataMessage}
          </AppText>
        </Dialog>
      )}
    </StackScreen>
  );
}
