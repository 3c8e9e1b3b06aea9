import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from '@/shared/navigation';
import { createThemedStyles, radii } from '@/shared/theme';
import { Badge, Icon, PressableScale, Text } from '@/shared/ui';

import { useTabBadges } from './use-tab-badges';

type TabName = keyof TabParamList;

const TAB_ICONS = { Chats: MessageCircle, People: Users, Editions: Sparkles, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const badgeCounts = useTabBadges();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 6, 8) }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        return (
          <TabButton
            key={route.key}
            name={name}
            badgeCount={badgeCounts[name] ?? 0}
            isSelected={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        );
      })}
    </View>
  );
}

type TabButtonProps = {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
};

function TabButton({ name, badgeCount, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  return (
    <PressableScale
      role="tab"
      aria-label={badgeCount > 0 ? t('tabs.labelWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={TAB_ICONS[name]} size={23} color={isSelected ? 'onAccent' : 'secondaryText'} />
        <Badge count={badgeCount} variant="danger" style={styles.badge} />
      </View>
      <Text
        variant="caption"
        weight="semiBold"
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // A tab with a long label, such as "Einstellungen", takes width from the others.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: 8 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -6,
    left: 36,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
