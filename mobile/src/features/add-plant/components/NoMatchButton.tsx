import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../../../shared/ui';
import { ManualEntryOptions, type ManualEntryRouteName } from './ManualEntryOptions';

interface NoMatchButtonProps {
  onManualEntry: (routeName: ManualEntryRouteName) => void;
}

export function NoMatchButton({ onManualEntry }: NoMatchButtonProps) {
  const { t } = useTranslation('addPlant');
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(routeName: ManualEntryRouteName) {
    setIsOpen(false);
    onManualEntry(routeName);
  }

  return (
    <>
      <Button
        variant="tonal"
        color="text"
        title={t('results.noneOfThese')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('results.anotherWay')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{t('identify.photoKept')}</Text>
        <ManualEntryOptions onSelect={selectOption} />
      </Sheet>
    </>
  );
}
