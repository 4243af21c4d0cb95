import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findSpecies } from '../../data/species';
import type { Species } from '../../domain/species';
import { openSpecies } from '../../hooks/log/navigation';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { SpeciesIllustration } from './SpeciesIllustration';

/** Draws species beside each look-alike. A card opens the look-alike's profile. */
export function LookAlikes({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation('log');
  return (
    <Section title={t('species.lookAlikes')}>
      {species.lookAlikes.map(({ speciesId, howToTell }) => (
        <Card key={speciesId} onPress={() => openSpecies(speciesId)}>
          <Row align="flex-start">
            {[species.id, speciesId].map((id) => (
              <Column key={id} isFlexible gap="xs" align="center">
                <SpeciesIllustration speciesId={id} width={120} />
                <Text isCentered variant="small" color={id === speciesId ? 'primary' : 'textMuted'}>
                  {findSpecies(id)?.commonName}
                </Text>
              </Column>
            ))}
          </Row>
          <Text variant="caption">{howToTell}</Text>
        </Card>
      ))}
    </Section>
  );
}
