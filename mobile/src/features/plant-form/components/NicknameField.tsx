import { countCharacters, foldText, NICKNAME_MAX_LENGTH } from '@sunsill/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Field, IconButton, Row, TextInput } from '../../../shared/ui';
import { selectPlants, useAppSelector } from '../../../store';
import { usePlantField } from '../hooks/usePlantField';
import { useSuggestedField } from '../hooks/useSuggestedField';
import { listNicknameIdeas } from '../nicknameIdeas';
import { AccessoryButton } from './AccessoryButton';
import { SuggestedMark } from './SuggestedMark';

export function NicknameField({ plantId }: { plantId: string | undefined }) {
  const { t } = useTranslation('plantForm');
  const { ref, onBlur, error } = usePlantField('plant.nickname');
  const { plant, isOverridden, setValue, restoreSuggestion } = useSuggestedField('nickname');
  const [ideaPageIndex, setIdeaPageIndex] = useState<number | null>(null);
  const plants = useAppSelector(selectPlants);
  const usedNicknameKeys = useMemo(
    () =>
      new Set(plants.filter(({ id }) => id !== plantId).map(({ nickname }) => foldText(nickname))),
    [plantId, plants],
  );

  const label = t('nickname.label');
  const length = countCharacters(plant.nickname);
  const errorMessage =
    length === 0
      ? t('nickname.blank')
      : t('nickname.tooLong', { max: NICKNAME_MAX_LENGTH, length });
  const isDuplicate = usedNicknameKeys.has(foldText(plant.nickname));
  const restoreButton = (
    <AccessoryButton
      icon="restore"
      title={t('restore')}
      label={t('restoreLabel', { field: label })}
      onPress={restoreSuggestion}
    />
  );
  return (
    <Column gap="sm">
      <Field
        label={label}
        accessory={isOverridden ? restoreButton : <SuggestedMark />}
        hint={isDuplicate ? t('nickname.duplicate') : undefined}
        error={error && errorMessage}
      >
        <Row gap="sm">
          <TextInput
            ref={ref}
            label={label}
            value={plant.nickname}
            hasError={error !== undefined}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            selectTextOnFocus={plantId === undefined}
            onChangeText={setValue}
            onBlur={onBlur}
            style={styles.input}
          />
          <IconButton
            icon="dice-multiple-outline"
            color="action"
            label={t('nickname.showIdeas')}
            onPress={() => setIdeaPageIndex(ideaPageIndex === null ? 0 : ideaPageIndex + 1)}
          />
        </Row>
      </Field>
      {ideaPageIndex !== null && (
        <Row wrap gap="sm">
          {listNicknameIdeas(plant, usedNicknameKeys, ideaPageIndex).map(idea => (
            <Chip key={idea} title={idea} onPress={() => setValue(idea)} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
