import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CLARITIES, COVERS } from '../../domain/water';
import { usePlaceSelection } from '../../hooks/today/usePlaceSelection';
import { useChangeWater, useWater } from '../../hooks/today/useWater';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

export function SpotSelector({ onPressSpot }: { onPressSpot(): void }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { spot } = usePlaceSelection();
  const { clarity, cover } = useWater();
  const changeWater = useChangeWater();
  const tips = [clarity, cover].flatMap((choice) => (choice ? t(`water.tip.${choice}`) : []));

  return (
    <Section title={t('water.title')}>
      <Card>
        <PickerField
          label={t('water.spot')}
          icon="map-marker-star"
          value={spot?.name ?? null}
          placeholder={t('water.noSpot')}
          onPress={onPressSpot}
        />
        <Field label={t('water.clarity')}>
          <SegmentedControl
            label={t('water.clarity')}
            segments={CLARITIES.map((value) => ({ value, label: t(`common:clarity.${value}`) }))}
            value={clarity}
            onChange={(value) => changeWater({ clarity: value })}
          />
        </Field>
        <Field label={t('water.cover')}>
          <SegmentedControl
            label={t('water.cover')}
            segments={COVERS.map((value) => ({ value, label: t(`common:cover.${value}`) }))}
            value={cover}
            onChange={(value) => changeWater({ cover: value })}
          />
        </Field>
        <Notice icon="lightbulb-on-outline" message={tips.join(' ') || t('water.prompt')} />
      </Card>
    </Section>
  );
}
