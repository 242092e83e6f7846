import { describe, expect, it } from 'vitest';
import { findReportById } from '../../src/reports/reportDetail.repository.js';
import { reportSchema } from '../../src/reports/reports.schemas.js';
import {
  createPhotoFixture,
  createReportFixture,
  fetchReport,
  patchReport,
  postComment,
  postStatus,
} from '../support/reportFactories.js';
import { database } from '../support/testServer.js';
import { addModuleVersion } from './adminChanges.js';

describe('GET /reports/{id}', () => {
  it("keeps the fields of the report's version after the module changes", async () => {
    const { reviewer, module, report, choiceField } = await createReportFixture();

    await addModuleVersion(module, [{ ...choiceField, label: 'Kind of damage' }]);

    expect((await fetchReport(reviewer, report)).fields).toEqual(module.fields);
  });

  it('marks a deleted field as removed, but not a renamed one', async () => {
    const { reviewer, module, report, choiceField, textField, photosField } =
      await createReportFixture();

    await addModuleVersion(module, [{ ...textField, label: 'Remark' }, photosField]);

    expect((await fetchReport(reviewer, report)).removedFieldIds).toEqual([choiceField.id]);
  });

  it('loads exactly the properties of the Report schema', async () => {
    const { operator, reviewer, report } = await createPhotoFixture();
    await patchReport(operator, report).expect(200);
    await postComment(reviewer, report).expect(201);
    await postStatus(reviewer, report, { baseRevision: 2 }).expect(200);

    const storedReport = await findReportById(database, report.id);

    expect(reportSchema.parse(storedReport)).toEqual(storedReport);
  });
});
