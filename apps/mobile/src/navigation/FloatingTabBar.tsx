import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Camera, type IconComponent, Settings, ViewGrid } from '../components/icons';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useBottomInset } from '../hooks/useBottomInset';
import { shadows } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { createThemedStyles } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: IconComponent }[] = [
  { name: 'Capture', icon: Camera },
  { name: 'Library', icon: ViewGrid },
  { name: 'Settings', icon: Settings },
];

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <Card role="tablist" style={[styles.bar, { bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            // VoiceOver announces no role for `tab`.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon icon={icon} color={color} size={24} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
              maxFontSizeMultiplier={maxFontScales.constrained}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  // Tabs are equally wide unless a translated label needs more than this.
  label: { minWidth: 64, textAlign: 'center' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.accentSoft },
}));
