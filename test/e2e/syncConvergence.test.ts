import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { HOUR_MS } from '@/domain/calendar';
import { buildEntry } from '@/test/factories/records';
import { createPatient } from './support/accounts';
import { createSimulatedPhone, NETWORK_FAULTS, type SimulatedPhone } from './support/simulatedPhone';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'delete',
    'deleteAndUndo',
    'sync',
    'sync',
    'sync',
    'restart',
  ),
  isFirstPhone: fc.boolean(),
  entryIndex: fc.nat(),
  fault: fc.constantFrom(...NETWORK_FAULTS),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The versions of each entry that no later change was made from. One of them must be the final state. */
type LeafVersions = Map<string, Set<number | 'deleted'>>;

async function runStep(
  phone: SimulatedPhone,
  { action, entryIndex, fault }: Step,
  value: number,
  leafVersions: LeafVersions,
): Promise<void> {
  if (action === 'sync') return phone.sync(fault);
  if (action === 'restart') return phone.restart();

  const entries = await phone.listEntries();
  const entry = action === 'add' ? buildEntry({ value }) : entries[entryIndex % entries.length];
  if (!entry) return;
  const versions = leafVersions.get(entry.id) ?? new Set();
  leafVersions.set(entry.id, versions);
  versions.delete(entry.value);

  if (action === 'add' || action === 'edit') {
    await phone.store.saveRecords('entries', [{ ...entry, value }]);
    versions.add(value);
  } else {
    const restoreEntry = await phone.store.deleteRecord('entries', entry);
    if (action === 'deleteAndUndo') await restoreEntry();
    versions.add(action === 'delete' ? 'deleted' : entry.value);
  }
}

test('two phones converge through edits, deletions, lost responses, restarts and clock skew', async () => {
  const sqlJs = await initSqlJs();
  const skewArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS);
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 60 });

  const property = fc.asyncProperty(
    stepsArbitrary,
    skewArbitrary,
    skewArbitrary,
    async (steps, firstSkewMs, secondSkewMs) => {
      const patient = await createPatient();
      const firstPhone = await createSimulatedPhone(patient, sqlJs, firstSkewMs);
      const secondPhone = await createSimulatedPhone(patient, sqlJs, secondSkewMs);
      const leafVersions: LeafVersions = new Map();

      for (const [stepIndex, step] of steps.entries()) {
        await runStep(step.isFirstPhone ? firstPhone : secondPhone, step, 100 + stepIndex, leafVersions);
      }
      for (const phone of [firstPhone, secondPhone, firstPhone]) await phone.sync('none');

      const finalEntries = await firstPhone.listEntries();
      expect(await secondPhone.listEntries()).toEqual(finalEntries);
      expect(finalEntries.filter(({ id }) => !leafVersions.has(id))).toEqual([]);
      for (const [id, versions] of leafVersions) {
        const [finalVersion = 'deleted', ...duplicates] = finalEntries
          .filter((entry) => entry.id === id)
          .map((entry) => entry.value);
        expect([...versions]).toContain(finalVersion);
        expect(duplicates).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 20_270_108, numRuns: 25, endOnFailure: true });
});
