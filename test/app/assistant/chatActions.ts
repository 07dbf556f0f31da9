import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressByLabel } from '../../support/screenActions';

export async function sendMessage(text: string): Promise<void> {
  await enterText('Message', text);
  await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled());
  await pressByLabel('Send');
}
