import { fireEvent, render, screen } from '@testing-library/react-native';
import { memo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { BottomSheet, HighlightedText, Screen, SegmentedChoice, Text } from '@/components/common';
import { AdaptersContext } from '@/device/AdaptersContext';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import * as largeTextModule from '@/hooks/common/useIsLargeText';
import { IsLockedContext } from '@/hooks/lock/useIsLocked';
import { ThemeProvider } from '@/theme';

import { createTestAdapters } from '../../support/createTestAdapters';

jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));

async function renderThemed(element: ReactElement) {
  const adapters = await createTestAdapters();
  function Providers({ children }: PropsWithChildren) {
    return (
      <AdaptersContext value={adapters}>
        <ThemeProvider>{children}</ThemeProvider>
      </AdaptersContext>
    );
  }
  render(element, { wrapper: Providers });
  return adapters.fakes;
}

afterEach(() => jest.restoreAllMocks());

test.each([false, true])('a segmented choice is a radio group with a haptic (large text: %s)', async (isLargeText) => {
  jest.spyOn(largeTextModule, 'useIsLargeText').mockReturnValue(isLargeText);
  const onChange = jest.fn();
  const options = [
    { value: 1, label: '1 day' },
    { value: 7, label: '7 days' },
  ];
  const fakes = await renderThemed(<SegmentedChoice label="Alert" value={1} options={options} onChange={onChange} />);

  expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
  expect(onChange).toHaveBeenCalledWith(7);
  expect(fakes.system.haptics).toEqual(['selection']);
});

test('highlighted text marks its ranges and keeps the text between them', async () => {
  await renderThemed(
    <HighlightedText
      text="rent and deposit due"
      ranges={[
        { start: 0, end: 4 },
        { start: 9, end: 16 },
      ]}
    />,
  );
  expect(screen.getByText('rent and deposit due')).toBeOnTheScreen();
  expect(screen.getAllByTestId('highlight').map((element) => element.props.children)).toEqual(['rent', 'deposit']);
});

test('a memoized component announces nothing while locked, and does not repeat it after unlocking', () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const Reply = memo(function Reply({ text }: { text: string }) {
    useAnnouncement(text);
    return null;
  });
  const createReply = (text: string, isLocked: boolean) => (
    <IsLockedContext value={isLocked}>
      <Reply text={text} />
    </IsLockedContext>
  );

  render(createReply('Waiting', false));
  screen.rerender(createReply('Your passport expires in May', true));
  screen.rerender(createReply('Your passport expires in May', false));

  expect(announceSpy.mock.calls).toEqual([['Waiting']]);
});

describe('a sheet', () => {
  function ScreenWithSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Screen>
        <Text>Behind the sheet</Text>
        <BottomSheet isVisible={isVisible} title="Options" onDismiss={() => setIsVisible(false)} />
      </Screen>
    );
  }

  test('hides the screen behind it from screen readers', async () => {
    await renderThemed(<ScreenWithSheet />);
    await screen.findByText('Options');
    expect(screen.queryByText('Behind the sheet')).not.toBeOnTheScreen();
  });

  test('leaves a screen above it reachable by screen readers', async () => {
    await renderThemed(
      <>
        <ScreenWithSheet />
        <Screen isAboveOverlays>
          <Text>Unlock</Text>
        </Screen>
      </>,
    );
    await screen.findByText('Options');
    expect(screen.getByText('Unlock')).toBeOnTheScreen();
  });

  test('closes on the Android back button, which then does not navigate', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderThemed(<ScreenWithSheet />);
    await screen.findByText('Options');

    const handleBack = listenerSpy.mock.lastCall![1] as () => boolean;
    expect(handleBack()).toBe(true);
    expect(await screen.findByText('Behind the sheet')).toBeOnTheScreen();
    expect(screen.queryByText('Options')).not.toBeOnTheScreen();
  });
});
