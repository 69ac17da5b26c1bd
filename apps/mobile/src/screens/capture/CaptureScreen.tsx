import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Mascot } from '../../components/mascot/Mascot';
import { Screen, ScreenHeader } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { TopicHint } from '../../domain/topic';
import { useTabBarInset } from '../../hooks/useBottomInset';
import type { TabScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/StoresProvider';
import { useQuota } from '../../state/useQuota';
import { spacing } from '../../theme/layout';
import { LiveCamera } from './LiveCamera';
import { PermissionNotice } from './PermissionNotice';
import { useCameraPermission } from './useCameraPermission';
import { usePhotoPicker } from './usePhotoPicker';

export function CaptureScreen({ navigation }: TabScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const quota = useQuota();
  const tabBarInset = useTabBarInset();
  const [topicHint, setTopicHint] = useState<TopicHint>('auto');
  const { permission, requestPermission } = useCameraPermission();

  function openReview(uri: string): void {
    // A slow pick or capture can finish after the user has opened a screen above the tabs.
    if (!navigation.getParent()?.isFocused()) {
      photoStore.deleteTemporaryFile(uri);
      return;
    }
    navigation.push('Review', { source: { kind: 'file', uri, topicHint } });
  }

  const choosePhoto = usePhotoPicker(openReview);

  return (
    <Screen>
      <ScreenHeader>
        <View style={styles.logo}>
          <Mascot face="default" size={36} />
          <Text role="heading" variant="title" allowFontScaling={false}>
            Pinstep
          </Text>
        </View>
        {quota && <Badge tone="accent" label={t('quota.remaining', quota)} />}
      </ScreenHeader>
      <View style={[styles.body, { paddingBottom: tabBarInset }]}>
        {permission?.status === 'granted' && (
          <LiveCamera
            topicHint={topicHint}
            onTopicChange={setTopicHint}
            onPhoto={openReview}
            onChoosePhoto={choosePhoto}
          />
        )}
        {permission && permission.status !== 'granted' && (
          <PermissionNotice
            permission={permission}
            onRequest={requestPermission}
            onChoosePhoto={choosePhoto}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  body: { flex: 1, gap: spacing.md },
});
