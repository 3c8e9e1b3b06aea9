import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { BlockedPeopleList } from '@/features/moderation';
import { MiniPlayer } from '@/features/playback';
import { ProcessingNote, useProfile } from '@/features/profile';
import { BackHeader, QueryPlaceholder, Screen, ScrollContent, SectionHeader } from '@/shared/ui';

import { RowsSkeleton } from './components/rows-skeleton';
import { SettingToggle } from './components/setting-toggle';

export function PrivacySettingsPage() {
  const { t } = useTranslation('settings');
  const query = useProfile();
  return (
    <Screen>
      <BackHeader title={t('privacy.title')} />
      <MiniPlayer />
      <ScrollContent>
        {query.data ? (
          <SettingToggle
            profile={query.data}
            name="readReceipts"
            icon={CheckCheck}
            title={t('privacy.readReceipts')}
            subtitle={t('privacy.readReceiptsHint')}
          />
        ) : (
          <QueryPlaceholder query={query} compact skeleton={<RowsSkeleton rowCount={1} />} />
        )}
        <ProcessingNote />
        <SectionHeader title={t('privacy.blocked')} />
        <BlockedPeopleList />
      </ScrollContent>
    </Screen>
  );
}
