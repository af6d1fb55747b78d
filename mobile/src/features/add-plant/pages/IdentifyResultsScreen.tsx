import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation';
import { Header, Screen, ScrollContent } from '../../../shared/ui';
import { IdentifyFailure } from '../components/IdentifyFailure';
import { IdentifyProgress } from '../components/IdentifyProgress';
import type { ManualEntryRouteName } from '../components/ManualEntryOptions';
import { NoMatchButton } from '../components/NoMatchButton';
import { SuggestionList } from '../components/SuggestionList';
import { useIdentification } from '../hooks/useIdentification';
import { useSpeciesSelection } from '../hooks/useSpeciesSelection';

export function IdentifyResultsScreen({ navigation, route }: ScreenProps<'IdentifyResults'>) {
  const { t } = useTranslation('addPlant');
  const { photoFileName } = route.params;
  const { state, sendRequest, cancelRequest } = useIdentification(photoFileName);
  const selectProfile = useSpeciesSelection(route.params);

  function openManualEntry(routeName: ManualEntryRouteName) {
    navigation.navigate(routeName, route.params);
  }

  return (
    <Screen header={<Header title={t('identify.title')} hasBackButton />}>
      <ScrollContent>
        {state.status === 'pending' && (
          <IdentifyProgress photoFileName={photoFileName} onCancel={cancelRequest} />
        )}
        {state.status === 'failed' && (
          <IdentifyFailure
            reason={state.reason}
            photoFileName={photoFileName}
            onRetry={sendRequest}
            onPhotoChange={fileName => navigation.setParams({ photoFileName: fileName })}
            onManualEntry={openManualEntry}
          />
        )}
        {state.status === 'identified' && (
          <>
            <SuggestionList
              result={state.result}
              photoFileName={photoFileName}
              onSelect={selectProfile}
            />
            <NoMatchButton onManualEntry={openManualEntry} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
