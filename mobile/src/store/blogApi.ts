import type { WeatherResponse } from '../api/schema';
import type { BlogPage } from '../domain/blog/blogPage';
import type { StopDay } from '../domain/weather/weather';
import {
  type BlogPageRequest,
  type BlogStart,
  getBlogPage,
  getBlogStartIndex,
} from '../services/photos/blogPhotos';
import { loadWeather } from '../services/weather/loadWeather';
import { baseApi } from './baseApi';
import { CAPTIONS_TAG } from './photosApi';

export const blogApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getBlogPage: build.query<BlogPage, BlogPageRequest>({
      query: request => context => getBlogPage(context.database, request),
      providesTags: [CAPTIONS_TAG],
    }),
    getBlogStartIndex: build.query<number, BlogStart>({
      query: start => context => getBlogStartIndex(context.database, start),
      providesTags: ['Trips'],
    }),
    getWeather: build.query<WeatherResponse, StopDay>({
      query: stopDay => context => loadWeather(context, stopDay),
      providesTags: ['Account'],
    }),
  }),
});

export const { useGetBlogPageQuery, useGetBlogStartIndexQuery, useGetWeatherQuery } = blogApi;
