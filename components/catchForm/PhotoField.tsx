import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { toPhotoFields } from '../../domain/catchForm/prefill';
import type { CatchFormState } from '../../hooks/catches/useCatchForm';
import { usePhotoSources } from '../../hooks/catches/usePhotoSources';
import { PhotoFrame } from '../catches/PhotoFrame';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

export function PhotoField({
  form,
  photoUri,
}: {
  form: CatchFormState;
  photoUri: string | null;
}): ReactElement {
  const { t } = useTranslation('catches');
  const { pickPhoto } = usePhotoSources();

  async function choosePhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (!photo) return;
    const hasChosenTime = form.isEditing || form.values.caughtAt !== form.defaultValues.caughtAt;
    form.changeValues(hasChosenTime ? { photoKey: photo.photoKey } : toPhotoFields(photo));
  }

  if (photoUri === null) {
    return (
      <Card isFlush>
        <ListRow
          icon="image-plus"
          title={t('photo.add')}
          subtitle={t('photo.addHint')}
          onPress={choosePhoto}
        />
      </Card>
    );
  }
  return (
    <PhotoFrame source={{ uri: photoUri }} label={t('photo.label')}>
      <Row style={styles.actions}>
        <IconButton icon="image-edit-outline" label={t('photo.change')} onPress={choosePhoto} />
        <IconButton
          icon="close"
          label={t('photo.remove')}
          onPress={() => form.changeValues({ photoKey: null })}
        />
      </Row>
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
