import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the element with this accessibility label and presses it. */
export async function pressByLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Waits for the element with this text and presses it. */
export async function pressByText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The accessibility labels of the parts in the editor or the gallery, in order. */
export function getPartLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Part \d+ of/)
    .map((element) => element.props['aria-label'] ?? element.props.accessibilityLabel);
}
