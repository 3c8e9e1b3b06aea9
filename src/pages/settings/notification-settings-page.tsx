import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { MiniPlayer } from '@/features/playback';
import { useProfile } from '@/features/profile';
import {
  BackHeader,
  Footnote,
  QueryPlaceholder,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/shared/ui';

import { RowsSkeleton } from './components/rows-skeleton';
import { SettingToggle } from './components/setting-toggle';

const TOGGLES = [
  { name: 'notifyMessages', icon: MessageCircle },
  { name: 'notifyCalls', icon: Phone },
  { name: 'notifyFriendRequests', icon: UserPlus },
  { name: 'notifyEditions', icon: Sparkles },
] as const;

export function NotificationSettingsPage() {
  const { t } = useTranslation('settings');
  const query = useProfile();
  const profile = query.data;
  return (
    <Screen>
      <BackHeader title={t('notifications.title')} />
      <MiniPlayer />
      <ScrollContent>
        <SectionHeader title={t('notifications.section')} />
        {profile ? (
          TOGGLES.map(({ name, icon }) => (
            <SettingToggle
              key={name}
              profile={profile}
              name={name}
              icon={icon}
              title={t(`notifications.${name}`)}
            />
          ))
        ) : (
          <QueryPlaceholder query={query} skeleton={<RowsSkeleton rowCount={TOGGLES.length} />} />
        )}
        <Footnote icon={BellOff} text={t('notifications.note')} />
      </ScrollContent>
    </Screen>
  );
}
