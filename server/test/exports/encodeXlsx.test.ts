import { describe, expect, it, vi } from 'vitest';
import { encodeXlsx } from '../../src/exports/encodeXlsx.js';

describe('encodeXlsx', () => {
  it('lets the event loop run within a batch, so that compression keeps up', async () => {
    const row = { reportCells: [1], firstFieldIndex: 1, fieldCells: [] };
    const columns = [{ header: 'Report', type: 'number' }];
    const chunks = encodeXlsx({ columns, rowBatches: [Array(100).fill(row)] });
    const otherTask = vi.fn();
    setImmediate(otherTask);

    await chunks.next();

    expect(otherTask).toHaveBeenCalled();
  });
});
