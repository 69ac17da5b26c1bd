import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import type { Marker } from '../../components/photo/markers';
import { PinnedPhoto } from '../../components/photo/PinnedPhoto';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { Photo, StepContent } from '../../domain/plan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { radii } from '../../theme/layout';
import type { GenerationProgress } from './generation';
import { StreamedSteps } from './StreamedSteps';
import { SweepLine } from './SweepLine';

type GenerationViewProps = { photo: Photo; progress: GenerationProgress; onCancel: () => void };

export function GenerationView({ photo, progress, onCancel }: GenerationViewProps): ReactNode {
  const { t } = useTranslation();
  const { title = t('review.generatingTitle'), steps } = progress.preview;
  const isSaving = progress.status === 'saving';
  useAnnouncement(title);
  // Locking an iPhone would fail the request.
  useScreenAwake();

  return (
    <Screen>
      <TitleBar title={title} />
      <ScreenBody>
        <PinnedPhoto photo={photo} markers={getStreamedMarkers(steps)} style={styles.photo}>
          <SweepLine />
        </PinnedPhoto>
        <StreamedSteps steps={steps} isSaving={isSaving} />
      </ScreenBody>
      <ScreenFooter actionKey="generation">
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isSaving}
          onPress={onCancel}
        />
      </ScreenFooter>
    </Screen>
  );
}

/** The newest step's marker is the highlighted one. */
function getStreamedMarkers(steps: StepContent[]): Marker[] {
  return steps.flatMap(({ region }, index) => {
    const state = index === steps.length - 1 ? 'next' : 'pending';
    return region ? { stepId: String(index), stepNumber: index + 1, region, state } : [];
  });
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 160, borderRadius: radii.sheet },
});
