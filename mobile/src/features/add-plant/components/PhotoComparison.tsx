import type { PhotoCredit } from '@sunsill/core';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useAsyncAction } from '../../../shared/hooks';
import { radius, spacing } from '../../../shared/theme';
import { Column, Icon, Row, Text, Touchable } from '../../../shared/ui';
import { StoredPhoto } from '../../photos';

interface PhotoComparisonProps {
  photoFileName: string;
  referenceUrl: string;
  credit: PhotoCredit | undefined;
}

function CreditLink({ author, license, sourceUrl }: PhotoCredit) {
  const { t } = useTranslation('addPlant');
  const [openSource] = useAsyncAction(() => Linking.openURL(sourceUrl), t('compare.linkFailed'));
  const text = author
    ? t('compare.credit', { author, license })
    : t('compare.creditWithoutAuthor', { license });
  return (
    <Touchable role="link" label={text} onPress={() => openSource()} style={styles.credit}>
      <Text variant="detail" color="textSecondary" style={styles.creditText}>
        {text}
      </Text>
      <Icon name="open-in-new" size={18} color="action" />
    </Touchable>
  );
}

export function PhotoComparison({ photoFileName, referenceUrl, credit }: PhotoComparisonProps) {
  const { t } = useTranslation('addPlant');
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-end" style={styles.photos}>
        <Column fill gap="xs">
          <Text variant="label" align="center">
            {t('yourPhoto')}
          </Text>
          <StoredPhoto fileName={photoFileName} resolution="full" style={styles.photo} />
        </Column>
        <Column fill gap="xs">
          <Text variant="label" align="center">
            {t('compare.reference')}
          </Text>
          <Image source={{ uri: referenceUrl }} transition={150} style={styles.photo} />
        </Column>
      </Row>
      {credit && <CreditLink {...credit} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  photos: { marginHorizontal: -spacing.md },
  photo: { aspectRatio: 0.6, borderRadius: radius.md, width: '100%' },
  credit: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  creditText: { flex: 1 },
});
