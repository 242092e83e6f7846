import type {
  Comment,
  CommentRequest,
  CreateReportRequest,
  EditReportRequest,
  Photo,
  Report,
  Role,
  StatusChangeRequest,
  StatusTransitions,
  User,
} from '../../src/api/generatedApi';
import { validateFieldValue } from '../../src/domain/fieldValidation';
import { createLocalReport, listPhotoIds, replaceContent } from '../../src/domain/report';
import { ApiError, createValidationError, getOrThrow } from './ApiError';
import type { FakeDatabase } from './FakeDatabase';

export function getStatusTransitions(role: Role): StatusTransitions {
  if (role === 'operator') {
    return { open: [], in_progress: [], resolved: [], closed: [] };
  }
  return {
    open: ['in_progress', 'resolved'],
    in_progress: ['resolved'],
    resolved: ['closed', 'in_progress'],
    closed: role === 'admin' ? ['open'] : [],
  };
}

function describePhoto(reportId: string, id: string, file: Buffer): Photo {
  const remoteUrl = `/reports/${reportId}/photos/${id}`;
  return { id, reportId, remoteUrl, width: 1600, height: 1200, bytes: file.length };
}

function updateArrivedPhotos(database: FakeDatabase, report: Report): void {
  report.photos = listPhotoIds(report.values).flatMap((photoId) => {
    const file = database.photoFilesById.get(photoId);
    return file ? describePhoto(report.id, photoId, file) : [];
  });
  report.thumbnailPhotoId = report.photos[0]?.id ?? null;
}

function setContent(
  database: FakeDatabase,
  report: Report,
  { reference = null, labelValues = {}, values }: CreateReportRequest | EditReportRequest,
): void {
  for (const field of report.fields) {
    const errorCode = validateFieldValue(field, values[field.id]);
    if (errorCode) {
      throw createValidationError(`values.${field.id}`, errorCode);
    }
  }
  Object.assign(report, replaceContent(report, { reference, labelValues, values }));
  report.searchText = [reference, ...Object.values(labelValues)].join('\n').toLowerCase();
  updateArrivedPhotos(database, report);
}

function assertOpen(report: Report | undefined): void {
  if (report && report.status !== 'open') {
    throw new ApiError('report_locked');
  }
}

function assertCurrentRevision(report: Report, baseRevision: number): void {
  if (baseRevision !== report.revision) {
    throw new ApiError('report_changed');
  }
}

function incrementRevision(report: Report): { revision: number; at: string } {
  report.revision += 1;
  report.updatedAt = new Date().toISOString();
  return { revision: report.revision, at: report.updatedAt };
}

export function createReport(
  database: FakeDatabase,
  author: User,
  id: string,
  request: CreateReportRequest,
): Report {
  const { moduleId, moduleVersion: version, siteId, createdAt } = request;
  const fields = database.getFields(moduleId, version);
  const module = { ...getOrThrow(database.modules, moduleId), version, fields };
  const site = getOrThrow(database.sites, siteId);
  const content = { reference: null, labelValues: {}, values: {} };
  const report = {
    ...createLocalReport({ id, module, site, author, content }, createdAt),
    reportNumber: database.lastReportNumber + 1,
    receivedAt: new Date().toISOString(),
  };
  setContent(database, report, request);
  database.lastReportNumber = report.reportNumber;
  database.reports.set(id, report);
  return report;
}

export function editReport(database: FakeDatabase, report: Report, edit: EditReportRequest): void {
  if (report.edits.some(({ id }) => id === edit.editId)) {
    return;
  }
  assertOpen(report);
  assertCurrentRevision(report, edit.baseRevision);
  setContent(database, report, edit);
  report.edits = [...report.edits, { id: edit.editId, ...incrementRevision(report) }];
}

export function deleteReport(database: FakeDatabase, reportId: string): void {
  assertOpen(database.reports.get(reportId));
  database.reports.delete(reportId);
  database.deletedReportIds.add(reportId);
}

export function storePhoto(
  database: FakeDatabase,
  report: Report,
  id: string,
  file: Buffer,
): Photo {
  if (!listPhotoIds(report.values).includes(id)) {
    throw new ApiError('gone');
  }
  const storedFile = database.photoFilesById.get(id) ?? file;
  database.photoFilesById.set(id, storedFile);
  updateArrivedPhotos(database, report);
  return describePhoto(report.id, id, storedFile);
}

export function addComment(
  report: Report,
  author: User,
  { commentId, text }: CommentRequest,
): Comment {
  const comment = {
    id: commentId,
    reportId: report.id,
    authorId: author.id,
    authorName: author.displayName,
    text,
    createdAt: new Date().toISOString(),
  };
  report.comments = [...report.comments, comment];
  return comment;
}

export function changeStatus(
  report: Report,
  user: User,
  { statusChangeId: id, baseRevision, to }: StatusChangeRequest,
): void {
  if (report.statusChanges.some((change) => change.id === id)) {
    return;
  }
  assertCurrentRevision(report, baseRevision);
  if (!getStatusTransitions(user.role)[report.status].includes(to)) {
    throw new ApiError('invalid_transition');
  }
  const actor = { byId: user.id, byName: user.displayName };
  const change = { id, reportId: report.id, from: report.status, to, ...actor };
  report.statusChanges = [...report.statusChanges, { ...change, ...incrementRevision(report) }];
  report.status = to;
}
