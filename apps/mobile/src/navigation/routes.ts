import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Draft } from '../domain/plan';
import type { TopicHint } from '../domain/topic';

export type TabRoutes = { Capture: undefined; Library: undefined; Settings: undefined };

/** A stored draft, or a temporary file from the camera or the picker. */
export type ReviewSource = Draft | { kind: 'file'; uri: string; topicHint: TopicHint };

/** `recipeName` is the recipe in view of a Cook plan, and null for any other plan. */
type RecipeParams = { planId: string; recipeName: string | null };

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Review: { source: ReviewSource };
  PlanDetail: { planId: string };
  Focus: { planId: string };
  PhotoViewer: RecipeParams;
  EditSteps: RecipeParams;
  Paywall: undefined;
  Privacy: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreenProps<'Tabs'>
>;
