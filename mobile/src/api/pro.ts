import type { ApiClient } from './client';
import type { RedeemRequest, RedeemResponse } from './schema';

export async function postRedemption(api: ApiClient, body: RedeemRequest): Promise<RedeemResponse> {
  return (await api.post<RedeemResponse>('/pro/redeem', body)).data;
}
