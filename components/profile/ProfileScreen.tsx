import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFocusedCatches } from '../../hooks/log/useFocusedCatches';
import { useStores } from '../../hooks/useStores';
import { AccountSection } from '../account/AccountSection';
import { BadgesSection } from '../achievements/BadgesSection';
import { DataSection } from '../transfer/DataSection';
import { RecordsNotice } from '../ui/RecordsNotice';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';
import { AboutSection, CommunitySection } from './ProfileLinks';
import { ProfileStats } from './ProfileStats';
import { UnitsSection } from './UnitsSection';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { status, records } = useFocusedCatches();
  return (
    <Screen header={<StackHeader title={t('profile')} />}>
      <AccountSection>
        <RecordsNotice store={stores.catches} />
        {status === 'loading' && <Skeleton height={240} />}
        {status === 'ready' && <ProfileStats catches={records} />}
        {status === 'ready' && <BadgesSection catches={records} />}
        <UnitsSection />
        <DataSection />
        <CommunitySection />
        <AboutSection />
      </AccountSection>
    </Screen>
  );
}
