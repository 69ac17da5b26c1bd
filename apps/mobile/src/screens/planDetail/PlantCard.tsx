import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Droplet, Soil, SunLight } from '../../components/icons';
import { IconTile, type TonedIcon } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { type CareAspect, getCareInstructions, type PlanMeta } from '../../domain/planMeta';
import { spacing } from '../../theme/layout';
import { formatSubjectName } from './metaText';

const CARE_ICONS: Record<CareAspect, TonedIcon> = {
  watering: { icon: Droplet, tone: 'blue' },
  light: { icon: SunLight, tone: 'warning' },
  feeding: { icon: Soil, tone: 'success' },
};

export function PlantCard({ meta }: { meta: PlanMeta }): ReactNode {
  const { t } = useTranslation();
  const species = formatSubjectName(meta, t);
  return (
    <Card style={styles.card}>
      {Boolean(species ?? meta.condition) && (
        <View>
          {Boolean(species) && <Text variant="heading">{species}</Text>}
          {Boolean(meta.condition) && (
            <Text variant="small" color="textSecondary">
              {meta.condition}
            </Text>
          )}
        </View>
      )}
      {getCareInstructions(meta).map(({ aspect, text }) => (
        <View key={aspect} accessible style={styles.instruction}>
          <IconTile {...CARE_ICONS[aspect]} />
          <View style={styles.texts}>
            <Text variant="caption" color="textMuted">
              {t(`plant.${aspect}`)}
            </Text>
            <Text variant="small">{text}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
