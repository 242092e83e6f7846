import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  changeServerStatus,
  createServerReport,
  getServerReport,
  startTestServer,
} from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  dismissSheet,
  fillInput,
  goBack,
  openTab,
  pressAndroidBack,
  pressButton,
  pressRadio,
  waitForTextRemoval,
} from '../../../dev/testing/steps';

async function openReport(signedInAs, reportOptions) {
  const server = await startTestServer();
  const { id } = createServerReport(server, reportOptions);
  const app = await renderApp({ server, signedInAs });
  app.openLink(`floortag://reports/${id}`);
  await screen.findByText('History');
  return { app, server, id };
}

describe('the content', () => {
  it('shows a placeholder for a photo that has not arrived', async () => {
    await openReport('reviewer', { photoCount: 1, hasPhotoFiles: false });

    expect(screen.getByText('Photo still to arrive')).toBeOnTheScreen();
  });

  it('names the values of the scanned label', async () => {
    await openReport('reviewer', { labelValues: { '10': 'L2611A' } });

    expect(screen.getByText('Lot')).toBeOnTheScreen();
    expect(screen.getByText('L2611A')).toBeOnTheScreen();
  });

  it('steps through the photos with the viewer’s buttons', async () => {
    await openReport('operator', { photoCount: 2 });
    await pressButton('View photo 1');

    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });
});

describe('the author', () => {
  async function saveEditAfterReviewHasStarted() {
    const { server, id } = await openReport('operator');
    await pressButton('Edit');
    await fillInput('Note', 'Dock 3');
    changeServerStatus(server, id, 'in_progress');
    await pressButton('Save changes');
    await screen.findByText(/^Your edit was not applied/);
  }

  it('edits an unsent report, which then arrives with the new content only', async () => {
    const app = await renderApp({ signedInAs: 'operator', isOffline: true });
    const { id } = await app.saveReport({ values: { Damage: 'Torn' } });
    app.openLink(`floortag://reports/${id}`);
    await pressButton('Edit');
    await pressRadio('Wet');
    await pressButton('Save changes');
    await screen.findByText('Saved');

    app.goOnline();

    await app.waitForEmptyOutbox();
    expect(getServerReport(app.server, id)).toMatchObject({ firstChoice: 'Wet', revision: 1 });
  });

  it('is asked before going back discards an edit', async () => {
    await openReport('operator');
    await pressButton('Edit');
    await fillInput('Note', 'Dock 3');

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dock 3');
  });

  it('still sees an edit that the server rejected', async () => {
    await saveEditAfterReviewHasStarted();

    expect(screen.getByText('Dock 3')).toBeOnTheScreen();
  });

  it('dismisses an edit that the server rejected', async () => {
    await saveEditAfterReviewHasStarted();

    await pressButton('Dismiss');

    await waitForTextRemoval(/^Your edit was not applied/);
    expect(screen.queryByText('Dock 3')).not.toBeOnTheScreen();
  });

  it('deletes a report, which leaves My reports', async () => {
    await openReport('operator');

    await pressButton('Delete');
    await pressButton('Delete report');

    await openTab('My reports');
    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  it('cannot change a report that is no longer open', async () => {
    await openReport('operator', { status: 'in_progress' });

    expect(screen.getByText(/^Read-only.*In progress/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });
});

describe('a status change', () => {
  it.each([
    ['open', 'In progress', 'Mark as in progress', 'in_progress'],
    ['resolved', 'Closed', 'Close the report', 'closed'],
    ['resolved', 'In progress', 'Mark as in progress', 'in_progress'],
  ])('leads from %s to %s', async (status, optionName, buttonName, expectedStatus) => {
    const { server, id } = await openReport('reviewer', { status });

    await pressButton('Change status');
    await pressRadio(optionName);
    await pressButton(buttonName);

    await waitFor(() => expect(getServerReport(server, id).status).toBe(expectedStatus));
  });

  it('offers only Resolved for a report in progress', async () => {
    await openReport('reviewer', { status: 'in_progress' });

    await pressButton('Resolve');

    expect(screen.getByRole('radio')).toHaveTextContent(/^Resolved/);
  });

  it('is pending while offline', async () => {
    const { app } = await openReport('reviewer');
    app.goOffline();

    await pressButton('Change status');
    await pressButton('Mark as in progress');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText(/^You changed .* to In progress/)).toBeOnTheScreen();
  });

  it('that loses a race still delivers its comment', async () => {
    const { server, id } = await openReport('reviewer');
    await pressButton('Change status');
    await fillInput('Comment', 'Carrier called');
    changeServerStatus(server, id, 'resolved');

    await pressButton('Mark as in progress');

    await screen.findByText('Report changed, reloaded');
    await waitFor(() =>
      expect(getServerReport(server, id)).toMatchObject({
        status: 'resolved',
        comments: [{ text: 'Carrier called' }],
      }),
    );
  });
});

describe('a comment', () => {
  it.each([
    ['Write a comment', '  '],
    ['At most 1000 characters, this has 1001', 'a'.repeat(1001)],
  ])('is rejected with "%s"', async (expectedMessage, text) => {
    await openReport('reviewer');
    await pressButton('Comment');
    await fillInput('Comment', text);

    await pressButton('Add comment');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows once after it was pending', async () => {
    const { server } = await openReport('reviewer');
    const releaseResponse = server.faults.holdResponses({ match: /comments$/ });
    await pressButton('Comment');
    await fillInput('Comment', 'Carrier called');
    await pressButton('Add comment');
    await screen.findByText('Pending');

    releaseResponse();

    await waitForTextRemoval('Pending');
    expect(screen.getAllByText('Carrier called')).toHaveLength(1);
  });

  it('is kept when its sheet is dismissed', async () => {
    await openReport('reviewer');
    await pressButton('Comment');
    await fillInput('Comment', 'Carrier called');

    dismissSheet('Add a comment');
    await pressButton('Comment');

    expect(screen.getByDisplayValue('Carrier called')).toBeOnTheScreen();
  });

  it('does not cover another report that a link opens', async () => {
    const { app, server } = await openReport('reviewer');
    const otherReport = createServerReport(server, { reference: 'PO-7' });
    await pressButton('Comment');

    app.openLink(`floortag://reports/${otherReport.id}`);

    await screen.findByText('PO-7');
    expect(screen.queryByText('Add a comment')).not.toBeOnTheScreen();
  });

  it('has a sheet that hides the report from screen readers', async () => {
    await openReport('reviewer');

    await pressButton('Comment');

    expect(screen.getByText('History', { includeHiddenElements: true })).not.toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('has a sheet that the back button closes without leaving the report', async () => {
      await openReport('reviewer');
      await pressButton('Comment');

      pressAndroidBack();

      expect(screen.queryByText('Add a comment')).not.toBeOnTheScreen();
      expect(screen.getByText('History')).toBeOnTheScreen();
    });
  }
});

describe('the PDF', () => {
  it('goes to the share sheet under the report’s number', async () => {
    const { app } = await openReport('reviewer');

    await pressButton('Share as PDF');

    await waitFor(() =>
      expect(app.adapters.sharing.sharedFiles).toEqual([
        { fileUri: expect.stringMatching(/report-1001\.pdf$/), mimeType: 'application/pdf' },
      ]),
    );
  });

  it('needs a connection', async () => {
    const { app } = await openReport('reviewer');
    app.goOffline();

    await pressButton('Share as PDF');

    expect(await screen.findByText('Share the PDF when you are online.')).toBeOnTheScreen();
  });

  it('is not shared after a server error', async () => {
    const { app, server } = await openReport('reviewer');
    server.faults.addFault('internal_error', { match: /\/pdf/ });

    await pressButton('Share as PDF');

    expect(await screen.findByText('PDF not created')).toBeOnTheScreen();
    expect(app.adapters.sharing.sharedFiles).toEqual([]);
  });
});
