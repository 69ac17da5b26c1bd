import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Menu, MoreHoriz } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Step } from '../../domain/plan';
import { radii, spacing } from '../../theme/layout';

export const DRAG_DELAY_MS = 250;

type EditableStepRowProps = {
  step: Step;
  stepNumber: number;
  onEdit: () => void;
  onOpenMenu: () => void;
};

/** A tap edits the step and a long press drags it. Its menu reorders without dragging. */
export function EditableStepRow({
  step,
  stepNumber,
  onEdit,
  onOpenMenu,
}: EditableStepRowProps): ReactNode {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const menuLabel = t('editSteps.options', { stepNumber });
  return (
    <Card style={styles.row}>
      <Touchable
        role="button"
        aria-label={t('plan.stepLabel', { stepNumber, text: step.text })}
        accessibilityActions={[{ name: 'longpress', label: menuLabel }]}
        onAccessibilityAction={onOpenMenu}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={onEdit}
        style={styles.content}
      >
        <Icon icon={Menu} color="controlBorder" size={18} />
        <View style={styles.texts}>
          <Text variant="overline" color={step.done ? 'success' : 'textMuted'}>
            {t('plan.step', { stepNumber })}
            {step.done && ` · ${t('library.done')}`}
          </Text>
          <Text variant="bodyStrong">{step.text}</Text>
        </View>
      </Touchable>
      <IconButton icon={MoreHoriz} label={menuLabel} onPress={onOpenMenu} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.row,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
