import { act, render } from '@testing-library/react-native';
import { Image } from 'react-native';

import { PdfBooklet } from '../PdfBooklet';

import { viewProps } from './view-props';

const mockNativeView = jest.fn();
const mockSetPage = jest.fn();

// The library's JavaScript is real here; only the native view beneath it is replaced.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  Commands: { setNativePage: (_view, page) => mockSetPage(page) },
  default: function NativeView(props) {
    jest.requireActual('react').useImperativeHandle(props.ref, () => ({}));
    mockNativeView(props);
    return null;
  },
}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: jest.fn() } }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation(source => source);
});

const nativeProps = () => mockNativeView.mock.lastCall[0];
const nativeSays = (message: string) =>
  act(() => nativeProps().onChange({ nativeEvent: { message } }));
const load = (outline = '[]') => nativeSays(`loadComplete|101|595|842|${outline}`);

function open(page?: number) {
  const props = { ...viewProps('pdf'), initialPlace: page ? { format: 'pdf', page } : null };
  const { rerender } = render(<PdfBooklet {...props} />);
  const reportedPages = () => props.onMove.mock.calls.map(([{ place }]) => place.page);
  return { ...props, rerender, reportedPages };
}

it('opens the local file, and trusts no certificate blindly', () => {
  open();

  expect(nativeProps()).toMatchObject({ path: '/documents/booklets/b1.pdf', trustAllCerts: false });
});

it('returns to the saved page without reporting page 1 on the way', () => {
  const { reportedPages } = open(40);

  nativeSays('pageChanged|1|101');
  load();
  nativeSays('pageChanged|1|101');
  nativeSays('pageChanged|40|101');

  expect(mockSetPage).toHaveBeenCalledWith(40);
  expect(reportedPages()).toEqual([40]);
});

it('reports page 1 when the student goes back there', () => {
  const { reportedPages } = open(2);
  load();

  nativeSays('pageChanged|2|101');
  nativeSays('pageChanged|1|101');

  expect(reportedPages()).toEqual([2, 1]);
});

it('starts at the beginning when the saved page is past the end', () => {
  const { reportedPages } = open(102);

  load();

  expect(mockSetPage).not.toHaveBeenCalled();
  expect(reportedPages()).toEqual([1]);
});

it("reads either platform's outline, and leaves out entries that lead nowhere", () => {
  const { onOpen } = open();

  load(
    JSON.stringify([
      {
        title: 'Roots ',
        pageIdx: '0',
        children: [{ title: 'Soil | water', pageIdx: 9, children: [] }],
      },
      { title: 'Website', pageIdx: '9223372036854775807', children: [] },
    ])
  );

  expect(onOpen).toHaveBeenCalledWith({
    pageCount: 101,
    contents: [
      { title: 'Roots', depth: 0, place: { format: 'pdf', page: 1 } },
      { title: 'Soil | water', depth: 1, place: { format: 'pdf', page: 10 } },
    ],
  });
});

it.each(['', '(null)'])('has no contents when the outline arrives as "%s"', outline => {
  const { onOpen } = open();

  load(outline);

  expect(onOpen).toHaveBeenCalledWith({ pageCount: 101, contents: [] });
});

it('jumps to a page, and tells its section and progress', () => {
  const { ref, onMove } = open();
  load(
    '[{"title":"Roots","pageIdx":0},{"title":"Fronds","pageIdx":49},{"title":"Spores","pageIdx":80}]'
  );

  ref.current.goTo({ format: 'pdf', page: 51 });

  expect(mockSetPage).toHaveBeenCalledWith(51);
  expect(onMove).toHaveBeenLastCalledWith({
    place: { format: 'pdf', page: 51 },
    progress: 0.5,
    section: 'Fronds',
  });
});

it('leaves the native view alone when callbacks and colours change, and calls the new callbacks', () => {
  const { rerender } = open();
  load();
  const renders = mockNativeView.mock.calls.length;
  const next = viewProps('pdf');

  rerender(<PdfBooklet {...next} pageStyle={{ ...next.pageStyle, pageColor: 'night' }} />);
  nativeSays('pageChanged|2|101');

  expect(mockNativeView).toHaveBeenCalledTimes(renders);
  expect(next.onMove).toHaveBeenCalledTimes(1);
});

it('opens once and keeps its page when the system loads the document again', () => {
  const { onOpen, reportedPages } = open();
  load();
  nativeSays('pageChanged|7|101');

  load();
  nativeSays('pageChanged|1|101');

  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(mockSetPage).toHaveBeenLastCalledWith(7);
  expect(reportedPages()).toEqual([1, 7]);
});

it('hands a tapped link to the app', () => {
  const { onLink } = open();

  nativeSays('linkPressed|https://library.invalid/');

  expect(onLink).toHaveBeenCalledWith('https://library.invalid/');
});

it.each([
  ['error|Password required or incorrect password.', 'password'],
  ['error|Load pdf failed. path=/documents/Password.pdf', 'broken'],
  ['loadComplete|0|0|0|[]', 'broken'],
])('turns "%s" into the failure "%s"', (message, failure) => {
  const { onFail, onOpen } = open();

  nativeSays(message);

  expect(onFail).toHaveBeenCalledWith(failure);
  expect(onOpen).not.toHaveBeenCalled();
});
