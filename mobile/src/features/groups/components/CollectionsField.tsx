import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row } from '../../../shared/ui';
import { selectCollections, useAppSelector } from '../../../store';
import { GroupNameDialog } from './GroupNameDialog';

interface CollectionsFieldProps {
  value: string[];
  onChange: (collectionIds: string[]) => void;
}

export function CollectionsField({ value, onChange }: CollectionsFieldProps) {
  const { t } = useTranslation('groups');
  const collections = useAppSelector(selectCollections);
  const [isCreating, setIsCreating] = useState(false);

  function toggleCollection(id: string) {
    onChange(value.includes(id) ? value.filter(other => other !== id) : [...value, id]);
  }

  return (
    <Field label={t('collection.field')}>
      <Row wrap gap="sm">
        {collections.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            title={name}
            icon={value.includes(id) ? 'check' : undefined}
            isSelected={value.includes(id)}
            onPress={() => toggleCollection(id)}
          />
        ))}
        <Chip icon="plus" title={t('collection.add')} onPress={() => setIsCreating(true)} />
      </Row>
      {isCreating && (
        <GroupNameDialog
          kind="collection"
          onCreated={toggleCollection}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Field>
  );
}
