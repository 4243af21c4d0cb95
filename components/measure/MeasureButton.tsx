import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../ui/Button';
import { MeasureModal, type MeasureModalProps } from './MeasureModal';

export function MeasureButton({
  photoUri,
  units,
  onMeasured,
}: Omit<MeasureModalProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('measure');
  const [isOpen, setIsOpen] = useState(false);

  function openModal(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function acceptLength(lengthCm: number): void {
    setIsOpen(false);
    onMeasured(lengthCm);
  }

  return (
    <>
      <Button isCompact variant="secondary" icon="ruler" label={t('title')} onPress={openModal} />
      {isOpen && (
        <MeasureModal
          photoUri={photoUri}
          units={units}
          onMeasured={acceptLength}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
