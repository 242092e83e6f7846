/** The columns of `ACCESS_TABLE`. Both deactivated users are within their grace period. */
export const CALLER_NAMES = [
  'anonymous',
  'author',
  'reviewer',
  'admin',
  'otherOperator',
  'otherSiteReviewer',
  'otherCompanyAdmin',
  'deactivatedAuthor',
  'deactivatedAdmin',
  'authorAfterGracePeriod',
];

/** The status that each caller gets for each operation's valid request. */
// prettier-ignore
export const ACCESS_TABLE = {
  getHealth:             [200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  logIn:                 [200, 200, 200, 200, 200, 200, 200, 403, 200, 403],
  refreshSession:        [200, 200, 200, 200, 200, 200, 200, 200, 200, 403],
  forgotPassword:        [204, 204, 204, 204, 204, 204, 204, 204, 204, 204],
  setPassword:           [204, 204, 204, 204, 204, 204, 204, 400, 204, 400],
  getSetPasswordPage:    [200, 200, 200, 200, 200, 200, 200, 410, 200, 410],
  submitSetPasswordPage: [200, 200, 200, 200, 200, 200, 200, 410, 200, 410],
  getOpenReportPage:     [200, 200, 200, 200, 200, 200, 200, 200, 200, 200],

  logOut:                [401, 204, 204, 204, 204, 204, 204, 204, 204, 403],
  changePassword:        [401, 204, 204, 204, 204, 204, 204, 403, 403, 403],
  getBootstrap:          [401, 200, 200, 200, 200, 200, 200, 403, 403, 403],
  updateSubscriptions:   [401, 403, 200, 200, 403, 404, 404, 403, 403, 403],
  updateStatusEmails:    [401, 403, 200, 200, 403, 200, 200, 403, 403, 403],

  createReport:          [401, 201, 201, 201, 201, 404, 404, 201, 201, 403],
  editReport:            [401, 200, 404, 404, 404, 404, 404, 200, 404, 403],
  deleteReport:          [401, 204, 404, 404, 404, 404, 404, 204, 404, 403],
  uploadPhoto:           [401, 201, 404, 404, 404, 404, 404, 201, 404, 403],
  addComment:            [401, 403, 201, 201, 403, 404, 404, 403, 201, 403],
  changeStatus:          [401, 403, 200, 200, 403, 404, 404, 403, 200, 403],

  listReports:           [401, 200, 200, 200, 200, 200, 200, 403, 403, 403],
  getReport:             [401, 200, 200, 200, 404, 404, 404, 403, 403, 403],
  downloadPhoto:         [401, 200, 200, 200, 404, 404, 404, 403, 403, 403],
  downloadReportPdf:     [401, 200, 200, 200, 404, 404, 404, 403, 403, 403],
  getOverview:           [401, 403, 200, 200, 403, 200, 200, 403, 403, 403],
  getStatusCounts:       [401, 403, 200, 200, 403, 200, 200, 403, 403, 403],
  exportReports:         [401, 403, 200, 200, 403, 200, 200, 403, 403, 403],

  listModules:           [401, 403, 403, 200, 403, 403, 200, 403, 403, 403],
  createModule:          [401, 403, 403, 201, 403, 403, 201, 403, 403, 403],
  updateModule:          [401, 403, 403, 200, 403, 403, 404, 403, 403, 403],
  setModuleActive:       [401, 403, 403, 200, 403, 403, 404, 403, 403, 403],
  deleteModule:          [401, 403, 403, 204, 403, 403, 404, 403, 403, 403],
  listSites:             [401, 403, 403, 200, 403, 403, 200, 403, 403, 403],
  createSite:            [401, 403, 403, 201, 403, 403, 201, 403, 403, 403],
  updateSite:            [401, 403, 403, 200, 403, 403, 404, 403, 403, 403],
  deleteSite:            [401, 403, 403, 204, 403, 403, 404, 403, 403, 403],
  listTimeZones:         [401, 403, 403, 200, 403, 403, 200, 403, 403, 403],
  listUsers:             [401, 403, 403, 200, 403, 403, 200, 403, 403, 403],
  inviteUser:            [401, 403, 403, 201, 403, 403, 404, 403, 403, 403],
  updateUser:            [401, 403, 403, 200, 403, 403, 404, 403, 403, 403],
  createPasswordReset:   [401, 403, 403, 201, 403, 403, 404, 403, 403, 403],
  revokeUserSessions:    [401, 403, 403, 204, 403, 403, 404, 403, 403, 403],
};
