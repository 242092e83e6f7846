import type { Role } from '../users/users.schemas.js';
import type { ReportStatus } from './reportValues.schemas.js';

export type StatusTransitions = Record<ReportStatus, ReportStatus[]>;

const REVIEWER_TRANSITIONS: StatusTransitions = {
  open: ['in_progress', 'resolved'],
  in_progress: ['resolved'],
  resolved: ['closed', 'in_progress'],
  closed: [],
};

const TRANSITIONS_BY_ROLE: Record<Role, StatusTransitions> = {
  operator: { open: [], in_progress: [], resolved: [], closed: [] },
  reviewer: REVIEWER_TRANSITIONS,
  admin: { ...REVIEWER_TRANSITIONS, closed: ['open'] },
};

/** Maps each status to the statuses that `role` may set from it. */
export function getStatusTransitions(role: Role): StatusTransitions {
  return TRANSITIONS_BY_ROLE[role];
}
