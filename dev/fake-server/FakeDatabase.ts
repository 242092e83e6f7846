import { randomUUID } from 'node:crypto';
import type {
  AdminModule,
  AdminUser,
  Company,
  Field,
  FieldInput,
  ModuleInput,
  Preferences,
  Report,
  Site,
} from '../../src/api/generatedApi';
import { ApiError, getOrThrow } from './ApiError';

export type StoredModule = Omit<AdminModule, 'reportCount'>;
export type NewUser = Pick<AdminUser, 'email' | 'displayName'> & Partial<AdminUser>;

function convertFieldInput({ min, max, ...field }: FieldInput): Field {
  return { ...field, min: min ?? undefined, max: max ?? undefined };
}

/** The data of one company. Tests may read and change the maps and their values directly. */
export class FakeDatabase {
  readonly company: Company = { id: randomUUID(), name: 'Example Logistics' };
  readonly sites = new Map<string, Site>();
  readonly users = new Map<string, AdminUser>();
  readonly modules = new Map<string, StoredModule>();
  readonly reports = new Map<string, Report>();
  readonly deletedReportIds = new Set<string>();
  readonly photoFilesById = new Map<string, Buffer>();
  readonly preferencesByUserId = new Map<string, Preferences>();
  readonly passwordsByUserId = new Map<string, string>();
  lastReportNumber = 1000;
  private readonly fieldsByModuleVersion = new Map<string, Field[]>();

  addSite(name: string, timeZone = 'Europe/Paris'): Site {
    const site = { id: randomUUID(), name, timeZone };
    this.sites.set(site.id, site);
    return site;
  }

  addUser(newUser: NewUser): AdminUser {
    const user: AdminUser = {
      id: randomUUID(),
      authSubject: randomUUID(),
      companyId: this.company.id,
      role: 'operator',
      siteIds: [],
      active: true,
      invitation: 'accepted',
      ...newUser,
    };
    this.users.set(user.id, user);
    this.preferencesByUserId.set(user.id, { onStatus: false, subscriptions: [] });
    return user;
  }

  /** Creates a module, or replaces the one with `id`. A change to the fields adds a version. */
  saveModule(
    { name, icon, active, ...input }: ModuleInput,
    id: string = randomUUID(),
  ): StoredModule {
    const fields = input.fields.map(convertFieldInput);
    const previous = this.modules.get(id) ?? { version: 0, revision: 0, fields: null };
    const hasSameFields = JSON.stringify(previous.fields) === JSON.stringify(fields);
    const version = hasSameFields ? previous.version : previous.version + 1;
    const module = { id, name, icon, active, fields, version, revision: previous.revision + 1 };
    this.modules.set(id, module);
    this.fieldsByModuleVersion.set(`${id}:${version}`, fields);
    return module;
  }

  getFields(moduleId: string, version: number): Field[] {
    return getOrThrow(this.fieldsByModuleVersion, `${moduleId}:${version}`);
  }

  /** Throws `gone` for a deleted report, also when the delete arrived before the report. */
  getReport(reportId: string): Report {
    if (this.deletedReportIds.has(reportId)) {
      throw new ApiError('gone');
    }
    return getOrThrow(this.reports, reportId);
  }

  listReports(): Report[] {
    return [...this.reports.values()];
  }
}
