import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Xmark } from '../../components/icons';
import { getMarkers } from '../../components/photo/markers';
import { getRecipeSteps } from '../../domain/recipes';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlan } from '../../state/usePlan';
import { useRecordPhoto } from '../../state/useRecordPhoto';
import { photoColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { StepCaption } from './StepCaption';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top;
  const [viewport, handleLayout] = useLayoutSize();
  const plan = usePlan(route.params.planId);
  const photo = useRecordPhoto(plan);
  const steps = getRecipeSteps(plan, route.params.recipeName);
  const [selectedStepId, setSelectedStepId] = useState<string | null>(null);
  const selectedStep = steps.find((step) => step.id === selectedStepId);

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      <StatusBar style="light" />
      {viewport && (
        <ZoomablePhoto
          key={`${viewport.width}x${viewport.height}`}
          photo={photo}
          viewport={viewport}
          markers={getMarkers(steps)}
          onMarkerPress={(stepId) => setSelectedStepId(stepId === selectedStepId ? null : stepId)}
        />
      )}
      <View style={[styles.close, { top: topInset + spacing.sm }]}>
        <IconButton
          fill="surface"
          icon={Xmark}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {selectedStep && (
        <StepCaption
          key={selectedStep.id}
          text={selectedStep.text}
          stepNumber={steps.indexOf(selectedStep) + 1}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: photoColors.shade },
  close: { position: 'absolute', left: spacing.lg },
});
