import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" size={22} color="textSecondary" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  searchIcon: { left: spacing.md, pointerEvents: 'none', position: 'absolute' },
  clearButton: { position: 'absolute', right: spacing.xxs },
});
