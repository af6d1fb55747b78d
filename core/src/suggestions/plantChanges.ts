import { type Plant, type RecordFields, SUGGESTED_FIELDS } from '../records';
import { IDENTITY_FIELDS } from './speciesProfile';

/** The fields of a plant that the user enters. */
export type PlantDraft = Omit<RecordFields<'plant'>, 'addedOn' | 'createdAt' | 'cutoutFileName'>;

type ValueField = Exclude<keyof PlantDraft, 'overriddenFields'>;

/** Written together, so that one species never ends up with the verdict of another. */
const PET_SAFETY_FIELDS: ValueField[] = [...IDENTITY_FIELDS, 'petSafe'];

function isOverridden(plant: PlantDraft, field: ValueField): boolean {
  return plant.overriddenFields.some(overriddenField => overriddenField === field);
}

function listChangedFields(initial: PlantDraft, edited: PlantDraft): ValueField[] {
  const { overriddenFields, ...values } = edited;
  const changedFields = (Object.keys(values) as ValueField[]).filter(
    field =>
      edited[field] !== initial[field] ||
      isOverridden(edited, field) !== isOverridden(initial, field),
  );
  const affectsPetSafety = changedFields.some(field => PET_SAFETY_FIELDS.includes(field));
  return affectsPetSafety ? [...changedFields, ...PET_SAFETY_FIELDS] : changedFields;
}

/**
 * Returns the update for a form that was opened on `initial` and submitted as `edited`. It leaves
 * intact whatever else sync or a cutout has changed in `stored` meanwhile.
 */
export function getPlantChanges(
  initial: PlantDraft,
  edited: PlantDraft,
  stored: Plant,
): Partial<RecordFields<'plant'>> {
  const changedFields = listChangedFields(initial, edited);
  const changes: Partial<Plant> = Object.fromEntries(
    changedFields.map(field => [field, edited[field]]),
  );
  if (changedFields.includes('photoFileName')) changes.cutoutFileName = null;
  if (SUGGESTED_FIELDS.some(field => changedFields.includes(field))) {
    changes.overriddenFields = SUGGESTED_FIELDS.filter(field =>
      isOverridden(changedFields.includes(field) ? edited : stored, field),
    );
  }
  return changes;
}
