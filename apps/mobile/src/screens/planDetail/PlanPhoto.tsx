import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Expand, MoreHoriz, NavArrowLeft } from '../../components/icons';
import { getMarkers } from '../../components/photo/markers';
import { PinnedPhoto } from '../../components/photo/PinnedPhoto';
import { VerticalGradient } from '../../components/photo/VerticalGradient';
import type { Plan, Step } from '../../domain/plan';
import type { Topic } from '../../domain/topic';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useRecordPhoto } from '../../state/useRecordPhoto';
import { photoColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';

/** These topics have cards or solutions that need the room. */
const TEXT_HEAVY_TOPICS: Topic[] = ['cook', 'plant', 'homework'];

type PlanPhotoProps = {
  plan: Plan;
  steps: Step[];
  selectedStepId: string | null;
  onMarkerPress: (stepId: string) => void;
  onBack: () => void;
  onOpenViewer: () => void;
  onOpenMenu: () => void;
};

export function PlanPhoto({
  plan,
  steps,
  selectedStepId,
  onMarkerPress,
  onBack,
  onOpenViewer,
  onOpenMenu,
}: PlanPhotoProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const photo = useRecordPhoto(plan);
  const isShort = useIsCompactLayout() || TEXT_HEAVY_TOPICS.includes(plan.topic);
  const buttonsTop = useSafeAreaInsets().top + spacing.sm;
  const buttonsBottom = buttonsTop + sizes.touchTarget;

  return (
    <View style={{ height: isShort ? '35%' : '47%' }}>
      {isFocused && <StatusBar style="light" />}
      <PinnedPhoto
        photo={photo}
        markers={getMarkers(steps)}
        selectedStepId={selectedStepId}
        onMarkerPress={onMarkerPress}
        topInset={buttonsBottom}
        bottomInset={radii.sheet}
        style={styles.photo}
      />
      <View style={[styles.statusBarShade, { height: buttonsBottom }]}>
        <VerticalGradient color={photoColors.shade} topOpacity={0.55} bottomOpacity={0} />
      </View>
      <View style={[styles.buttons, { top: buttonsTop }]}>
        <IconButton fill="surface" icon={NavArrowLeft} label={t('common.back')} onPress={onBack} />
        <View style={styles.trailingButtons}>
          <IconButton
            fill="surface"
            icon={Expand}
            label={t('photo.openFullScreen')}
            onPress={onOpenViewer}
          />
          <IconButton fill="surface" icon={MoreHoriz} label={t('plan.menu')} onPress={onOpenMenu} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The photo continues behind the sheet's rounded corners.
  photo: { flex: 1, marginBottom: -radii.sheet },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  trailingButtons: { flexDirection: 'row', gap: spacing.sm },
});
