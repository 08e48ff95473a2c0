import { noop } from 'es-toolkit';

import { createTestContext } from '../../../dev/testing/testContext';
import { baseApi } from './baseApi';
import { createAppStore } from './store';

const readTitle = jest.fn<Promise<string>, []>();

const { endpoints } = baseApi.injectEndpoints({
  endpoints: build => ({
    getTitle: build.query<string, void>({ query: () => readTitle, providesTags: ['Trips'] }),
    fetchWithoutReply: build.query<string, void>({ query: () => () => new Promise(noop) }),
  }),
});

beforeEach(() => {
  readTitle.mockReset().mockResolvedValue('New');
});

afterEach(() => jest.useRealTimers());

async function createStore() {
  const store = await createAppStore(await createTestContext());
  jest.useFakeTimers();
  return store;
}

it('reloads after an edit while a request to the server is pending', async () => {
  const store = await createStore();
  readTitle.mockResolvedValueOnce('Old');
  await store.dispatch(endpoints.getTitle.initiate());
  void store.dispatch(endpoints.fetchWithoutReply.initiate());

  store.dispatch(baseApi.util.invalidateTags(['Trips']));
  await jest.runAllTimersAsync();

  expect(endpoints.getTitle.select()(store.getState()).data).toBe('New');
});

it('reloads a query that was still loading at the time of the edit', async () => {
  const store = await createStore();
  readTitle.mockImplementationOnce(async () => {
    store.dispatch(baseApi.util.invalidateTags(['Trips']));
    return 'Old';
  });

  await store.dispatch(endpoints.getTitle.initiate());
  await jest.runAllTimersAsync();

  expect(endpoints.getTitle.select()(store.getState()).data).toBe('New');
});
