import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

export type SystemActions = {
  openSettings: () => Promise<void>;
  openSubscriptions: () => Promise<void>;
  shareText: (content: { title: string; message: string }) => Promise<void>;
};

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const deviceSystemActions: SystemActions = {
  openSettings: () => Linking.openSettings(),

  async openSubscriptions() {
    await Linking.openURL(SUBSCRIPTIONS_URL);
  },

  async shareText(content) {
    await Share.share(content, { subject: content.title });
  },
};
