import { randomUUID } from 'node:crypto';

import { createSyncClient, type PartTransfer, type SyncClient, type SyncSession } from '@/api/syncClient';
import type { ChangeEvent } from '@/api/syncSchemas';
import type { FileStore } from '@/device/FileStore';

import { createFakeSyncNetwork } from '../fakes/syncServer/createFakeSyncNetwork';
import { createFakeSyncServer, type FakeSyncServer } from '../fakes/syncServer/createFakeSyncServer';
import { computeSha256 } from '../fakes/syncServer/fakeAccount';
import { registerCleanup } from '../support/cleanups';
import { createTestAdapters } from '../support/createTestAdapters';
import { startServer, type TestServer } from '../support/startServer';
import { createContent, createVersion } from '../support/sync/createVersion';
import { waitUntil } from '../support/waitUntil';

const QUOTA_BYTES = 1_000;

describe.each(['fake', 'real'])('the %s server', (kind) => {
  let server: FakeSyncServer | TestServer;
  let client: SyncClient;
  let files: FileStore;
  let email: string;
  let session: SyncSession;

  async function signIn(address: string) {
    await client.requestCode(address);
    return client.signIn(address, await server.readCode(address));
  }

  async function createTransfer(text: string): Promise<PartTransfer> {
    const bytes = new TextEncoder().encode(text);
    const id = randomUUID();
    const fileUri = `${files.cacheUri}/${id}`;
    await files.writeBytes(fileUri, bytes);
    const file = { filename: 'note.txt', mime: 'text/plain', sizeBytes: bytes.length, sha256: computeSha256(bytes) };
    return { part: { id, kind: 'text', ...file }, fileUri };
  }

  function subscribe(): (ChangeEvent | 'unauthorized' | 'closed')[] {
    const events: ReturnType<typeof subscribe> = [];
    const onClose = (isUnauthorized: boolean) => events.push(isUnauthorized ? 'unauthorized' : 'closed');
    registerCleanup(client.subscribeToChanges(session.token, { onChange: (event) => events.push(event), onClose }));
    return events;
  }

  beforeAll(async () => {
    server =
      kind === 'fake'
        ? Object.assign(createFakeSyncServer(), { quotaBytes: QUOTA_BYTES })
        : await startServer({ environment: { SHEAF_ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTES) } });
  }, 120_000);

  afterAll(async () => {
    if ('stop' in server) await server.stop();
  });

  beforeEach(async () => {
    const adapters = await createTestAdapters();
    files = adapters.files;
    const network =
      'stop' in server ? adapters.network : createFakeSyncNetwork(server, files, adapters.fakes.connection);
    client = createSyncClient(network, `${server.url}/`);
    email = `${randomUUID()}@example.com`;
    session = await signIn(email);
  });

  test('an address names the same account in any case', async () => {
    expect(await signIn(` ${email.toUpperCase()} `)).toMatchObject({ email, syncEpoch: session.syncEpoch });
  });

  test('a wrong code is invalid, and a used one has expired', async () => {
    await client.requestCode(email);
    const code = await server.readCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    await expect(client.signIn(email, wrongCode)).rejects.toMatchObject({ code: 'syncCodeInvalid' });
    await client.signIn(email, code);
    await expect(client.signIn(email, code)).rejects.toMatchObject({ code: 'syncCodeExpired' });
  });

  test('a pushed version is pulled unchanged', async () => {
    const transfer = await createTransfer('Rent');
    const reminder = {
      id: randomUUID(),
      type: 'payment',
      dueDate: '2027-01-31',
      offsetDays: 7,
      repeat: 'monthly',
    } as const;
    const version = createVersion(
      createContent({
        title: '租约 🏠 "A" \\ <b>',
        category: { id: randomUUID(), name: 'Straße', color: 'rose' },
        parts: [transfer.part],
        reminders: [{ ...reminder, label: 'Rent', done: false, completedThrough: '2027-01-31' }],
      }),
    );
    await client.uploadPart(session, transfer);
    expect(await client.pushRecord(session, version)).toEqual({ status: 'accepted', changeSequence: 1 });
    expect(await client.listChanges(session, 0)).toEqual({ records: [version], nextSince: 1, remainingCount: 0 });
  });

  test('a repeated push is accepted again', async () => {
    const version = createVersion();
    await client.pushRecord(session, version);
    expect(await client.pushRecord(session, version)).toEqual({ status: 'accepted', changeSequence: 2 });
  });

  test('a push that lacks a stored edit gets the stored version and changes nothing', async () => {
    const base = createVersion();
    const stored = createVersion(null, base);
    await client.pushRecord(session, stored);
    const result = await client.pushRecord(session, createVersion(createContent(), base));
    expect(result).toEqual({ status: 'conflict', record: stored });
    expect(await client.listChanges(session, 1)).toEqual({ records: [], nextSince: 1, remainingCount: 0 });
  });

  test('a push names the parts that must be uploaded first', async () => {
    const [uploaded, missing] = [await createTransfer('a'), await createTransfer('b')];
    await client.uploadPart(session, uploaded);
    const result = await client.pushRecord(
      session,
      createVersion(createContent({ parts: [uploaded.part, missing.part] })),
    );
    expect(result).toEqual({ status: 'missing_parts', partIds: [missing.part.id] });
  });

  test('a version whose history lacks its own edit is refused', async () => {
    const push = client.pushRecord(session, { ...createVersion(), editId: randomUUID() });
    await expect(push).rejects.toMatchObject({ code: 'syncRequestRefused' });
  });

  test('changes are paged, with each record once at its latest position', async () => {
    const [first, second] = [createVersion(), createVersion()];
    const edit = createVersion(createContent({ title: 'Edited' }), first);
    for (const version of [first, second, edit]) await client.pushRecord(session, version);
    expect(await client.listChanges(session, 0, 1)).toEqual({ records: [second], nextSince: 2, remainingCount: 1 });
    expect(await client.listChanges(session, 2, 1)).toEqual({ records: [edit], nextSince: 3, remainingCount: 0 });
  });

  test.each(['Rent', ''])('the upload %j is downloaded unchanged', async (text) => {
    const transfer = await createTransfer(text);
    await client.uploadPart(session, transfer);
    const fileUri = `${files.cacheUri}/download`;
    await client.downloadPart(session, { part: transfer.part, fileUri });
    expect(await files.computeSha256(fileUri)).toBe(transfer.part.sha256);
  });

  test('an upload that differs from its hash is refused', async () => {
    const { part } = await createTransfer('a');
    const upload = client.uploadPart(session, { ...(await createTransfer('b')), part });
    await expect(upload).rejects.toMatchObject({ code: 'syncOriginalDamaged' });
  });

  test('an upload over the quota is refused', async () => {
    const upload = client.uploadPart(session, await createTransfer('a'.repeat(QUOTA_BYTES + 1)));
    await expect(upload).rejects.toMatchObject({ code: 'syncQuotaExceeded', values: { filename: 'note.txt' } });
  });

  test('a part is kept until no record references it', async () => {
    const transfer = await createTransfer('Rent');
    const content = createContent({ parts: [transfer.part] });
    const [record, copy] = [createVersion(content), createVersion(content)];
    await client.uploadPart(session, transfer);
    for (const version of [record, copy, createVersion(null, record)]) await client.pushRecord(session, version);
    await client.downloadPart(session, transfer);
    await client.pushRecord(session, createVersion(null, copy));
    await expect(client.downloadPart(session, transfer)).rejects.toMatchObject({ code: 'syncFileNotFound' });
  });

  test('another account sees neither records nor parts', async () => {
    const transfer = await createTransfer('Rent');
    await client.uploadPart(session, transfer);
    await client.pushRecord(session, createVersion(createContent({ parts: [transfer.part] })));
    const otherSession = await signIn(`other-${email}`);
    expect((await client.listChanges(otherSession, 0)).records).toEqual([]);
    await expect(client.downloadPart(otherSession, transfer)).rejects.toMatchObject({ code: 'syncFileNotFound' });
  });

  test('a request with another epoch is told the current one', async () => {
    const pull = client.listChanges({ ...session, syncEpoch: randomUUID() }, 0);
    await expect(pull).rejects.toMatchObject({ code: 'syncEpochMismatch', values: { syncEpoch: session.syncEpoch } });
  });

  test('a pull from the largest cursor is empty', async () => {
    await client.pushRecord(session, createVersion());
    expect((await client.listChanges(session, Number.MAX_SAFE_INTEGER)).records).toEqual([]);
  });

  test('signing out revokes only that token', async () => {
    const otherSession = await signIn(email);
    await client.signOut(session.token);
    await expect(client.listChanges(session, 0)).rejects.toMatchObject({ code: 'syncUnauthorized' });
    expect(await client.listChanges(otherSession, 0)).toMatchObject({ records: [] });
  });

  test('deleting the account revokes every token and leaves no record', async () => {
    const otherSession = await signIn(email);
    await client.pushRecord(session, createVersion());
    await client.deleteAccount(session.token);
    await expect(client.listChanges(otherSession, 0)).rejects.toMatchObject({ code: 'syncUnauthorized' });
    expect((await client.listChanges(await signIn(email), 0)).records).toEqual([]);
  });

  test('the WebSocket announces the counter on connection and after a push', async () => {
    const events = subscribe();
    await waitUntil(() => expect(events).toEqual([{ changeSequence: 0, syncEpoch: session.syncEpoch }]));
    await client.pushRecord(session, createVersion());
    await waitUntil(() => expect(events[1]).toEqual({ changeSequence: 1, syncEpoch: session.syncEpoch }));
  });

  test('the WebSocket refuses a revoked token', async () => {
    await client.signOut(session.token);
    const events = subscribe();
    await waitUntil(() => expect(events).toEqual(['unauthorized']));
  });
});
