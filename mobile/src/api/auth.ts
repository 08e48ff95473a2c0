import { type ApiClient, createTokenConfig } from './client';
import type { LoginRequest, SessionResponse, SignupRequest } from './schema';

export async function postSignup(api: ApiClient, body: SignupRequest): Promise<SessionResponse> {
  return (await api.post<SessionResponse>('/auth/signup', body)).data;
}

export async function postLogin(api: ApiClient, body: LoginRequest): Promise<SessionResponse> {
  return (await api.post<SessionResponse>('/auth/login', body)).data;
}

export async function postLogout(api: ApiClient, token: string): Promise<void> {
  await api.post('/auth/logout', undefined, createTokenConfig(token));
}
