import { findBookPages } from '../database/books';
import type { Postcard } from '../domain/postcard/postcard';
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
import {
  renderStyledPreview,
  type StyledPreviewRequest,
} from '../services/print/renderStyledPreview';
import { type BookContent, saveBook } from '../services/print/saveBook';
import { baseApi } from './baseApi';
import { createTaskHook } from './createTaskHook';

const STYLED_PREVIEW_LIFETIME_SECONDS = 30;

export const {
  useGetBookPagesQuery,
  useGetStyledPreviewQuery,
  useSaveBookMutation,
  useSharePdfMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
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
