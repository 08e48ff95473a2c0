import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import type { ReactTestInstance, ReactTestRendererNode } from 'react-test-renderer';

import { App } from '../../mobile/App';
import type { PlatformAdapters } from '../../mobile/src/platform/adapters';
import { baseApi } from '../../mobile/src/store/baseApi';
import type { AppStore } from '../../mobile/src/store/store';
import { FakeMapView } from '../preview/map/FakeMapView';
import type { TestContext } from './testContext';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  persist: () => {},
};
const WAIT_OPTIONS = { timeout: 30_000 };

/** Starts the app as the deep link to `path` does. */
export function renderApp({ device, config }: TestContext, path: string): PlatformAdapters {
  const platform: PlatformAdapters = {
    ...device,
    setAppearance: jest.fn(),
    views: { DatePicker: () => null, MapView: FakeMapView, VideoView: () => null },
  };
  jest.mocked(Linking).getInitialURL.mockResolvedValue(`wayprint://${path}`);
  render(<App platform={platform} config={config} />);
  return platform;
}

/** Clears the query cache too, whose expiry timers would keep Jest running for a minute. */
export function unmountApp(): void {
  const store = screen.UNSAFE_getByType(Provider).props.store as AppStore;
  screen.unmount();
  store.dispatch(baseApi.util.resetApiState());
}

const measuredViews = new WeakSet<ReactTestInstance>();

/** The test renderer has no layout, and a map or a page preview renders only once it has a size. */
function measureNewViews(): void {
  const newViews = screen.UNSAFE_root.findAll(
    view => typeof view.type === 'string' && !measuredViews.has(view),
  );
  act(() => {
    for (const view of newViews) {
      measuredViews.add(view);
      (view.props as { onLayout?: (event: object) => void }).onLayout?.(LAYOUT_EVENT);
    }
  });
}

/** The first element whose text or accessibility label is `name`. */
function getByName(name: string | RegExp): ReactTestInstance {
  measureNewViews();
  return screen.queryAllByText(name).at(0) ?? screen.getAllByLabelText(name)[0];
}

export function findByName(name: string | RegExp): Promise<ReactTestInstance> {
  return waitFor(() => getByName(name), WAIT_OPTIONS);
}

/** Asserts inside the wait, because a refetch can replace the element right after it. */
export async function expectToAppear(name: string | RegExp): Promise<void> {
  await waitFor(() => expect(getByName(name)).toBeOnTheScreen(), WAIT_OPTIONS);
}

function listStringsOutsideText(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

/** A browser shows these strings, and a phone does not. */
export function getStringsOutsideText(): string[] {
  return [screen.toJSON() ?? []].flat().flatMap(listStringsOutsideText);
}
