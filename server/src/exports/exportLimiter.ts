import { RateLimitError } from '../http/errors.js';

/** An export runs one query at a time, so most of the connection pool stays free for uploads. */
export const MAX_EXPORTS_PER_INSTANCE = 4;
export const MAX_EXPORTS_PER_USER = 2;
const RETRY_AFTER_MS = 10_000;

/** Bounds the connections and memory that the exports of one server instance use. */
export class ExportLimiter {
  /** One entry for each running export. */
  private readonly userIds: string[] = [];

  async runExport(userId: string, task: () => Promise<void>): Promise<void> {
    const userExportCount = this.userIds.filter((id) => id === userId).length;
    if (
      this.userIds.length >= MAX_EXPORTS_PER_INSTANCE ||
      userExportCount >= MAX_EXPORTS_PER_USER
    ) {
      throw new RateLimitError(RETRY_AFTER_MS);
    }
    this.userIds.push(userId);
    try {
      await task();
    } finally {
      this.userIds.splice(this.userIds.indexOf(userId), 1);
    }
  }
}
