import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Entering } from '../../components/Entering';
import { IconButton } from '../../components/IconButton';
import { NavArrowLeft } from '../../components/icons';
import { PreferencePicker } from '../../components/pickers/PreferencePicker';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Preferences } from '../../domain/settings';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/layout';
import { PageDots } from './PageDots';
import { SamplePhoto } from './SamplePhoto';

const CARDS: (keyof Preferences)[] = ['stepSize', 'voice', 'language'];

type OnboardingCardsProps = {
  preferences: Preferences;
  onChange: (change: Partial<Preferences>) => void;
  onFinish: () => void;
  onSkip: () => void;
};

export function OnboardingCards({
  preferences,
  onChange,
  onFinish,
  onSkip,
}: OnboardingCardsProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [card, setCard] = useState<keyof Preferences>('stepSize');
  const cardIndex = CARDS.indexOf(card);
  const previousCard = CARDS[cardIndex - 1];
  const nextCard = CARDS[cardIndex + 1];
  const showPreviousCard = previousCard && ((): void => setCard(previousCard));
  useAndroidBackButton(showPreviousCard);
  useAnnouncement(t(`onboarding.${card}.title`));

  return (
    <Screen>
      <ScreenHeader>
        <View style={styles.backSlot}>
          {showPreviousCard && (
            <IconButton icon={NavArrowLeft} label={t('common.back')} onPress={showPreviousCard} />
          )}
        </View>
        <PageDots pageIndex={cardIndex} pageCount={CARDS.length} />
        <Button
          variant="plain"
          size="small"
          label={t('common.skip')}
          onPress={onSkip}
          style={styles.skip}
        />
      </ScreenHeader>
      <ScreenBody key={card}>
        <Entering style={styles.card}>
          {card === 'stepSize' && <SamplePhoto />}
          <View style={styles.titles}>
            <Text role="heading" variant={isCompact ? 'title' : 'display'}>
              {t(`onboarding.${card}.title`)}
            </Text>
            <Text color="textSecondary">{t(`onboarding.${card}.subtitle`)}</Text>
          </View>
          <PreferencePicker name={card} preferences={preferences} onChange={onChange} />
        </Entering>
      </ScreenBody>
      <ScreenFooter actionKey={card}>
        {nextCard ? (
          <Button label={t('onboarding.next')} onPress={() => setCard(nextCard)} />
        ) : (
          <Button label={t('onboarding.finish')} onPress={onFinish} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backSlot: { flex: 1 },
  skip: { marginRight: -spacing.md },
  card: { gap: spacing.lg },
  titles: { gap: spacing.sm },
});
