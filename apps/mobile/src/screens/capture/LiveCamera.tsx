import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Flash, FlashOff, MediaImage, Refresh } from '../../components/icons';
import { TopicPicker } from '../../components/pickers/TopicPicker';
import type { TopicHint } from '../../domain/topic';
import { useServices } from '../../state/StoresProvider';
import { CameraFallback } from './CameraFallback';
import { Shutter } from './Shutter';
import { useCameraSession } from './useCameraSession';
import { Viewfinder } from './Viewfinder';

type LiveCameraProps = {
  topicHint: TopicHint;
  onTopicChange: (topicHint: TopicHint) => void;
  onPhoto: (uri: string) => void;
  onChoosePhoto: () => void;
};

export function LiveCamera({
  topicHint,
  onTopicChange,
  onPhoto,
  onChoosePhoto,
}: LiveCameraProps): ReactNode {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const isFocused = useIsFocused();
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { cameraRef, status, setStatus, isCapturing, takePhoto } = useCameraSession(onPhoto);

  if (status === 'failed') {
    return (
      <CameraFallback onChoosePhoto={onChoosePhoto}>
        <EmptyState
          face="error"
          title={t('capture.mountErrorTitle')}
          message={t('capture.mountErrorMessage')}
        >
          <Button icon={Refresh} label={t('common.retry')} onPress={() => setStatus('starting')} />
        </EmptyState>
      </CameraFallback>
    );
  }

  return (
    <>
      <Viewfinder>
        {isFocused && (
          <Preview
            ref={cameraRef}
            isFlashOn={isFlashOn}
            topicHint={topicHint}
            onReady={() => setStatus('ready')}
            onMountError={() => setStatus('failed')}
          />
        )}
      </Viewfinder>
      <TopicPicker value={topicHint} onChange={onTopicChange} />
      <View style={styles.controls}>
        <IconButton
          icon={MediaImage}
          label={t('capture.choosePhoto')}
          isDisabled={isCapturing}
          onPress={onChoosePhoto}
        />
        <Shutter isDisabled={status !== 'ready' || isCapturing} onPress={takePhoto} />
        <IconButton
          icon={isFlashOn ? Flash : FlashOff}
          label={t('capture.flash')}
          isOn={isFlashOn}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 48 },
});
