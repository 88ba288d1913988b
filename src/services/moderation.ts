import type {ReportCreate, UserSummary} from '../types/api';
import {zUserSummaryCollection} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';

export async function fetchBlockedUsers(
  api: ApiClient,
): Promise<UserSummary[]> {
  return (await api.fetchJson(zUserSummaryCollection, {url: '/blocks'})).items;
}

export async function blockUser(
  api: ApiClient,
  {id}: UserSummary,
): Promise<void> {
  await api.request({method: 'PUT', url: `/blocks/${id}`});
}

export async function unblockUser(
  api: ApiClient,
  {id}: UserSummary,
): Promise<void> {
  await api.request({method: 'DELETE', url: `/blocks/${id}`});
}

export async function sendReport(
  api: ApiClient,
  report: ReportCreate,
): Promise<void> {
  await api.request({method: 'POST', url: '/reports', data: report});
}
