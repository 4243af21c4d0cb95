import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { settings } = useStores();
  const { units } = useSettings();
  const confirmWrite = useWriteFeedback();

  return (
    <Section title={t('units.title')}>
      <SegmentedControl
        label={t('units.title')}
        segments={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}.name`) }))}
        value={units}
        onChange={(selectedUnits) => confirmWrite(settings.update({ units: selectedUnits }))}
      />
      <Text variant="caption" color="textMuted">
        {t(`units.${units}.description`)}
      </Text>
    </Section>
  );
}
