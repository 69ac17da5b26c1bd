import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Infinite, ShieldCheck, Sparks } from '../../components/icons';
import { IconTile, type TonedIcon } from '../../components/IconTile';
import { Mascot } from '../../components/mascot/Mascot';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useQuota } from '../../state/useQuota';
import { spacing } from '../../theme/layout';

/** What Pro offers, around the packages in `children`. On a short screen the packages come first. */
export function PaywallOffer({
  hasTrial,
  children,
}: {
  hasTrial: boolean;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const quota = useQuota();
  const hasUsedQuota = quota?.remainingCount === 0 && quota.freePlans > 0;
  return (
    <>
      <View style={styles.introduction}>
        {!isCompact && <Mascot face="hype" size={112} />}
        <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
          {t('paywall.title')}
        </Text>
        <Text variant={isCompact ? 'small' : 'body'} color="textSecondary" align="center">
          {hasUsedQuota
            ? t('paywall.quotaUsed', { count: quota.freePlans })
            : t('paywall.subtitle')}
        </Text>
      </View>
      {isCompact && children}
      <View style={styles.benefits}>
        <Benefit icon={Infinite} tone="accent" text={t('paywall.benefits.unlimited')} />
        {hasTrial && <Benefit icon={Sparks} tone="violet" text={t('paywall.benefits.trial')} />}
        <Benefit icon={ShieldCheck} tone="success" text={t('paywall.benefits.ownership')} />
      </View>
      {!isCompact && children}
    </>
  );
}

function Benefit({ icon, tone, text }: TonedIcon & { text: string }): ReactNode {
  return (
    <View style={styles.benefit}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="bodyStrong" style={styles.benefitText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
  benefits: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
