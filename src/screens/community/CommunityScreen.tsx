import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SignInPanel } from '../../components/account/SignInPanel.tsx';
import { OptionTabs } from '../../components/ui/OptionTabs.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { spacing } from '../../theme/metrics.ts';
import { CitySection } from './city/CitySection.tsx';
import { Feed } from './feed/Feed.tsx';
import { Leaderboard } from './leaderboard/Leaderboard.tsx';

const SECTIONS = ['feed', 'leaderboard', 'city'] as const;
type Section = (typeof SECTIONS)[number];

type Props = StaticScreenProps<{ section: Section } | undefined>;

export function CommunityScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = route.params?.section ?? 'feed';

  return (
    <Screen isTab title={t('tabs.Community')} isScrollable={false}>
      <View style={styles.tabs}>
        <OptionTabs
          label={t('community.sectionsLabel')}
          options={SECTIONS}
          value={section}
          getLabel={(option) => t(`community.sections.${option}`)}
          onChange={(option) => navigation.dispatch(CommonActions.setParams({ section: option }))}
        />
      </View>
      <SectionContent section={section} />
    </Screen>
  );
}

function SectionContent({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (section === 'city') return <CitySection />;
  if (user) return section === 'feed' ? <Feed /> : <Leaderboard userId={user.id} />;
  return (
    <ScrollView contentContainerStyle={styles.signedOut}>
      <SignInPanel
        icon={section === 'feed' ? 'people-outline' : 'podium-outline'}
        title={t(`community.${section}.signedOutTitle`)}
        message={t(`community.${section}.signedOutMessage`)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  signedOut: { flexGrow: 1 },
});
