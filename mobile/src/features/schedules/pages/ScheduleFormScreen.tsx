import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction, useDiscardGuard } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { Badge, Button, Header, Screen, ScrollContent } from '../../../shared/ui';
import { ExistingScheduleBanner } from '../components/form/ExistingScheduleBanner';
import { ScheduleActions } from '../components/form/ScheduleActions';
import { TargetFields } from '../components/form/TargetFields';
import { TimingFields } from '../components/form/TimingFields';
import { useSaveSchedule } from '../hooks/useSaveSchedule';
import { useScheduleForm } from '../hooks/useScheduleForm';

/** Keeps the season chart visible between the interval field and the keyboard. */
const KEYBOARD_OFFSET = 208;

export function ScheduleFormScreen({ navigation, route }: ScreenProps<'ScheduleForm'>) {
  const { scheduleId } = route.params;
  const { t } = useTranslation('schedules');
  const { form, editedSchedule, existingSchedule } = useScheduleForm(route.params);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const markSaved = useDiscardGuard(isDirty);
  const saveDraft = useSaveSchedule(scheduleId);

  function closeForm() {
    markSaved();
    navigation.goBack();
  }

  const [submitForm] = useAsyncAction(
    form.handleSubmit(async draft => {
      await saveDraft(draft);
      closeForm();
    }),
  );

  const activity = t(`activity.${form.getValues('type')}`);
  const header = (
    <Header
      title={scheduleId ? t('form.editTitle', { activity }) : t('form.newTitle')}
      hasBackButton
      actions={
        editedSchedule?.active === false && <Badge title={t('status.paused')} icon="pause" />
      }
    />
  );
  const footer = <Button title={t('form.save')} isLoading={isSubmitting} onPress={submitForm} />;
  // Once saved, the existing schedule is the form's own.
  const isSaved = isSubmitting || isSubmitSuccessful;
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent bottomOffset={KEYBOARD_OFFSET}>
        <FormProvider {...form}>
          <TargetFields isTypeFixed={scheduleId !== undefined} />
          {existingSchedule && !isSaved && <ExistingScheduleBanner schedule={existingSchedule} />}
          <TimingFields />
        </FormProvider>
        {editedSchedule && <ScheduleActions schedule={editedSchedule} onDeleted={closeForm} />}
      </ScrollContent>
    </Screen>
  );
}
