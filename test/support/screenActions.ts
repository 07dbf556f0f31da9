import { fireEvent, screen } from '@testing-library/react-native';

// Each action queries again after waiting. A screen that finishes loading meanwhile replaces the element that was
// found, and an event on an unmounted element does nothing.

/** Waits for the element with this accessibility label and presses it. */
export async function pressByLabel(label: string | RegExp): Promise<void> {
  await screen.findByLabelText(label);
  fireEvent.press(screen.getByLabelText(label));
}

/** Waits for the element with this text and presses it. */
export async function pressByText(text: string | RegExp): Promise<void> {
  await screen.findByText(text);
  fireEvent.press(screen.getByText(text));
}

export async function enterText(label: string, text: string): Promise<void> {
  await screen.findByLabelText(label);
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** The accessibility labels of the parts in the editor or the gallery, in order. */
export function getPartLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Part \d+ of/)
    .map((element) => element.props['aria-label'] ?? element.props.accessibilityLabel);
}
