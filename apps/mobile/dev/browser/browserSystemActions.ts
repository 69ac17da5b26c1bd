import type { SystemActions } from '../../src/services/systemActions';

function showAlert(text: string): Promise<void> {
  window.alert(text);
  return Promise.resolve();
}

/** Each action shows what a phone would do. */
export const browserSystemActions: SystemActions = {
  openSettings: () => showAlert('A phone opens the system settings of Pinstep here.'),
  openSubscriptions: () => showAlert('A phone opens the subscriptions page of its app store here.'),
  shareText: ({ message }) => showAlert(message),
};
