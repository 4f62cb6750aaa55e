import { render, screen } from '@testing-library/react-native';

import { web } from '../web';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage(shouldLoad = () => false) {
  render(<web.Page url="https://campus.example" shouldLoad={shouldLoad} />);
  return screen.root.props;
}

test.each([
  ['the top frame on iOS', true, false],
  ['the top frame on Android', undefined, false],
  ['an embedded frame', false, true],
])('a refused address in %s', (_where, isTopFrame, loads) => {
  expect(
    renderPage().onShouldStartLoadWithRequest({ url: 'https://other.example', isTopFrame })
  ).toBe(loads);
});

test('a new window is checked like any other link', () => {
  const shouldLoad = jest.fn();
  renderPage(shouldLoad).onOpenWindow({ nativeEvent: { targetUrl: 'https://other.example' } });
  expect(shouldLoad).toHaveBeenCalledWith('https://other.example');
});
