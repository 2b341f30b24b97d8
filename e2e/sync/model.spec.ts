import fc from 'fast-check';

import type { Account } from '../../dev/api/accounts';
import { createActionItem } from '../../dev/api/actionItems';
import { createReport } from '../../dev/api/reports';
import { expect, test } from '../support/fixtures';
import { buildMutationInput, editArbitrary, type Edit } from './edits';
import {
  createSignedInDevice,
  NETWORK_FAULTS,
  type FaultyDevice,
  type NetworkFault,
} from './FaultyDevice';
import {
  expectOneEmailJobPerEvent,
  expectOneStatusChangePerMove,
  expectTextToBeAccountedFor,
  getVisibleData,
} from './invariants';

const RUN_COUNT = Number(process.env.SYNC_MODEL_RUN_COUNT ?? 5);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
// A run takes a second or two, so shrinking a failure would take many minutes.
const PARAMETERS = { numRuns: RUN_COUNT, seed: SEED, endOnFailure: true };

type Step =
  | { kind: 'edit'; edit: Edit }
  | { kind: 'injectFault'; fault: NetworkFault; delayCount: number }
  | { kind: 'scheduleCrash'; writeCount: number }
  | { kind: 'sync' | 'toggleNetwork' | 'restart' | 'expireToken' };

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  { weight: 14, arbitrary: fc.record({ kind: fc.constant('edit'), edit: editArbitrary }) },
  { weight: 5, arbitrary: fc.record({ kind: fc.constantFrom('sync', 'toggleNetwork') }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('restart', 'expireToken') }) },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constant('scheduleCrash'), writeCount: fc.nat(4) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('injectFault'),
      fault: fc.constantFrom(...NETWORK_FAULTS),
      delayCount: fc.nat(2),
    }),
  },
);

async function seedAccount({ api }: Account) {
  await createReport(api, {
    sections: ['Tools'],
    participants: { Ana: 'Red', Ben: 'Blue' },
    ideas: [['Ana', 'Add a mirror', 'Tools']],
  });
  await createActionItem(api, { status: 'todo', isAcknowledged: true });
  await createActionItem(api, { status: 'in_review' });
}

async function runStep(device: FaultyDevice, step: Step, revokedTokens: Set<string | null>) {
  switch (step.kind) {
    case 'edit':
      return device.enqueueMutations(buildMutationInput(device.state, step.edit));
    case 'sync':
      return device.worker.synchronize();
    case 'toggleNetwork':
      device.isOnline = !device.isOnline;
      return device.worker.synchronize();
    case 'restart':
      return device.launch();
    case 'injectFault':
      device.faults.push(...Array(step.delayCount).fill(undefined), step.fault);
      return;
    case 'scheduleCrash':
      device.storage.remainingWriteCount = step.writeCount;
      return;
    case 'expireToken': {
      const token = await device.tokenStorage.getToken();
      if (!revokedTokens.has(token)) await device.revokeToken();
      revokedTokens.add(token);
    }
  }
}

/** Does what the user would: reopens a crashed app, and signs in again when asked to. */
async function recoverDevice(device: FaultyDevice, account: Account) {
  while (device.storage.hasCrashed || !device.isSignedIn) {
    if (device.storage.hasCrashed) {
      device.storage.remainingWriteCount = Infinity;
      await device.launch();
    } else {
      await device.signIn(account);
    }
  }
}

async function drainQueue(device: FaultyDevice, account: Account) {
  device.clearFaults();
  await device.worker.synchronize();
  await recoverDevice(device, account);
  await device.worker.synchronize();
  expect(device.state.data.mutations).toEqual([]);
}

test.describe.configure({ timeout: 120_000 + RUN_COUNT * 20_000 });

test('two devices converge and lose no text under faults', async ({ backend, createAccount }) => {
  const stepsArbitrary = fc.array(fc.tuple(fc.nat(1), stepArbitrary), {
    minLength: 40,
    maxLength: 80,
  });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const account = await createAccount();
    await seedAccount(account);
    const createDevice = () => createSignedInDevice(backend.apiUrl, account);
    const devices = [await createDevice(), await createDevice()];
    const initialData = devices[0]!.state.data.snapshot;
    const revokedTokens = new Set<string | null>();

    for (const [deviceIndex, step] of steps) {
      await runStep(devices[deviceIndex]!, step, revokedTokens);
      await recoverDevice(devices[deviceIndex]!, account);
    }
    await Promise.all(devices.map((device) => drainQueue(device, account)));

    const serverData = (await createDevice()).state.data.snapshot;
    for (const device of devices) {
      await device.worker.synchronize();
      expect(getVisibleData(device.state.data.view)).toEqual(getVisibleData(serverData));
      await device.launch();
      expect(getVisibleData(device.state.data.view)).toEqual(getVisibleData(serverData));
      expect(device.state.unsavedChanges.map(({ errorCode }) => errorCode)).not.toContain(
        'color_taken',
      );
    }
    expectTextToBeAccountedFor(devices, serverData);
    expectOneStatusChangePerMove(devices, initialData, serverData);
    await expectOneEmailJobPerEvent(backend.databaseUrl, serverData.user!.id);
  });

  await fc.assert(property, PARAMETERS);
});

test('what one device shows offline is what the server stores', async ({
  backend,
  createAccount,
}) => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 30, maxLength: 60 });
  const property = fc.asyncProperty(editsArbitrary, async (edits) => {
    const account = await createAccount();
    await seedAccount(account);
    const device = await createSignedInDevice(backend.apiUrl, account);
    device.isOnline = false;
    for (const edit of edits) await device.enqueueMutations(buildMutationInput(device.state, edit));
    const offlineData = getVisibleData(device.state.data.view);

    await drainQueue(device, account);

    expect(device.state.toast.current).toBeNull();
    expect(getVisibleData(device.state.data.view)).toEqual(offlineData);
  });

  await fc.assert(property, PARAMETERS);
});
