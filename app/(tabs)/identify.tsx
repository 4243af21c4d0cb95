import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraPanel } from '../../components/identify/CameraPanel';
import { UnfinishedPhotos } from '../../components/identify/UnfinishedPhotos';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabHeader } from '../../components/ui/TabHeader';
import { openNewCatch } from '../../hooks/log/navigation';

export default function IdentifyRoute(): ReactElement {
  const { t } = useTranslation('identify');
  const mode = useLocalSearchParams().mode === 'lure' ? 'lure' : 'fish';
  const manualButton = (
    <IconButton icon="pencil-plus-outline" label={t('logManually')} onPress={openNewCatch} />
  );

  return (
    <Screen isTab header={<TabHeader title={t('title')} actions={manualButton} />}>
      <SegmentedControl
        label={t('mode.label')}
        segments={[
          { value: 'fish', label: t('mode.fish'), icon: 'fish' },
          { value: 'lure', label: t('mode.lure'), icon: 'hook' },
        ]}
        value={mode}
        onChange={(value) => router.setParams({ mode: value })}
      />
      <UnfinishedPhotos />
      <CameraPanel mode={mode} />
    </Screen>
  );
}
