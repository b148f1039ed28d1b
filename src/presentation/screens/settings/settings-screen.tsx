import { useScrollToTop } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { usePreferencesStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { TabHeader } from '@presentation/components/header';
import { Notice } from '@presentation/components/notice';
import { UnitSystemControl } from '@presentation/components/preferences/unit-system-control';
import { Screen, ScreenContent } from '@presentation/components/screen';
import { SectionHeading } from '@presentation/components/section-heading';
import { BackupSection } from '@presentation/screens/backup/backup-section';
import { SPACE } from '@presentation/theme/metrics';

import { DefaultPreferencesCard } from './default-preferences-card';
import { GuideContentCard } from './guide-content-card';

export function SettingsScreen(): ReactElement {
  const units = usePreferencesStore((state) => state.preferences.units);
  const setUnits = usePreferencesStore((state) => state.setUnits);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenContent ref={scrollRef}>
        <SectionHeading title="Default preferences" />
        <DefaultPreferencesCard />
        <SectionHeading title="Units" />
        <UnitSystemControl units={units} onChange={setUnits} />
        <SectionHeading title="Guide content" />
        <GuideContentCard />
        <SectionHeading title="Your recipes" />
        <BackupSection />
        <Notice
          tone="info"
          message="Suggestions do not certify a dish as allergy-safe. Check labels and cross-contact."
        />
        <View style={styles.footer}>
          <AppText variant="caption" weight="bold" color="muted" style={styles.footerText}>
            Spoonswap {Constants.expoConfig?.version}
          </AppText>
          <AppText variant="caption" color="muted" style={styles.footerText}>
            The guide was written by an AI model and has not been kitchen-tested. Nothing you save
            leaves this phone unless you share it.
          </AppText>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  footerText: { textAlign: 'center' },
});
