import { SCOPE_KINDS } from '@sunsill/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../../shared/navigation';
import { Column, Field, Segments, SelectField, Tile } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import type { ScheduleFormValues } from '../../scheduleForm.schema';
import { selectScopeName } from '../../scheduleList.selectors';
import { CareTypeField } from '../CareTypeField';

function ScopeField({ scopeKind }: { scopeKind: 'plant' | 'collection' }) {
  const { t } = useTranslation('schedules');
  const navigation = useAppNavigation();
  const name = `scopeIds.${scopeKind}` as const;
  const { field, fieldState } = useController<ScheduleFormValues, typeof name>({ name });
  const scopeId = field.value;
  const scopeName = useAppSelector(state => selectScopeName(state, { scopeKind, scopeId }));
  return (
    <SelectField
      label={t(`picker.${scopeKind}.label`)}
      valueText={scopeName ?? t(`picker.${scopeKind}.title`)}
      error={fieldState.error?.message}
      icon="chevron-right"
      onPress={() => navigation.navigate('ScopePicker', { scopeKind, selectedId: scopeId })}
    />
  );
}

/** A stored schedule's type is fixed: changing it would silently end that care for its plants. */
export function TargetFields({ isTypeFixed }: { isTypeFixed: boolean }) {
  const { t } = useTranslation('schedules');
  const type = useController<ScheduleFormValues, 'type'>({ name: 'type' }).field;
  const scopeKind = useController<ScheduleFormValues, 'scopeKind'>({ name: 'scopeKind' }).field;
  return (
    <Tile>
      <Column gap="lg">
        {!isTypeFixed && <CareTypeField value={type.value} onChange={type.onChange} />}
        <Field label={t('form.scope')}>
          <Segments
            label={t('form.scope')}
            options={SCOPE_KINDS.map(value => ({ value, title: t(`form.scopeKind.${value}`) }))}
            value={scopeKind.value}
            onChange={scopeKind.onChange}
          />
        </Field>
        {scopeKind.value !== 'all' && (
          <ScopeField key={scopeKind.value} scopeKind={scopeKind.value} />
        )}
      </Column>
    </Tile>
  );
}
