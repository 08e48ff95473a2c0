import { findBookPages } from '../database/books';
import type { BookDraft } from '../domain/book/bookDraft';
import type { Postcard } from '../domain/postcard/postcard';
import type { PrintSource } from '../domain/print/printSource';
import type { TravelCardDraft } from '../domain/print/travelCardLayout';
import type { BookPage } from '../domain/records';
import {
  type BookExportProgress,
  type BookExportRequest,
  exportBook,
  type ExportedBook,
} from '../services/print/exportBook';
import { type ExportedPostcard, exportPostcard } from '../services/print/exportPostcard';
import {
  saveTravelCard,
  shareTravelCard,
  type TravelCardRequest,
} from '../services/print/exportTravelCard';
import { getBookDraft, getPrintSource, getTravelCardDraft } from '../services/print/getDrafts';
import {
  renderStyledPreview,
  type StyledPreviewRequest,
} from '../services/print/renderStyledPreview';
import { type BookContent, saveBook } from '../services/print/saveBook';
import { createCheckpoint } from '../services/scheduling';
import { baseApi } from './baseApi';
import { createTaskHook } from './createTaskHook';
import { CAPTIONS_TAG } from './photosApi';

const STYLED_PREVIEW_LIFETIME_SECONDS = 30;

export const {
  useGetPrintSourceQuery,
  useGetBookDraftQuery,
  useGetTravelCardDraftQuery,
  useGetBookPagesQuery,
  useGetStyledPreviewQuery,
  useSaveBookMutation,
  useSharePdfMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getPrintSource: build.query<PrintSource, string>({
      query: tripId => (context, signal) =>
        getPrintSource(context.database, tripId, createCheckpoint(signal)),
      structuralSharing: false,
      providesTags: [CAPTIONS_TAG],
    }),
    getBookDraft: build.query<BookDraft, string>({
      query: tripId => (context, signal) =>
        getBookDraft(context.database, tripId, createCheckpoint(signal)),
      structuralSharing: false,
      providesTags: [CAPTIONS_TAG],
    }),
    getTravelCardDraft: build.query<TravelCardDraft, string>({
      query: tripId => (context, signal) =>
        getTravelCardDraft(context.database, tripId, createCheckpoint(signal)),
      providesTags: ['Trips'],
    }),
    getBookPages: build.query<BookPage[] | null, string>({
      query: tripId => context => findBookPages(context.database, tripId),
      providesTags: ['Books'],
    }),
    getStyledPreview: build.query<string, StyledPreviewRequest>({
      query: request => context => renderStyledPreview(context.device.graphics, request),
      keepUnusedDataFor: STYLED_PREVIEW_LIFETIME_SECONDS,
    }),
    saveBook: build.mutation<void, BookContent>({
      query: book => context => saveBook(context.database, book),
      invalidatesTags: ['Books'],
    }),
    sharePdf: build.mutation<void, string>({
      query: path => context =>
        context.device.shareSheet.shareFiles({ paths: [path], mimeType: 'application/pdf' }),
    }),
  }),
});

export const useExportBookTask = createTaskHook<
  BookExportRequest,
  ExportedBook,
  BookExportProgress
>((context, request, options) => exportBook(context.device, request, options));

export const useExportPostcardTask = createTaskHook<Postcard, ExportedPostcard, never>(
  (context, postcard, { signal }) => exportPostcard(context.device, postcard, signal),
);

export const useSaveTravelCardTask = createTaskHook<TravelCardRequest, void, never>(
  (context, request) => saveTravelCard(context.device, request),
);

export const useShareTravelCardTask = createTaskHook<TravelCardRequest, void, never>(
  (context, request) => shareTravelCard(context.device, request),
);
