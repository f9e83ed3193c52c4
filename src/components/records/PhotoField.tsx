import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { savePhotoChanges, type PhotoOwner } from '@/db/commands/photos';
import { listPhotos } from '@/db/queries/photos';
import type { PhotoChanges } from '@/domain/photos';
import { useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsWorkerMode } from '@/hooks/useStore';

import { Field, Section } from '../common';
import { useBoundField, type Binding, type BoundField } from '../forms';
import { PhotoStrip } from './PhotoStrip';

function usePhotoIds(ownerId: string | undefined): string[] {
  const { data: photos = [] } = useDatabaseQuery(listPhotos, ownerId ? [ownerId] : []);
  return photos.filter((photo) => photo.ownerId === ownerId).map((photo) => photo.id);
}

interface PhotoFieldProps {
  /** Undefined while the form creates its record. */
  ownerId: string | undefined;
  label?: string;
}

/** The value is a `PhotoChanges`, which the form's command passes to `savePhotoChanges`. */
export function FormPhotoField<Values extends FieldValues, Output>({
  ownerId,
  label,
  ...binding
}: Binding<Values, Output> & PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    value: { addedIds, removedIds },
    onChange,
  }: BoundField<PhotoChanges> = useBoundField(binding);
  const keptIds = usePhotoIds(ownerId).filter(
    (id) => !removedIds.includes(id) && !addedIds.includes(id),
  );

  function removePhoto(photoId: string): void {
    if (addedIds.includes(photoId))
      onChange({ addedIds: addedIds.filter((id) => id !== photoId), removedIds });
    else onChange({ addedIds, removedIds: [...removedIds, photoId] });
  }

  return (
    <Field label={label ?? t('photos.title')}>
      <PhotoStrip
        photoIds={[...addedIds, ...keptIds]}
        removableIds={useIsWorkerMode() ? addedIds : undefined}
        onAdd={(photoId) => onChange({ addedIds: [photoId, ...addedIds], removedIds })}
        onRemove={removePhoto}
      />
    </Field>
  );
}

/** The photos of a saved record, on its detail screen. Each change is saved at once. */
export function PhotoGallery({
  isReadOnly = false,
  ...owner
}: PhotoOwner & { isReadOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const isWorkerMode = useIsWorkerMode();
  const photoIds = usePhotoIds(owner.ownerId);
  if (isReadOnly && photoIds.length === 0) return null;

  const addPhoto = (photoId: string): Promise<void> =>
    runCommand(
      (transaction) =>
        savePhotoChanges(transaction, owner, { addedIds: [photoId], removedIds: [] }),
      { message: t('photos.added') },
    );
  const removePhoto = (photoId: string): Promise<void> =>
    runCommand(
      (transaction) =>
        savePhotoChanges(transaction, owner, { addedIds: [], removedIds: [photoId] }),
      { message: t('photos.removed'), isUndoable: true },
    );

  return (
    <Section title={t('photos.title')}>
      <PhotoStrip
        photoIds={photoIds}
        onAdd={isReadOnly ? undefined : addPhoto}
        onRemove={isReadOnly || isWorkerMode ? undefined : removePhoto}
      />
    </Section>
  );
}
