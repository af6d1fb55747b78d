import { useTranslation } from 'react-i18next';

import { WindowScene } from '../../../shared/art';
import { useAppNavigation } from '../../../shared/navigation';
import { useThemeName } from '../../../shared/theme';
import { Button, Tile } from '../../../shared/ui';
import { ThemePicker } from '../../settings';
import { StepLayout } from './StepLayout';

export function WelcomeStep({ onStartAsGuest }: { onStartAsGuest: () => void }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'welcome' });
  const navigation = useAppNavigation();
  const variant = useThemeName() === 'evening' ? 'evening' : 'day';
  const footer = (
    <>
      <Button title={t('guest')} onPress={onStartAsGuest} />
      <Button title={t('signIn')} variant="tonal" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  return (
    <StepLayout
      image={<WindowScene width={288} variant={variant} />}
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
