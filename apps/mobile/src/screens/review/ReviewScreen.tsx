import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useToast } from '../../components/feedback/ToastProvider';
import { IconButton } from '../../components/IconButton';
import { CropRotateTl, Refresh, Sparks } from '../../components/icons';
import { TopicPicker } from '../../components/pickers/TopicPicker';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { RootScreenProps } from '../../navigation/routes';
import { useIsOffline } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { useWriteGuard } from '../common/useWriteGuard';
import { GenerationView } from './GenerationView';
import { PhotoFailureView } from './PhotoFailureView';
import { PhotoPreview } from './PhotoPreview';
import { ReviewNotice } from './ReviewNotice';
import { usePlanGeneration } from './usePlanGeneration';
import { useReviewPhoto } from './useReviewPhoto';

export function ReviewScreen({ navigation, route }: RootScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const guardWrite = useWriteGuard();
  const { showToast } = useToast();
  const { photo, topicHint, encodeOriginal, rotatePhoto, changeTopic, saveDraft, deleteDraft } =
    useReviewPhoto(route.params.source);
  const { generation, startGeneration, resetGeneration } = usePlanGeneration(saveDraft);

  /** A running attempt or a received plan no longer matches a photo or topic that has changed. */
  function applyChange(change: Promise<void>, onSaved?: () => void): void {
    resetGeneration();
    void guardWrite(change, onSaved);
  }

  function retakePhoto(): void {
    applyChange(deleteDraft(), () => navigation.popTo('Tabs', { screen: 'Capture' }));
  }

  function saveForLater(): void {
    void guardWrite(saveDraft(), () => {
      navigation.popTo('Tabs');
      showToast({ face: 'default', placement: 'top', message: t('review.savedForLater') });
    });
  }

  if ('preview' in generation && photo.status === 'ready') {
    return <GenerationView photo={photo} progress={generation} onCancel={resetGeneration} />;
  }

  if (photo.status === 'failed') {
    return (
      <PhotoFailureView
        failure={photo.failure}
        onBack={() => navigation.goBack()}
        onRetry={() => void encodeOriginal()}
        onRetake={retakePhoto}
      />
    );
  }

  const failedGeneration = generation.status === 'failed' ? generation : undefined;
  const isWaitingForNetwork = isOffline && !failedGeneration?.receivedPlan;

  return (
    <Screen>
      <TitleBar
        title={t('review.title')}
        onBack={() => navigation.goBack()}
        action={
          <IconButton
            icon={CropRotateTl}
            label={t('review.rotate')}
            onPress={() => applyChange(rotatePhoto())}
          />
        }
      />
      <ScreenBody>
        <PhotoPreview uri={photo.uri} />
        <View style={styles.options}>
          <View style={styles.topics}>
            <TopicPicker value={topicHint} onChange={(topic) => applyChange(changeTopic(topic))} />
          </View>
          <ReviewNotice
            failure={failedGeneration?.failure}
            isOffline={isWaitingForNetwork}
            onSaveForLater={saveForLater}
          />
        </View>
      </ScreenBody>
      <ScreenFooter actionKey="review">
        <ButtonRow
          secondary={
            <Button variant="secondary" label={t('review.retake')} onPress={retakePhoto} />
          }
          primary={
            <Button
              icon={failedGeneration ? Refresh : Sparks}
              label={failedGeneration ? t('common.retry') : t('review.makePlan')}
              isDisabled={isWaitingForNetwork}
              isBusy={generation.status === 'preparing'}
              onPress={startGeneration}
            />
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  topics: { marginHorizontal: -spacing.gutter },
});
