import type { Suggestion } from '@sunsill/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../shared/ui';
import { PhotoComparison } from './PhotoComparison';
import { ReferenceThumbnails } from './ReferenceThumbnails';

interface ReferencePhotoStripProps {
  suggestion: Suggestion;
  photoFileName: string;
  onSelect: () => void;
}

/** Omits photos that fail to load. Pressing one opens it beside the user's photo. */
export function ReferencePhotoStrip({
  suggestion,
  photoFileName,
  onSelect,
}: ReferencePhotoStripProps) {
  const { t } = useTranslation('addPlant');
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const [comparedUrl, setComparedUrl] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const { commonName, referencePhotoUrls, referencePhotoCredits } = suggestion;
  const urls = referencePhotoUrls.filter(url => !failedUrls.includes(url));

  function openComparison(url: string) {
    setComparedUrl(url);
    setIsOpen(true);
  }

  function selectSuggestion() {
    setIsOpen(false);
    onSelect();
  }

  if (urls.length === 0) return null;
  const thumbnailProps = { commonName, urls, onPress: openComparison };
  return (
    <>
      <ReferenceThumbnails
        {...thumbnailProps}
        height={urls.length === 1 ? 156 : 112}
        onError={url => setFailedUrls(previousUrls => [...previousUrls, url])}
      />
      <Sheet title={commonName} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PhotoComparison
          photoFileName={photoFileName}
          referenceUrl={comparedUrl}
          credit={referencePhotoCredits[referencePhotoUrls.indexOf(comparedUrl)]}
        />
        {urls.length > 1 && (
          <ReferenceThumbnails {...thumbnailProps} height={64} selectedUrl={comparedUrl} />
        )}
        <Button title={t('results.choose')} onPress={selectSuggestion} />
      </Sheet>
    </>
  );
}
