import type { RequestTime } from './baseApi';
import { generatedApi, type ListReportsApiArg, type ReportPage } from './generatedApi';

export type ReportFilters = Omit<ListReportsApiArg, 'cursor'>;

/** The generated endpoints, with pagination and the cache tags that cross resources. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createModule: { invalidatesTags: ['modules', 'bootstrap'] },
      updateModule: { invalidatesTags: ['modules', 'bootstrap', 'reports'] },
      setModuleActive: { invalidatesTags: ['modules', 'bootstrap'] },
      deleteModule: { invalidatesTags: ['modules', 'bootstrap'] },
      createSite: { invalidatesTags: ['sites', 'bootstrap'] },
      updateSite: { invalidatesTags: ['sites', 'bootstrap', 'reports'] },
      deleteSite: { invalidatesTags: ['sites', 'bootstrap', 'users'] },
      updateSubscriptions: { invalidatesTags: ['bootstrap'] },
      updateStatusEmails: { invalidatesTags: ['bootstrap'] },
      getOverview: { providesTags: ['reports'] },
      getStatusCounts: { providesTags: ['reports'] },
      updateUser: { invalidatesTags: ['users', 'bootstrap'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listReportPages: build.infiniteQuery<ReportPage & RequestTime, ReportFilters, string | null>({
        query: ({ queryArg, pageParam }) => ({
          url: '/reports',
          params: { ...queryArg, cursor: pageParam },
        }),
        transformResponse: (page: ReportPage, meta) => ({
          ...page,
          requestedAtMs: meta?.requestedAtMs ?? 0,
        }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        providesTags: ['reports'],
      }),
    }),
  });
