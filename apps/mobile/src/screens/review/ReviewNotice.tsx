import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Crown, Lock, WifiOff } from '../../components/icons';
import { Text } from '../../components/Text';
import { useQuota } from '../../state/useQuota';
import { spacing } from '../../theme/layout';
import type { GenerationFailure } from './generation';

type ReviewNoticeProps = {
  failure?: GenerationFailure;
  isOffline: boolean;
  onSaveForLater: () => void;
};

/** Shows the offline banner, else the failure banner, else the quota banner and the privacy note. */
export function ReviewNotice({ failure, isOffline, onSaveForLater }: ReviewNoticeProps): ReactNode {
  const { t } = useTranslation();
  const quota = useQuota();
  const saveButton = (
    <Button size="small" label={t('review.saveForLater')} onPress={onSaveForLater} />
  );

  if (isOffline)
    return (
      <AlertBanner tone="warning" icon={WifiOff} title={t('review.offline')} action={saveButton} />
    );

  if (failure) {
    const hasAdvice = failure === 'diskFull' || failure === 'unreadablePhoto';
    const photoKeptMessage = quota ? t('failures.photoAndQuotaKept') : t('failures.photoKept');
    return (
      <AlertBanner
        tone="danger"
        title={t(`failures.titles.${failure}`)}
        message={hasAdvice ? t(`failures.${failure}Advice`) : photoKeptMessage}
      />
    );
  }

  return (
    <View style={styles.notices}>
      {quota?.remainingCount === 0 && (
        <AlertBanner tone="accent" icon={Crown} title={t('review.noQuota')} action={saveButton} />
      )}
      <View style={styles.privacyNote}>
        <Icon icon={Lock} color="textSecondary" size={18} />
        <Text variant="small" color="textSecondary" style={styles.privacyText}>
          {t('review.privacyNote')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  privacyText: { flex: 1 },
});
