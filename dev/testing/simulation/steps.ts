import * as fc from 'fast-check';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;

const REQUEST_FAULTS = [
  'offline',
  'lost_response',
  'internal_error',
  'captive_portal',
  'foreign_json',
  /** The request stays in flight until `releaseNetwork`, while the user goes on. */
  'delayed_request',
  'delayed_response',
  /** The client times out, and the server commits the request at `releaseNetwork`. */
  'late_request',
  'restart_before_commit',
  'restart_after_commit',
] as const;

export type RequestFault = (typeof REQUEST_FAULTS)[number] | 'none';

export interface WriteFault {
  kind: 'restart' | 'one_failure' | 'full_storage';
  /** Each write has two boundaries: one just before it and one just after it. */
  boundaryIndex: number;
}

/** Continues the draft if there is one. Without Save, the form is left as a draft. */
export interface FormAction {
  kind: 'fillForm';
  photoCount: number;
  /** The server rejects an invalid report with 400. */
  isValid: boolean;
  pressesSave: boolean;
}

/** Without Save, the form stays open while the app syncs. Saving it replaces the next action. */
export interface EditAction {
  kind: 'edit';
  reportIndex: number;
  addedPhotoCount: number;
  removedPhotoCount: number;
  pressesSave: boolean;
}

/** Each index is taken modulo the number of reports or of allowed statuses. */
export type UserAction =
  | FormAction
  | EditAction
  | { kind: 'delete' | 'comment' | 'retry'; reportIndex: number }
  | { kind: 'changeStatus' | 'changeStatusElsewhere'; reportIndex: number; statusIndex: number };

const PLAIN_EVENT_KINDS = [
  'restart',
  'goOffline',
  'goOnline',
  'returnToForeground',
  'releaseNetwork',
  'expireToken',
  'revokeSession',
] as const;

export type DeviceEvent =
  | { kind: (typeof PLAIN_EVENT_KINDS)[number] }
  | { kind: 'advanceTime' | 'shiftClock'; durationMs: number };

export interface Faults {
  /** For the step's requests, in order. Further requests succeed. */
  requestFaults: RequestFault[];
  writeFault: WriteFault | null;
}

export type Step = Faults & ({ action: UserAction } | { event: DeviceEvent });

const index = fc.nat(3);
const isUsuallyTrue = fc.nat(5).map((value) => value < 5);

const fillForm = fc.record({
  kind: fc.constant('fillForm'),
  photoCount: fc.nat(2),
  isValid: isUsuallyTrue,
  pressesSave: isUsuallyTrue,
});

const edit = fc.record({
  kind: fc.constant('edit'),
  reportIndex: index,
  addedPhotoCount: fc.nat(1),
  removedPhotoCount: fc.nat(1),
  pressesSave: fc.boolean(),
});

const statusChange = fc.record({
  kind: fc.constantFrom('changeStatus', 'changeStatusElsewhere'),
  reportIndex: index,
  statusIndex: index,
});

const otherAction = fc.record({
  kind: fc.constantFrom('delete', 'comment', 'retry'),
  reportIndex: index,
});

const userAction = fc.oneof(
  { weight: 2, arbitrary: fillForm },
  { weight: 4, arbitrary: edit },
  { weight: 2, arbitrary: statusChange },
  { weight: 3, arbitrary: otherAction },
);

const timeAdvance = fc.record({
  kind: fc.constant('advanceTime'),
  durationMs: fc.constantFrom(30 * SECOND_MS, 5 * MINUTE_MS, 3 * DAY_MS),
});

const clockShift = fc.record({
  kind: fc.constant('shiftClock'),
  durationMs: fc.constantFrom(-365 * DAY_MS, -10 * MINUTE_MS, 365 * DAY_MS),
});

const deviceEvent = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constantFrom(...PLAIN_EVENT_KINDS) }) },
  { weight: 1, arbitrary: timeAdvance },
  { weight: 1, arbitrary: clockShift },
);

const faults = {
  requestFaults: fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...REQUEST_FAULTS)), {
    maxLength: 4,
  }),
  writeFault: fc.option(
    fc.record({
      kind: fc.constantFrom('restart', 'one_failure', 'full_storage'),
      boundaryIndex: fc.oneof(fc.nat(8), fc.nat(40)),
    }),
    { freq: 2 },
  ),
};

const step = fc.oneof(
  { weight: 2, arbitrary: fc.record({ action: userAction, ...faults }) },
  { weight: 1, arbitrary: fc.record({ event: deviceEvent, ...faults }) },
);

/** Starts with a form, because most actions need a report. */
export const stepSequence: fc.Arbitrary<Step[]> = fc
  .tuple(fc.record({ action: fillForm, ...faults }), fc.array(step, { maxLength: 24, size: 'max' }))
  .map(([firstStep, otherSteps]) => [firstStep, ...otherSteps]);
