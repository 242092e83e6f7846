import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'reports',
  'photos',
  'auth',
  'bootstrap',
  'preferences',
  'overview',
  'exports',
  'modules',
  'sites',
  'timeZones',
  'users',
  'pages',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            site: queryArg.site,
            module: queryArg['module'],
            status: queryArg.status,
            from: queryArg['from'],
            to: queryArg.to,
            ref: queryArg.ref,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['reports'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({ url: `/reports/${queryArg.id}` }),
        providesTags: ['reports'],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.createReportRequest,
        }),
        invalidatesTags: ['reports'],
      }),
      editReport: build.mutation<EditReportApiResponse, EditReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.editReportRequest,
        }),
        invalidatesTags: ['reports'],
      }),
      deleteReport: build.mutation<DeleteReportApiResponse, DeleteReportApiArg>({
        query: (queryArg) => ({ url: `/reports/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['reports'],
      }),
      addComment: build.mutation<AddCommentApiResponse, AddCommentApiArg>({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}/comments`,
          method: 'POST',
          body: queryArg.commentRequest,
        }),
        invalidatesTags: ['reports'],
      }),
      changeStatus: build.mutation<ChangeStatusApiResponse, ChangeStatusApiArg>({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}/status`,
          method: 'POST',
          body: queryArg.statusChangeRequest,
        }),
        invalidatesTags: ['reports'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}/photos/${queryArg.photoId}`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['photos'],
      }),
      downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}/photos/${queryArg.photoId}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['photos'],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginRequest }),
        invalidatesTags: ['auth'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      forgotPassword: build.mutation<ForgotPasswordApiResponse, ForgotPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/forgot-password`,
          method: 'POST',
          body: queryArg.forgotPasswordRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/set-password`,
          method: 'POST',
          body: queryArg.setPasswordRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/change-password`,
          method: 'POST',
          body: queryArg.changePasswordRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getBootstrap: build.query<GetBootstrapApiResponse, GetBootstrapApiArg>({
        query: () => ({ url: `/bootstrap` }),
        providesTags: ['bootstrap'],
      }),
      updateSubscriptions: build.mutation<
        UpdateSubscriptionsApiResponse,
        UpdateSubscriptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/preferences/subscriptions`,
          method: 'PUT',
          body: queryArg.subscriptionChanges,
        }),
        invalidatesTags: ['preferences'],
      }),
      updateStatusEmails: build.mutation<UpdateStatusEmailsApiResponse, UpdateStatusEmailsApiArg>({
        query: (queryArg) => ({
          url: `/preferences/status-emails`,
          method: 'PUT',
          body: queryArg.statusEmails,
        }),
        invalidatesTags: ['preferences'],
      }),
      getOverview: build.query<GetOverviewApiResponse, GetOverviewApiArg>({
        query: (queryArg) => ({
          url: `/overview`,
          params: {
            site: queryArg.site,
            from: queryArg['from'],
            to: queryArg.to,
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: ['overview'],
      }),
      getStatusCounts: build.query<GetStatusCountsApiResponse, GetStatusCountsApiArg>({
        query: (queryArg) => ({
          url: `/overview/counts`,
          params: {
            site: queryArg.site,
          },
        }),
        providesTags: ['overview'],
      }),
      exportReports: build.query<ExportReportsApiResponse, ExportReportsApiArg>({
        query: (queryArg) => ({
          url: `/exports/reports`,
          params: {
            site: queryArg.site,
            module: queryArg['module'],
            status: queryArg.status,
            from: queryArg['from'],
            to: queryArg.to,
            ref: queryArg.ref,
            format: queryArg.format,
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: ['exports'],
      }),
      downloadReportPdf: build.query<DownloadReportPdfApiResponse, DownloadReportPdfApiArg>({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}/pdf`,
          params: {
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: ['exports'],
      }),
      listModules: build.query<ListModulesApiResponse, ListModulesApiArg>({
        query: () => ({ url: `/admin/modules` }),
        providesTags: ['modules'],
      }),
      createModule: build.mutation<CreateModuleApiResponse, CreateModuleApiArg>({
        query: (queryArg) => ({
          url: `/admin/modules`,
          method: 'POST',
          body: queryArg.moduleInput,
        }),
        invalidatesTags: ['modules'],
      }),
      updateModule: build.mutation<UpdateModuleApiResponse, UpdateModuleApiArg>({
        query: (queryArg) => ({
          url: `/admin/modules/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.moduleUpdate,
        }),
        invalidatesTags: ['modules'],
      }),
      setModuleActive: build.mutation<SetModuleActiveApiResponse, SetModuleActiveApiArg>({
        query: (queryArg) => ({
          url: `/admin/modules/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.moduleActivation,
        }),
        invalidatesTags: ['modules'],
      }),
      deleteModule: build.mutation<DeleteModuleApiResponse, DeleteModuleApiArg>({
        query: (queryArg) => ({ url: `/admin/modules/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['modules'],
      }),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: () => ({ url: `/admin/sites` }),
        providesTags: ['sites'],
      }),
      createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
        query: (queryArg) => ({ url: `/admin/sites`, method: 'POST', body: queryArg.siteInput }),
        invalidatesTags: ['sites'],
      }),
      updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>({
        query: (queryArg) => ({
          url: `/admin/sites/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.siteChanges,
        }),
        invalidatesTags: ['sites'],
      }),
      deleteSite: build.mutation<DeleteSiteApiResponse, DeleteSiteApiArg>({
        query: (queryArg) => ({ url: `/admin/sites/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['sites'],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
        query: () => ({ url: `/admin/time-zones` }),
        providesTags: ['timeZones'],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: (queryArg) => ({
          url: `/users/invite`,
          method: 'POST',
          body: queryArg.invitationInput,
        }),
        invalidatesTags: ['users'],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: () => ({ url: `/admin/users` }),
        providesTags: ['users'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.userChanges,
        }),
        invalidatesTags: ['users'],
      }),
      createPasswordReset: build.mutation<
        CreatePasswordResetApiResponse,
        CreatePasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/users/${queryArg.id}/password-reset`,
          method: 'POST',
        }),
        invalidatesTags: ['users'],
      }),
      revokeUserSessions: build.mutation<RevokeUserSessionsApiResponse, RevokeUserSessionsApiArg>({
        query: (queryArg) => ({ url: `/admin/users/${queryArg.id}/sessions`, method: 'DELETE' }),
        invalidatesTags: ['users'],
      }),
      getSetPasswordPage: build.query<GetSetPasswordPageApiResponse, GetSetPasswordPageApiArg>({
        query: (queryArg) => ({
          url: `/set-password`,
          params: {
            token: queryArg.token,
          },
        }),
        providesTags: ['pages'],
      }),
      submitSetPasswordPage: build.mutation<
        SubmitSetPasswordPageApiResponse,
        SubmitSetPasswordPageApiArg
      >({
        query: (queryArg) => ({
          url: `/set-password`,
          method: 'POST',
          body: queryArg.body,
          params: {
            token: queryArg.token,
          },
        }),
        invalidatesTags: ['pages'],
      }),
      getOpenReportPage: build.query<GetOpenReportPageApiResponse, GetOpenReportPageApiArg>({
        query: (queryArg) => ({ url: `/open/reports/${queryArg.id}` }),
        providesTags: ['pages'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 The database responds */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type ListReportsApiResponse = /** status 200 Up to 50 reports, newest first */ ReportPage;
export type ListReportsApiArg = {
  site?: string;
  module?: string;
  status?: ReportStatus;
  /** The inclusive lower bound of `reportedAt`. */
  from?: string;
  /** The exclusive upper bound of `reportedAt`. */
  to?: string;
  /** Part of a reference, label identifier or barcode, or a number such as #1042. */
  ref?: string;
  cursor?: string;
};
export type GetReportApiResponse = /** status 200 The report */ Report;
export type GetReportApiArg = {
  id: string;
};
export type CreateReportApiResponse =
  /** status 200 The existing report, unchanged */ Report | /** status 201 The new report */ Report;
export type CreateReportApiArg = {
  id: string;
  createReportRequest: CreateReportRequest;
};
export type EditReportApiResponse = /** status 200 The report */ Report;
export type EditReportApiArg = {
  id: string;
  editReportRequest: EditReportRequest;
};
export type DeleteReportApiResponse = unknown;
export type DeleteReportApiArg = {
  id: string;
};
export type AddCommentApiResponse =
  | /** status 200 The existing comment, unchanged */ Comment
  | /** status 201 The new comment */ Comment;
export type AddCommentApiArg = {
  id: string;
  commentRequest: CommentRequest;
};
export type ChangeStatusApiResponse = /** status 200 The report */ Report;
export type ChangeStatusApiArg = {
  id: string;
  statusChangeRequest: StatusChangeRequest;
};
export type UploadPhotoApiResponse =
  /** status 200 The existing photo, unchanged */ Photo | /** status 201 The new photo */ Photo;
export type UploadPhotoApiArg = {
  id: string;
  photoId: string;
  body: Blob;
};
export type DownloadPhotoApiResponse = /** status 200 The JPEG */ Blob;
export type DownloadPhotoApiArg = {
  id: string;
  photoId: string;
  size?: 'thumbnail';
};
export type LogInApiResponse = /** status 200 The tokens and the user */ LoginResult;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type RefreshSessionApiResponse = /** status 200 The session token */ RefreshResult;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type ForgotPasswordApiResponse = unknown;
export type ForgotPasswordApiArg = {
  forgotPasswordRequest: ForgotPasswordRequest;
};
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = {
  setPasswordRequest: SetPasswordRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type GetBootstrapApiResponse =
  /** status 200 The caller's company, sites, modules and preferences */ Bootstrap;
export type GetBootstrapApiArg = void;
export type UpdateSubscriptionsApiResponse = /** status 200 The caller's preferences */ Preferences;
export type UpdateSubscriptionsApiArg = {
  subscriptionChanges: SubscriptionChanges;
};
export type UpdateStatusEmailsApiResponse = /** status 200 The caller's preferences */ Preferences;
export type UpdateStatusEmailsApiArg = {
  statusEmails: StatusEmails;
};
export type GetOverviewApiResponse =
  /** status 200 The figures within the caller's scope */ Overview;
export type GetOverviewApiArg = {
  site?: string;
  /** The inclusive start of the period. */
  from: string;
  /** The exclusive end, at most 367 days after `from`. */
  to: string;
  timeZone?: string;
};
export type GetStatusCountsApiResponse =
  /** status 200 The counts within the caller's scope */ StatusCounts;
export type GetStatusCountsApiArg = {
  site?: string;
};
export type ExportReportsApiResponse = /** status 200 The file, streamed */ Blob;
export type ExportReportsApiArg = {
  site?: string;
  module?: string;
  status?: ReportStatus;
  /** The inclusive lower bound of `reportedAt`. */
  from?: string;
  /** The exclusive upper bound of `reportedAt`. */
  to?: string;
  /** Part of a reference, label identifier or barcode, or a number such as #1042. */
  ref?: string;
  format: 'xlsx' | 'csv';
  timeZone?: string;
};
export type DownloadReportPdfApiResponse = /** status 200 The PDF */ Blob;
export type DownloadReportPdfApiArg = {
  id: string;
  timeZone?: string;
};
export type ListModulesApiResponse = /** status 200 The modules in creation order */ AdminModule[];
export type ListModulesApiArg = void;
export type CreateModuleApiResponse = /** status 201 The module */ AdminModule;
export type CreateModuleApiArg = {
  moduleInput: ModuleInput;
};
export type UpdateModuleApiResponse = /** status 200 The module */ AdminModule;
export type UpdateModuleApiArg = {
  id: string;
  moduleUpdate: ModuleUpdate;
};
export type SetModuleActiveApiResponse = /** status 200 The module */ AdminModule;
export type SetModuleActiveApiArg = {
  id: string;
  moduleActivation: ModuleActivation;
};
export type DeleteModuleApiResponse = unknown;
export type DeleteModuleApiArg = {
  id: string;
};
export type ListSitesApiResponse = /** status 200 The sites by name */ Site[];
export type ListSitesApiArg = void;
export type CreateSiteApiResponse = /** status 201 The site */ Site;
export type CreateSiteApiArg = {
  siteInput: SiteInput;
};
export type UpdateSiteApiResponse = /** status 200 The site */ Site;
export type UpdateSiteApiArg = {
  id: string;
  siteChanges: SiteChanges;
};
export type DeleteSiteApiResponse = unknown;
export type DeleteSiteApiArg = {
  id: string;
};
export type ListTimeZonesApiResponse = /** status 200 IANA names in alphabetical order */ string[];
export type ListTimeZonesApiArg = void;
export type InviteUserApiResponse =
  /** status 201 The user and a link that is valid for 7 days */ Invitation;
export type InviteUserApiArg = {
  invitationInput: InvitationInput;
};
export type ListUsersApiResponse = /** status 200 The users by name */ AdminUser[];
export type ListUsersApiArg = void;
export type UpdateUserApiResponse = /** status 200 The user */ AdminUser;
export type UpdateUserApiArg = {
  id: string;
  userChanges: UserChanges;
};
export type CreatePasswordResetApiResponse =
  /** status 201 A link that is valid for 1 hour, or 7 days for an unaccepted invitation */ PasswordReset;
export type CreatePasswordResetApiArg = {
  id: string;
};
export type RevokeUserSessionsApiResponse = unknown;
export type RevokeUserSessionsApiArg = {
  id: string;
};
export type GetSetPasswordPageApiResponse = /** status 200 The form */ Blob;
export type GetSetPasswordPageApiArg = {
  token?: string;
};
export type SubmitSetPasswordPageApiResponse = /** status 200 The confirmation */ Blob;
export type SubmitSetPasswordPageApiArg = {
  token?: string;
  body: Blob;
};
export type GetOpenReportPageApiResponse = /** status 200 A page without report data */ Blob;
export type GetOpenReportPageApiArg = {
  id: string;
};
export type ErrorCode =
  | 'validation_failed'
  | 'invalid_transition'
  | 'unauthenticated'
  | 'invalid_credentials'
  | 'forbidden'
  | 'user_deactivated'
  | 'not_found'
  | 'report_changed'
  | 'report_locked'
  | 'module_changed'
  | 'module_has_reports'
  | 'gone'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'unavailable';
export type ErrorDetail = {
  /** The invalid value, such as `values.<fieldId>` or `cursor`. */
  path: string;
  /** The violated rule, such as `too_big` or `already_in_use`. */
  code: string;
  message: string;
};
export type ErrorBody = {
  code: ErrorCode;
  message: string;
  details?: ErrorDetail[];
};
export type ReportStatus = 'open' | 'in_progress' | 'resolved' | 'closed';
export type ReportSummary = {
  id: string;
  reportNumber: number;
  moduleId: string;
  moduleName: string;
  moduleIcon: string;
  siteId: string;
  siteName: string;
  authorId: string;
  authorName: string;
  reference: string | null;
  /** The value of the first filled choice field. */
  firstChoice: string | null;
  /** The first listed photo that has arrived. */
  thumbnailPhotoId: string | null;
  /** The lowercase text that `ref` matches, one value per line. */
  searchText: string;
  status: ReportStatus;
  revision: number;
  reportedAt: string;
};
export type ReportPage = {
  items: ReportSummary[];
  nextCursor: string | null;
};
export type LabelValues = {
  [key: string]: string;
};
export type FieldValue = string | number | boolean | string[];
export type FieldValues = {
  [key: string]: FieldValue;
};
export type FieldKind = 'text' | 'number' | 'choice' | 'date' | 'yesno' | 'barcode' | 'photos';
export type Field = {
  id: string;
  label: string;
  kind: FieldKind;
  required: boolean;
  options?: string[];
  min?: number;
  max?: number;
};
export type Photo = {
  id: string;
  reportId: string;
  /** The download path, relative to the API address. */
  remoteUrl: string;
  width: number;
  height: number;
  bytes: number;
};
export type Comment = {
  id: string;
  reportId: string;
  authorId: string;
  authorName: string;
  text: string;
  createdAt: string;
};
export type StatusChange = {
  id: string;
  reportId: string;
  /** The revision that this change produced. */
  revision: number;
  from: ReportStatus;
  to: ReportStatus;
  byId: string;
  byName: string;
  at: string;
};
export type ReportEdit = {
  id: string;
  /** The revision that this edit produced. */
  revision: number;
  at: string;
};
export type Report = {
  id: string;
  reportNumber: number;
  moduleId: string;
  moduleName: string;
  moduleIcon: string;
  siteId: string;
  siteName: string;
  authorId: string;
  authorName: string;
  reference: string | null;
  /** The value of the first filled choice field. */
  firstChoice: string | null;
  /** The first listed photo that has arrived. */
  thumbnailPhotoId: string | null;
  /** The lowercase text that `ref` matches, one value per line. */
  searchText: string;
  status: ReportStatus;
  revision: number;
  reportedAt: string;
  companyId: string;
  moduleVersion: number;
  labelValues: LabelValues;
  values: FieldValues;
  clockMismatch: boolean;
  createdAt: string;
  receivedAt: string;
  updatedAt: string;
  /** The fields of `moduleVersion`. */
  fields: Field[];
  /** Fields absent from the module's latest version. */
  removedFieldIds: string[];
  /** The listed photos that have arrived. */
  photos: Photo[];
  comments: Comment[];
  statusChanges: StatusChange[];
  edits: ReportEdit[];
};
export type CreateReportRequest = {
  reference?: string | null;
  /** An edit that omits them keeps the stored ones, unless it changes `reference`. */
  labelValues?: {
    [key: string]: string;
  };
  values: FieldValues;
  moduleId: string;
  moduleVersion: number;
  siteId: string;
  /** The device clock when the report was saved. */
  createdAt: string;
  /** The device clock at this attempt. */
  sentAt: string;
};
export type EditReportRequest = {
  reference?: string | null;
  /** An edit that omits them keeps the stored ones, unless it changes `reference`. */
  labelValues?: {
    [key: string]: string;
  };
  values: FieldValues;
  editId: string;
  baseRevision: number;
};
export type CommentRequest = {
  commentId: string;
  text: string;
};
export type StatusChangeRequest = {
  statusChangeId: string;
  baseRevision: number;
  to: ReportStatus;
};
export type Role = 'operator' | 'reviewer' | 'admin';
export type User = {
  id: string;
  authSubject: string;
  companyId: string;
  email: string;
  displayName: string;
  role: Role;
  siteIds: string[];
  active: boolean;
};
export type LoginResult = {
  sessionToken: string;
  refreshToken: string;
  user: User;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type RefreshResult = {
  sessionToken: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type ForgotPasswordRequest = {
  email: string;
};
export type SetPasswordRequest = {
  token: string;
  password: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type Company = {
  id: string;
  name: string;
};
export type Site = {
  id: string;
  name: string;
  timeZone: string;
};
export type Module = {
  id: string;
  name: string;
  icon: string;
  active: boolean;
  /** Grows with each change to `fields`. */
  version: number;
  fields: Field[];
};
export type Subscription = {
  siteId: string;
  moduleId: string;
};
export type Preferences = {
  /** Email on a status change of a report the user commented on. */
  onStatus: boolean;
  /** Email on a new report of these pairs. */
  subscriptions: Subscription[];
};
export type StatusTransitions = {
  open: ReportStatus[];
  in_progress: ReportStatus[];
  resolved: ReportStatus[];
  closed: ReportStatus[];
};
export type Bootstrap = {
  user: User;
  company: Company;
  /** The user's sites by name; all sites for an admin. */
  sites: Site[];
  /** Active and inactive modules, in creation order. */
  modules: Module[];
  preferences: Preferences;
  statusTransitions: StatusTransitions;
};
export type SubscriptionChanges = {
  siteId: string;
  moduleIds: string[];
  onNew: boolean;
};
export type StatusEmails = {
  onStatus: boolean;
};
export type Overview = {
  /** Reports that are open now, whenever they were reported. */
  openCount: number;
  /** Reports that are in progress now. */
  inProgressCount: number;
  /** From `reportedAt` to the resolution, over the period's resolved and closed reports. */
  medianResolutionMs: number | null;
  /** Not limited to the period. */
  oldestOpenReport: {
    id: string;
    reportedAt: string;
  } | null;
  /** Reports of the period. */
  totalCount: number;
  /** Every day of the period in `timeZone`, oldest first. */
  days: {
    date: string;
    count: number;
  }[];
  /** The modules that have reports in the period, highest count first. */
  modules: {
    moduleId: string;
    name: string;
    icon: string;
    count: number;
  }[];
};
export type StatusCounts = {
  /** Reports that are open now, whenever they were reported. */
  openCount: number;
  /** Reports that are in progress now. */
  inProgressCount: number;
};
export type AdminModule = {
  id: string;
  name: string;
  icon: string;
  active: boolean;
  /** Grows with each change to `fields`. */
  version: number;
  fields: Field[];
  /** Grows with each change, including those that keep `version`. */
  revision: number;
  /** Capped: 1000 means that many or more. */
  reportCount: number;
};
export type FieldInput = {
  id: string;
  label: string;
  kind: FieldKind;
  required: boolean;
  /** Choice fields only: at least 2, distinct regardless of case. */
  options?: string[];
  /** Number fields only. */
  min?: number | null;
  /** Number fields only. */
  max?: number | null;
};
export type ModuleInput = {
  name: string;
  /** A key of the app's icon catalogue. */
  icon: string;
  active: boolean;
  /** Array order is field order. */
  fields: FieldInput[];
};
export type ModuleUpdate = {
  name: string;
  /** A key of the app's icon catalogue. */
  icon: string;
  active: boolean;
  /** Array order is field order. */
  fields: FieldInput[];
  /** The `version` that the edit started from. */
  baseVersion: number;
  /** The `revision` that the edit started from, to detect any concurrent change. */
  baseRevision?: number;
};
export type ModuleActivation = {
  active: boolean;
};
export type SiteInput = {
  name: string;
  timeZone: string;
};
export type SiteChanges = {
  name?: string;
  timeZone?: string;
};
export type InvitationStatus = 'pending' | 'expired' | 'accepted';
export type AdminUser = {
  id: string;
  authSubject: string;
  companyId: string;
  email: string;
  displayName: string;
  role: Role;
  siteIds: string[];
  active: boolean;
  invitation: InvitationStatus;
};
export type Invitation = {
  user: AdminUser;
  setPasswordUrl: string;
};
export type InvitationInput = {
  displayName: string;
  role: Role;
  siteIds: string[];
  email: string;
};
export type UserChanges = {
  displayName?: string;
  role?: Role;
  siteIds?: string[];
  active?: boolean;
};
export type PasswordReset = {
  setPasswordUrl: string;
};
export const {
  useGetHealthQuery,
  useListReportsQuery,
  useGetReportQuery,
  useCreateReportMutation,
  useEditReportMutation,
  useDeleteReportMutation,
  useAddCommentMutation,
  useChangeStatusMutation,
  useUploadPhotoMutation,
  useDownloadPhotoQuery,
  useLogInMutation,
  useRefreshSessionMutation,
  useLogOutMutation,
  useForgotPasswordMutation,
  useSetPasswordMutation,
  useChangePasswordMutation,
  useGetBootstrapQuery,
  useUpdateSubscriptionsMutation,
  useUpdateStatusEmailsMutation,
  useGetOverviewQuery,
  useGetStatusCountsQuery,
  useExportReportsQuery,
  useDownloadReportPdfQuery,
  useListModulesQuery,
  useCreateModuleMutation,
  useUpdateModuleMutation,
  useSetModuleActiveMutation,
  useDeleteModuleMutation,
  useListSitesQuery,
  useCreateSiteMutation,
  useUpdateSiteMutation,
  useDeleteSiteMutation,
  useListTimeZonesQuery,
  useInviteUserMutation,
  useListUsersQuery,
  useUpdateUserMutation,
  useCreatePasswordResetMutation,
  useRevokeUserSessionsMutation,
  useGetSetPasswordPageQuery,
  useSubmitSetPasswordPageMutation,
  useGetOpenReportPageQuery,
} = injectedRtkApi;
