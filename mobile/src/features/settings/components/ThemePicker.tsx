import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeviceSettings } from '../../../data/deviceSettings.repository';
import { useAsyncAction } from '../../../shared/hooks';
import { radius, spacing, useColors } from '../../../shared/theme';
import { Icon, Row, Text, Touchable } from '../../../shared/ui';
import {
  selectDeviceSettings,
  updateDeviceSettings,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { ThemePreview } from './ThemePreview';

const THEME_OPTIONS = [
  { theme: 'daylight', themeNames: ['daylight'] },
  { theme: 'evening', themeNames: ['evening'] },
  { theme: 'system', themeNames: ['daylight', 'evening'] },
] as const;

export function ThemePicker() {
  const { t } = useTranslation('settings');
  const colors = useColors();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(state => selectDeviceSettings(state).theme);
  const [saveTheme] = useAsyncAction((theme: DeviceSettings['theme']) =>
    dispatch(updateDeviceSettings({ theme })),
  );

  return (
    <Row role="radiogroup" aria-label={t('theme.title')} gap="sm" align="flex-start">
      {THEME_OPTIONS.map(({ theme, themeNames }) => {
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme}
            label={t(`theme.${theme}`)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => saveTheme(theme)}
            style={styles.option}
          >
            <View
              style={[styles.frame, { borderColor: isSelected ? colors.action : colors.border }]}
            >
              <ThemePreview themeNames={themeNames} />
            </View>
            <Row wrap gap="xs" justify="center">
              {isSelected && <Icon name="check-circle" size={16} color="action" />}
              <Text
                variant="label"
                color={isSelected ? 'action' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {t(`theme.${theme}`)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.sm },
  frame: { borderRadius: radius.md, borderWidth: 2, overflow: 'hidden' },
});
