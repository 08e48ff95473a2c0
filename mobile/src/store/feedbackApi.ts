import type { FeedbackDraft, FeedbackMessage } from '../domain/feedback';
import { collectDiagnostics } from '../services/feedback/collectDiagnostics';
import {
  getFeedbackMessages,
  getUnsentText,
  queueFeedback,
  removeFeedback,
  requeueFeedback,
  saveUnsentText,
} from '../services/feedback/feedbackQueue';
import { baseApi } from './baseApi';

export const feedbackApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFeedbackMessages: build.query<FeedbackMessage[], void>({
      query: () => context => getFeedbackMessages(context.device.storage),
      providesTags: ['Feedback'],
    }),
    getDiagnostics: build.query<string, string>({
      query: systemName => context => collectDiagnostics(context, systemName),
    }),
    getUnsentFeedbackText: build.query<string, void>({
      query: () => context => getUnsentText(context.device.storage),
    }),
    saveUnsentFeedbackText: build.mutation<void, string>({
      query: text => context => saveUnsentText(context.device.storage, text),
    }),
    queueFeedback: build.mutation<void, FeedbackDraft>({
      query: draft => context => queueFeedback(context.device.storage, draft),
      invalidatesTags: ['Feedback'],
    }),
    requeueFeedback: build.mutation<void, string>({
      query: id => context => requeueFeedback(context.device.storage, id),
      invalidatesTags: ['Feedback'],
    }),
    removeFeedback: build.mutation<void, string>({
      query: id => context => removeFeedback(context.device.storage, id),
      invalidatesTags: ['Feedback'],
    }),
  }),
});

export const {
  useGetFeedbackMessagesQuery,
  useGetDiagnosticsQuery,
  useGetUnsentFeedbackTextQuery,
  useSaveUnsentFeedbackTextMutation,
  useQueueFeedbackMutation,
  useRequeueFeedbackMutation,
  useRemoveFeedbackMutation,
} = feedbackApi;
