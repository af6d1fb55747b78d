import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { WindowScene } from '../../../shared/art';
import { useAppNavigation } from '../../../shared/navigation';
import { useThemeName } from '../../../shared/theme';
import { Button, Tile } from '../../../shared/ui';
import { ThemePicker } from '../../settings';
import { StepLayout } from './StepLayout';

const MAX_SCENE_WIDTH = 288;

export function WelcomeStep({ onStartAsGuest }: { onStartAsGuest: () => void }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'welcome' });
  const navigation = useAppNavigation();
  const variant = useThemeName() === 'evening' ? 'evening' : 'day';
  const sceneWidth = Math.min(MAX_SCENE_WIDTH, useWindowDimensions().height / 3);
  const footer = (
    <>
      <Button title={t('guest')} onPress={onStartAsGuest} />
      <Button title={t('signIn')} variant="tonal" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  return (
    <StepLayout
      image={<WindowScene width={sceneWidth} variant={variant} />}
      title={t('title')}
      message={t('message')}
      footer={footer}
    >
      <Tile>
        <ThemePicker />
      </Tile>
    </StepLayout>
  );
}
