import type { Credentials } from '../domain/account/credentials';
import type { Session } from '../domain/account/session';
import { signIn, signOut, signUp } from '../services/account/authentication';
import { redeemProCode } from '../services/pro/redeemProCode';
import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Session, Credentials>({
      query: credentials => context => signUp(context, credentials),
      invalidatesTags: ['Account', 'Trips', 'Pins', 'Books', 'Suggestions'],
    }),
    signIn: build.mutation<Session, Credentials>({
      query: credentials => context => signIn(context, credentials),
      invalidatesTags: ['Account', 'Trips', 'Pins', 'Books', 'Suggestions'],
    }),
    signOut: build.mutation<Session, void>({
      query: () => signOut,
      invalidatesTags: ['Account'],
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
  useRedeemProCodeMutation,
} = accountApi;
