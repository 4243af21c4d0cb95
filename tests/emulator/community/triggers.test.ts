import { getContentId } from '../../../domain/community/reports';
import { DAY_MS } from '../../../domain/time';
import { createCommunityFunctions } from '../../../functions/src/community/createCommunityFunctions';
import { fetchCommunityAreas, fetchNearbyTactics } from '../../../services/community/areas';
import { addComment, fetchCommentPage } from '../../../services/community/comments';
import { createFirestoreNotifier } from '../../../services/community/createFirestoreNotifier';
import { saveLike } from '../../../services/community/likes';
import {
  fetchNotificationPage,
  markNotificationsRead,
} from '../../../services/community/notifications';
import { fetchPost } from '../../../services/community/posts';
import { publishPost } from '../../../services/community/publishPost';
import { fetchRelations, saveRelationChange } from '../../../services/community/relations';
import { createFirestoreProject, createSharedCatch, MINNETONKA } from '../createFirestoreProject';

// Each test delivers the events itself, so that it can repeat or delay them as production does.

const POST_ID = 'ana_catch-1';
const POST_PATH = `posts/${POST_ID}`;
const UIDS = ['ana', 'ben', 'cy', 'dee'];

const project = await createFirestoreProject('triggers');
const { admin } = project;
const clients = Object.fromEntries(UIDS.map((uid) => [uid, project.signIn(uid)]));
const { ana, ben } = clients;
const triggers = createCommunityFunctions({ firestore: admin });

/** Runs write, and returns a function that delivers its event for path to the named trigger. */
async function captureEvent(triggerName, path, write) {
  const before = await admin.doc(path).get();
  await write();
  const after = await admin.doc(path).get();
  const data = triggerName.endsWith('Create') ? after : { before, after };
  return () => triggers[triggerName].run({ data, params: { postId: POST_ID } });
}

async function deliverEvent(capturedEvent) {
  const runTrigger = await capturedEvent;
  await runTrigger();
}

const shareCatch = (fields = {}) =>
  captureEvent('handlePostWrite', POST_PATH, () =>
    publishPost(ana, 'ana', createSharedCatch(fields)),
  );

const setLike = (uid, isLiked = true) =>
  captureEvent('handleLikeWrite', `${POST_PATH}/likes/${uid}`, () =>
    saveLike(clients[uid], uid, POST_ID, isLiked),
  );

const followAna = (uid) =>
  captureEvent('handleFollowWrite', `follows/${uid}_ana`, () =>
    saveRelationChange(clients[uid], uid, { kind: 'follow', anglerId: 'ana' }),
  );

const blockBen = () =>
  captureEvent('handleBlockCreate', 'blocks/ana_ben', () =>
    saveRelationChange(ana, 'ana', { kind: 'block', anglerId: 'ben' }),
  );

const captureComment = (commentId) =>
  captureEvent('handleCommentWrite', `${POST_PATH}/comments/${commentId}`, () => undefined);

async function reportContent(uids, commentId = null) {
  const change = {
    kind: 'report',
    reason: 'spam',
    target: { postId: POST_ID, commentId, authorId: 'ana' },
  };
  for (const uid of uids) {
    const path = `reports/${uid}_${getContentId(POST_ID, commentId)}`;
    await deliverEvent(
      captureEvent('handleReportCreate', path, () => saveRelationChange(clients[uid], uid, change)),
    );
  }
}

async function listNotifications() {
  return (await fetchNotificationPage(ana, 'ana', null)).items;
}

beforeEach(async () => {
  await project.reset(UIDS);
  await deliverEvent(shareCatch());
});
afterAll(() => project.close());

describe('likes and comments', () => {
  test('a repeated like event counts once', async () => {
    const likeEvent = await setLike('ben');
    await deliverEvent(likeEvent);
    await deliverEvent(likeEvent);

    expect(await fetchPost(ana, 'ana', POST_ID)).toMatchObject({ likeCount: 1 });
  });

  test('unsharing deletes them', async () => {
    await setLike('ben');
    await addComment(ben, 'ben', POST_ID, 'Nice fish');

    await deliverEvent(shareCatch({ shared: false }));

    expect(await admin.doc(POST_PATH).listCollections()).toEqual([]);
  });

  test('a late unshare event keeps only those of the newer post', async () => {
    await setLike('ben');
    const unshareEvent = await shareCatch({ shared: false });
    await shareCatch();
    await setLike('cy');

    await deliverEvent(unshareEvent);

    expect((await admin.collection(`${POST_PATH}/likes`).get()).docs.map(({ id }) => id)).toEqual([
      'cy',
    ]);
  });
});

describe('notifications', () => {
  test('a comment notifies the author of the post', async () => {
    await deliverEvent(captureComment(await addComment(ben, 'ben', POST_ID, 'Nice fish')));

    expect(await listNotifications()).toMatchObject([
      { kind: 'comment', actorName: 'ben', postId: POST_ID, commentText: 'Nice fish' },
    ]);
  });

  test("the author's own like notifies nobody", async () => {
    await deliverEvent(setLike('ana'));

    expect(await listNotifications()).toEqual([]);
  });

  test('a like event that arrives after its unlike leaves none', async () => {
    const likeEvent = await setLike('ben');
    await deliverEvent(setLike('ben', false));
    await deliverEvent(likeEvent);

    expect(await listNotifications()).toEqual([]);
  });

  test('a repeated event leaves a read notification read', async () => {
    const followEvent = await followAna('ben');
    await deliverEvent(followEvent);
    await markNotificationsRead(ana, 'ana');
    await deliverEvent(followEvent);

    expect(await listNotifications()).toMatchObject([{ kind: 'follow', isRead: true }]);
  });

  test('the Notifier tells the backlog from new messages', async () => {
    const messages = [];
    const notifier = createFirestoreNotifier({ getFirestore: () => ana });
    notifier.onMessage(({ notification, isBacklog }) =>
      messages.push([notification.kind, isBacklog]),
    );
    await deliverEvent(followAna('ben'));
    onTestFinished(notifier.register('ana'));
    await expect.poll(() => messages, { timeout: 20_000 }).toHaveLength(1);

    await deliverEvent(setLike('ben'));

    await expect
      .poll(() => messages, { timeout: 20_000 })
      .toEqual([
        ['follow', true],
        ['like', false],
      ]);
  });
});

describe('reports', () => {
  test('three users hide a post', async () => {
    await reportContent(['ben', 'cy', 'dee']);

    expect(await fetchPost(ben, 'ben', POST_ID)).toBeNull();
  });

  test('one user reporting three times and a second user do not', async () => {
    await reportContent(['ben', 'ben', 'ben', 'cy']);

    expect(await fetchPost(ben, 'ben', POST_ID)).toMatchObject({ hidden: false });
  });

  test('three users hide a comment and leave its post', async () => {
    await reportContent(
      ['ben', 'cy', 'dee'],
      await addComment(ana, 'ana', POST_ID, 'Buy my lures'),
    );

    expect((await fetchCommentPage(ben, POST_ID, null)).items).toEqual([]);
  });

  test('editing the catch leaves its post hidden', async () => {
    await reportContent(['ben', 'cy', 'dee']);

    await shareCatch({ caption: 'Edited' });

    expect(await fetchPost(ben, 'ben', POST_ID)).toBeNull();
  });

  test('sharing the catch again leaves its post hidden', async () => {
    await reportContent(['ben', 'cy', 'dee']);

    await deliverEvent(shareCatch({ shared: false }));
    await shareCatch();

    expect(await fetchPost(ben, 'ben', POST_ID)).toBeNull();
  });

  test('sharing the catch again keeps its earlier reports', async () => {
    await reportContent(['ben', 'cy']);
    await deliverEvent(shareCatch({ shared: false }));
    await shareCatch();

    await reportContent(['dee']);

    expect(await fetchPost(ben, 'ben', POST_ID)).toBeNull();
  });
});

describe('a block', () => {
  test("ends the blocked user's follow", async () => {
    await followAna('ben');

    await deliverEvent(blockBen());

    expect((await fetchRelations(ben, 'ben')).followeeIds).toEqual([]);
  });

  test("removes only the blocked user's notifications", async () => {
    await deliverEvent(setLike('ben'));
    await deliverEvent(setLike('cy'));

    await deliverEvent(blockBen());

    expect(await listNotifications()).toMatchObject([{ actorId: 'cy' }]);
  });

  test('whose event is late keeps a follow made after unblocking', async () => {
    const blockEvent = await blockBen();
    await saveRelationChange(ana, 'ana', { kind: 'unblock', anglerId: 'ben' });
    await followAna('ben');

    await deliverEvent(blockEvent);

    expect((await fetchRelations(ben, 'ben')).followeeIds).toEqual(['ana']);
  });
});

describe('area activity', () => {
  const MINNESOTA = { south: 43.5, north: 49, west: -97, east: -89.5 };

  test('lists the lure of a nearby catch', async () => {
    expect(await fetchNearbyTactics(ben, MINNETONKA, Date.now())).toEqual([
      { speciesId: 'walleye', catchCount: 1, lureTypes: [{ id: 'jerkbait', catchCount: 1 }] },
    ]);
  });

  test('moves with an edited catch', async () => {
    await deliverEvent(shareCatch({ sharedArea: { lat: 46.8, lon: -92.1 } }));

    expect(await fetchCommunityAreas(ben, MINNESOTA, Date.now())).toMatchObject([
      { lat: 46.8, lon: -92.1, catchCount: 1 },
    ]);
  });

  test.each([
    ['an unshared catch', { shared: false }],
    ['a catch from 32 days ago', { caughtAt: Date.now() - 32 * DAY_MS }],
    ['a catch outside the bounds', { sharedArea: { lat: 44.9, lon: -80 } }],
  ])('leaves out %s', async (_description, fields) => {
    await deliverEvent(shareCatch(fields));

    expect(await fetchCommunityAreas(ben, MINNESOTA, Date.now())).toEqual([]);
  });

  test('leaves out a hidden post', async () => {
    await deliverEvent(
      captureEvent('handlePostWrite', POST_PATH, () => reportContent(['ben', 'cy', 'dee'])),
    );

    expect(await fetchCommunityAreas(ben, MINNESOTA, Date.now())).toEqual([]);
  });
});
