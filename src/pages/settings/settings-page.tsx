import Bell from 'lucide-react-native/icons/bell';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/profile';
import { useAppNavigation } from '@/shared/navigation';
import { useIsOnline } from '@/shared/session';
import {
  OfflineBanner,
  QueryPlaceholder,
  Row,
  Screen,
  ScrollContent,
  TitleHeader,
} from '@/shared/ui';

import { AccountRows } from './components/account-rows';
import { PreferenceRows } from './components/preference-rows';
import { PROFILE_CARD_HEIGHT, ProfileCard } from './components/profile-card';
import { RowsSkeleton } from './components/rows-skeleton';

export function SettingsPage() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useProfile();

  return (
    <Screen edges={['top']}>
      <TitleHeader title={t('title')} />
      <OfflineBanner visible={!isOnline} />
      <ScrollContent>
        {query.data ? (
          <>
            <ProfileCard profile={query.data} />
            <PreferenceRows profile={query.data} />
            <Row
              icon={Bell}
              title={t('notifications.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <Row
              icon={Shield}
              title={t('privacy.row')}
              onPress={() => navigation.navigate('PrivacySettings')}
            />
          </>
        ) : (
          <QueryPlaceholder
            query={query}
            compact
            skeleton={<RowsSkeleton rowCount={6} firstRowHeight={PROFILE_CARD_HEIGHT} />}
          />
        )}
        <AccountRows />
      </ScrollContent>
    </Screen>
  );
}
