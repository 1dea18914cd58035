import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Droplet from 'lucide-react-native/icons/droplet';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableSurface } from '../components/PressableSurface';
import { tabListProps } from '../components/tabListProps';
import { type IconComponent, ThemedIcon } from '../components/ThemedIcon';
import { ThemedText } from '../components/ThemedText';
import type { TabRouteParams } from '../routes';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacingScale } from '../theme/spacingScale';

type TabName = keyof TabRouteParams;

const TAB_ICONS: Record<TabName, IconComponent> = {
  Discover: Compass,
  Events: CalendarDays,
  Blood: Droplet,
  Give: ShoppingBag,
  Me: CircleUserRound,
};

// Five labels must fit side by side. On iOS, a long press shows a label at full size.
const MAX_LABEL_FONT_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab(route: Route<string>): void {
    // A list scrolls to its top when its own tab emits this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      {...tabListProps}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabBarItemProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabBarItem({ name, isSelected, onPress }: TabBarItemProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'brand' : 'caption';

  return (
    <PressableSurface
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <ThemedIcon icon={TAB_ICONS[name]} size={24} color={color} />
      <ThemedText
        variant="captionStrong"
        color={color}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, textStyles }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacingScale.xxs,
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.xs,
  },
  // Tabs are equally wide, except that a label longer than `minWidth` widens its own.
  label: { minWidth: 48, fontSize: 11 },
  selectedLabel: { fontFamily: textStyles.labelStrong.fontFamily },
}));
