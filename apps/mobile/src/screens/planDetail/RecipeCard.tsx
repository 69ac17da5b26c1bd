import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Check, Clock, WarningTriangle } from '../../components/icons';
import { SelectionOutline } from '../../components/SelectionOutline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Recipe } from '../../domain/planMeta';
import { radii, sizes, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';
import { formatAllergenWarning, formatDuration, formatIngredient } from './metaText';

type RecipeCardProps = {
  recipe: Recipe;
  width: number;
  /** The steps and markers on screen are this recipe's. */
  isViewed: boolean;
  /** The user chose this recipe with "Cook this one". */
  isSelected: boolean;
  onTitlePress: () => void;
  /** Undefined when the plan has no other recipe to choose from. */
  onToggle?: () => void;
};

export function RecipeCard({
  recipe,
  width,
  isViewed,
  isSelected,
  onTitlePress,
  onToggle,
}: RecipeCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const duration = formatDuration(recipe, t);
  const allergenWarning = formatAllergenWarning(recipe, t);

  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        role="button"
        aria-label={[t('cook.showMethod', { name: recipe.name }), duration]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isViewed}
        onPress={onTitlePress}
        style={[styles.row, styles.titleRow]}
      >
        <Text variant="heading" style={styles.rowText}>
          {recipe.name}
        </Text>
        {duration !== undefined && <Badge tone="orange" icon={Clock} label={duration} />}
      </Touchable>
      <View style={styles.ingredients}>
        {recipe.ingredients.map((ingredient, index) => (
          <View
            key={index}
            style={[styles.ingredient, ingredient.isAssumed && styles.assumedIngredient]}
          >
            <Text variant="caption" color="textSecondary">
              {formatIngredient(ingredient, t)}
            </Text>
          </View>
        ))}
      </View>
      {allergenWarning !== undefined && (
        <View style={styles.row}>
          <Icon icon={WarningTriangle} color="warning" size={18} />
          <Text variant="small" color="warning" style={styles.rowText}>
            {allergenWarning}
          </Text>
        </View>
      )}
      {onToggle && (
        <Button
          size="small"
          variant={isSelected ? 'secondary' : 'primary'}
          icon={isSelected ? Check : undefined}
          label={isSelected ? t('cook.selected') : t('cook.select')}
          onPress={onToggle}
        />
      )}
      {isViewed && <SelectionOutline color="text" radius={radii.card} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleRow: { minHeight: sizes.touchTarget, paddingTop: spacing.xs },
  rowText: { flex: 1 },
  ingredients: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: 6,
  },
  ingredient: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.banner,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  assumedIngredient: {
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
