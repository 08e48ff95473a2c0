import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { GUEST_SESSION, type Session } from '../domain/account/session';
import { accountApi } from './accountApi';

const { signUp, signIn, signOut, deleteAccount, redeemProCode } = accountApi.endpoints;

export const isSessionResult = isAnyOf(
  signUp.matchFulfilled,
  signIn.matchFulfilled,
  signOut.matchFulfilled,
  deleteAccount.matchFulfilled,
  redeemProCode.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: GUEST_SESSION,
  reducers: {
    setSession: (_session, action: PayloadAction<Session>) => action.payload,
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionResult, (_session, action) => action.payload),
});

export const { setSession } = sessionSlice.actions;
