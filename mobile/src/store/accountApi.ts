import { countCopyableRecords } from '../database/archive';
import type { Credentials } from '../domain/account/credentials';
import type { Session } from '../domain/account/session';
import type { ImportSummary } from '../domain/backup/importSummary';
import { signIn, signOut, signUp } from '../services/account/authentication';
import { copyArchivedTrips } from '../services/account/copyArchivedTrips';
import { deleteAccount } from '../services/account/deleteAccount';
import { shareAccountData } from '../services/account/shareAccountData';
import { redeemProCode } from '../services/pro/redeemProCode';
import type { CountProgress } from '../domain/progress';
import { baseApi, RECORD_TAGS } from './baseApi';
import { createTaskHook } from './createTaskHook';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Session, Credentials>({
      query: credentials => context => signUp(context, credentials),
      invalidatesTags: ['Account', ...RECORD_TAGS],
    }),
    signIn: build.mutation<Session, Credentials>({
      query: credentials => context => signIn(context, credentials),
      invalidatesTags: ['Account', ...RECORD_TAGS],
    }),
    signOut: build.mutation<Session, void>({
      query: () => signOut,
      invalidatesTags: ['Account'],
    }),
    deleteAccount: build.mutation<Session, void>({
      query: () => deleteAccount,
      invalidatesTags: ['Account', ...RECORD_TAGS],
    }),
    shareAccountData: build.mutation<void, void>({
      query: () => shareAccountData,
    }),
    getCopyableCount: build.query<number, 'trip' | 'pin'>({
      query: kind => context => countCopyableRecords(context.database, kind),
      providesTags: RECORD_TAGS,
    }),
    redeemProCode: build.mutation<Session, string>({
      query: code => context => redeemProCode(context, code),
      invalidatesTags: ['Account'],
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
  useShareAccountDataMutation,
  useGetCopyableCountQuery,
  useRedeemProCodeMutation,
} = accountApi;

export const useCopyArchivedTripsTask = createTaskHook<void, ImportSummary, CountProgress>(
  (context, _input, options) => copyArchivedTrips(context.database, options),
  { invalidatesTags: RECORD_TAGS },
);
