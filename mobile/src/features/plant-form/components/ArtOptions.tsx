import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlantArt } from '../../../shared/art';
import { spacing } from '../../../shared/theme';
import { Row, Text } from '../../../shared/ui';
import { SheetOption } from './SheetOption';
import { SuggestedMark } from './SuggestedMark';

const ART_SIZE = 84;
/** The remaining drawings follow in a deferred render, so they do not delay the sheet. */
const INITIAL_DRAWING_COUNT = 12;

export interface ArtOptionsProps<Id extends string> {
  label: string;
  ids: readonly Id[];
  getTitle: (id: Id) => string;
  getArt: (id: Id) => { illustrationId: string; potId: string };
  value: string;
  suggestedValue?: string;
  onChange: (id: Id) => void;
}

/** A grid of drawings that starts with the suggested one. */
export function ArtOptions<Id extends string>(props: ArtOptionsProps<Id>) {
  const { label, ids, getTitle, getArt, value, suggestedValue, onChange } = props;
  const drawingCount = useDeferredValue(ids.length, INITIAL_DRAWING_COUNT);
  const sortedIds = [
    ...ids.filter(id => id === suggestedValue),
    ...ids.filter(id => id !== suggestedValue),
  ];
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {sortedIds.map((id, index) => (
        <SheetOption
          key={id}
          label={getTitle(id)}
          isSelected={id === value}
          onPress={() => onChange(id)}
          style={styles.option}
        >
          <View style={styles.art}>
            {index < drawingCount && <PlantArt {...getArt(id)} size={ART_SIZE} />}
          </View>
          <Text variant="caption" align="center">
            {getTitle(id)}
          </Text>
          {id === suggestedValue && <SuggestedMark />}
        </SheetOption>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xxs, width: '33.3%' },
  art: { height: ART_SIZE },
});
