import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { migrateStorage } from './migrateStorage';

test('stamps a new install with the current version and runs no migration', async () => {
  const storage = createMemoryStorage();
  const migration = vi.fn();

  await migrateStorage(storage, [migration]);

  expect(migration).not.toHaveBeenCalled();
  expect(storage.values.get('formatVersion')).toBe('2');
});

test('resumes at the migration that failed', async () => {
  const storage = createMemoryStorage([['formatVersion', '1']]);
  const migrations = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('Killed'))];
  await expect(migrateStorage(storage, migrations)).rejects.toThrow('Killed');

  await migrateStorage(storage, migrations);

  expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
});

test('refuses storage written by a later release', async () => {
  await expect(migrateStorage(createMemoryStorage([['formatVersion', '99']]))).rejects.toThrow(
    'version 99',
  );
});
