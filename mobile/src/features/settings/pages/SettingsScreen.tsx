import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../shared/theme';
import {
  Header,
  IconCircle,
  ListRow,
  Screen,
  ScrollContent,
  SectionTile,
  Tile,
} from '../../../shared/ui';
import { selectCollections, selectRooms, useAppSelector } from '../../../store';
import { AccountRow } from '../../account';
import { CarePreferencesTile } from '../components/CarePreferencesTile';
import { ThemePicker } from '../components/ThemePicker';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const groupCounts = [
    t('roomCount', { count: useAppSelector(selectRooms).length }),
    t('collectionCount', { count: useAppSelector(selectCollections).length }),
  ];

  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollContent>
        <Tile style={styles.links}>
          <AccountRow />
          <ListRow
            title={t('groups')}
            subtitle={groupCounts.join(', ')}
            leading={<IconCircle name="sofa-outline" color="safe" size={40} />}
            onPress={() => navigation.navigate('Groups')}
          />
        </Tile>
        <SectionTile title={t('theme.title')}>
          <ThemePicker />
        </SectionTile>
        <CarePreferencesTile />
        <Tile style={styles.links}>
          <ListRow
            title={t('about.title')}
            subtitle={t('about.version', { version: device.getAppVersion() })}
            leading={<IconCircle name="information-outline" color="water" size={40} />}
            onPress={() => navigation.navigate('About')}
          />
        </Tile>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { paddingVertical: spacing.sm } });
