import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import deskImage from '../../../assets/onboarding-desk.jpg';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { photoColors, shadows } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const CALLOUTS = ['paper', 'mug', 'headphones'] as const;

/** Shows the idea of the app before the user has a plan of their own. */
export function SamplePhoto(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const aspectRatio = isCompact ? 2.2 : 1.3;
  const callouts = isCompact ? CALLOUTS.slice(0, 1) : CALLOUTS;
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.sample.description')}
      style={[styles.frame, { aspectRatio }]}
    >
      <Image source={deskImage} style={StyleSheet.absoluteFill} />
      {callouts.map((callout, index) => (
        <View key={callout} style={[styles.callout, styles[callout]]}>
          <View style={styles.dot}>
            <Text variant="captionBold" allowFontScaling={false} style={styles.number}>
              {index + 1}
            </Text>
          </View>
          <Text variant="captionBold" allowFontScaling={false} style={styles.label}>
            {t(`onboarding.sample.${callout}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radii.sheet, overflow: 'hidden' },
  callout: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: photoColors.marker,
    boxShadow: shadows.marker,
  },
  paper: { left: '28%', top: '69%' },
  mug: { right: '3%', top: '17%' },
  headphones: { left: '3%', top: '11%' },
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: photoColors.nextMarker,
  },
  number: { color: photoColors.marker },
  label: { color: photoColors.markerText },
});
