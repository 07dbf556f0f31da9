import { act, render } from '@testing-library/react-native';
import type { PdfProps } from 'react-native-pdf';

import { PdfView } from '@/device/native/PdfView';

const mockSetPage = jest.fn();
const mockRenderPdf = jest.fn<null, [PdfProps]>(() => null);

jest.mock('react-native-pdf', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  return class Pdf extends Component<PdfProps> {
    setPage = mockSetPage;
    render() {
      return mockRenderPdf(this.props);
    }
  };
});

const props = { uri: 'file:///library/lease.pdf', onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

function getNativeProps(): PdfProps | undefined {
  return mockRenderPdf.mock.lastCall?.[0];
}

function renderLoadedView(page: number) {
  const view = render(<PdfView {...props} page={page} />);
  act(() => getNativeProps()?.onLoadComplete?.(5, props.uri, { width: 595, height: 842 }));
  return view;
}

beforeEach(() => jest.clearAllMocks());

it('navigates without changing the native page prop, which would reload the document', () => {
  renderLoadedView(3).rerender(<PdfView {...props} page={5} />);

  expect(mockSetPage.mock.calls).toEqual([[5]]);
  expect(getNativeProps()?.page).toBe(3);
});

it('does not navigate to the page that the user has scrolled to', () => {
  const view = renderLoadedView(1);

  getNativeProps()?.onPageChanged?.(2, 5);
  view.rerender(<PdfView {...props} page={2} />);

  expect(mockSetPage).not.toHaveBeenCalled();
});

it.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed.', 'unreadable'],
])('reports the error "%s" as %s', (message, reason) => {
  render(<PdfView {...props} page={1} />);

  getNativeProps()?.onError?.(new Error(message));

  expect(props.onError).toHaveBeenCalledWith(reason);
});
