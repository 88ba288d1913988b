import {act, screen, waitFor} from '@testing-library/react-native';
import {pressControl} from '../../../test/actions';
import {
  createItems,
  createList,
  createUserSummary,
} from '../../../test/listFactories';
import {renderAppWithLists, renderListDetail} from '../../../test/renderLists';
import {SHARE_URL} from '../../../test/server/listRoutes';
import {
  createActivity,
  createNotification,
  createProfile,
} from '../../../test/socialFactories';
import {navigationRef} from '../../navigation/navigationRef';
import {toListPreview} from '../../utils/lists';

const UNAVAILABLE = 'This list isn’t available';

describe('the share link', () => {
  it('leaves a private list private if the user cancels', async () => {
    const list = createList();
    const {lists} = await renderListDetail(list);

    await pressControl('Share link');
    await pressControl('Cancel');

    expect(lists.get(list.id).visibility).toBe('private');
  });

  it('is created after a confirmation, and goes to the share sheet', async () => {
    const {platform} = await renderListDetail(createList());

    await pressControl('Share link');
    await pressControl('Create link');
    await pressControl('Share');

    expect(platform.share.shareLink).toHaveBeenCalledWith({
      url: SHARE_URL,
      title: 'Date night',
    });
  });

  it('leaves a collaborator’s screen when the owner turns it off', async () => {
    const list = createList({
      role: 'collaborator',
      visibility: 'link',
      share_url: SHARE_URL,
    });
    const {changeListElsewhere} = await renderListDetail(list);
    await pressControl('Share link');
    await screen.findByText(SHARE_URL);

    await changeListElsewhere(list, {visibility: 'private', share_url: null});

    await waitFor(() =>
      expect(screen.queryByText('Copy link')).not.toBeOnTheScreen(),
    );
  });

  it('can be copied once an offline request for it has synced', async () => {
    const {platform, setOnline} = await renderListDetail(createList());
    await setOnline(false);
    await pressControl('Share link');
    await pressControl('Create link');
    expect(screen.getByRole('button', {name: 'Copy link'})).toBeDisabled();

    await setOnline(true);
    await pressControl('Copy link');

    expect(platform.clipboard.copyText).toHaveBeenCalledWith(SHARE_URL);
  });
});

describe('members', () => {
  it('invites the chosen friends', async () => {
    const list = createList();
    const profiles = [
      createProfile(),
      createProfile({display_name: 'Jon Abara'}),
    ];
    const {lists} = await renderListDetail(list, {profiles});

    await pressControl('Invite');
    await pressControl(/Jon Abara/, 'checkbox');
    await pressControl('Invite 1 friend');

    expect(lists.get(list.id).members).toMatchObject([
      {user: {id: profiles[1].id}},
    ]);
  });

  it('offers the friends after a start without a connection', async () => {
    const list = createList();
    const {restartApp, setOnline} = await renderListDetail(list, {
      profiles: [createProfile()],
    });
    await setOnline(false);
    await restartApp();
    await pressControl('Lists');
    await pressControl(new RegExp(list.name));

    await pressControl('Invite');

    expect(
      await screen.findByRole('checkbox', {name: /Maya Reyes/}),
    ).toBeVisible();
  });

  it('offers nobody past 20 collaborators', async () => {
    const members = Array.from({length: 20}, () => ({
      user: createUserSummary(),
      status: 'active' as const,
    }));
    await renderListDetail(createList({members}), {
      profiles: [createProfile()],
    });

    await pressControl('Invite');

    expect(await screen.findByRole('checkbox')).toBeDisabled();
  });

  it('lets the owner remove a collaborator', async () => {
    const list = createList({
      members: [
        {user: createUserSummary({display_name: 'Jon'}), status: 'active'},
      ],
    });
    const {lists} = await renderListDetail(list);

    await pressControl('More actions');
    await pressControl('People');
    await pressControl('Remove Jon');
    await pressControl('Remove from list');

    expect(lists.get(list.id).members).toEqual([]);
  });

  it('offers a collaborator none of the owner’s actions', async () => {
    await renderListDetail(createList({role: 'collaborator'}));
    expect(screen.queryByText(/^(Invite|Share link)$/)).toBeNull();

    await pressControl('More actions');

    expect(screen.queryByText(/^(Edit|Delete) list$/)).toBeNull();
  });

  it('lets a collaborator leave', async () => {
    await renderListDetail(createList({role: 'collaborator'}));

    await pressControl('More actions');
    await pressControl('Leave list');
    await pressControl('Leave');

    expect(await screen.findByText('Make your first list')).toBeVisible();
  });
});

describe('an invitation', () => {
  async function renderInvitation() {
    const list = createList({role: 'invitee', items: createItems('Aito')});
    const notifications = [
      createNotification({
        type: 'list_invite',
        ref_id: list.id,
        list: toListPreview(list),
      }),
    ];
    const app = await renderAppWithLists([list], {notifications});
    await pressControl(/^Notifications/);
    return {...app, list};
  }

  it('is accepted offline, and sent on reconnection', async () => {
    const {list, lists, setOnline} = await renderInvitation();
    await screen.findByText('Accept');
    await setOnline(false);

    await pressControl(/^Accept/);
    expect(screen.getByText('Accepted the invitation')).toBeVisible();
    await setOnline(true);

    expect(lists.get(list.id).role).toBe('collaborator');
  });

  it('marks its notification read when it is answered offline', async () => {
    const {setOnline} = await renderInvitation();
    await screen.findByLabelText('Unread');
    await setOnline(false);

    await pressControl(/^Decline/);

    await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
  });

  it.each([
    ['its read mark is sent', 'POST /notifications/{id}/read'],
    ['the history is read again', 'GET /notifications'],
  ])('keeps showing the sent answer until %s', async (_, route) => {
    const {server, setOnline} = await renderInvitation();
    await screen.findByText('Accept');
    await setOnline(false);
    await pressControl(/^Accept/);
    server.requests.length = 0;
    const releaseResponse = server.delayNextResponse(route);

    await setOnline(true);
    await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));

    expect(screen.getByText('Accepted the invitation')).toBeVisible();
    await act(async () => releaseResponse());
  });

  it('marks its notification read when it is answered offline in List detail', async () => {
    const {list, setOnline} = await renderInvitation();
    await screen.findByLabelText('Unread');
    await act(async () =>
      navigationRef.navigate('ListDetail', {listId: list.id}),
    );
    await screen.findByText('Aito');
    await setOnline(false);

    await pressControl(/^Decline/);

    await screen.findByText(/invited you to/);
    await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
  });

  it('opens a preview that becomes editable once it is accepted', async () => {
    await renderInvitation();
    await pressControl(/invited you to/);
    await screen.findByText('Aito');
    expect(screen.queryByLabelText('Add places')).toBeNull();

    await pressControl(/^Accept/);

    expect(await screen.findByLabelText('Add places')).toBeVisible();
  });
});

describe('live updates', () => {
  it('downloads only the list that changed', async () => {
    const list = createList();
    const {server, changeListElsewhere} = await renderListDetail(list);
    server.requests.length = 0;

    await changeListElsewhere(list, {items: createItems('Aito')});

    expect(await screen.findByText('Aito')).toBeVisible();
    expect(server.requests.map(({route}) => route)).toEqual([
      `GET /lists/${list.id}`,
    ]);
  });

  it('ignores a response that a newer one has overtaken', async () => {
    const list = createList();
    const {server, changeListElsewhere} = await renderListDetail(list);
    const releaseResponse = server.delayNextResponse('GET /lists/{id}');
    await changeListElsewhere(list, {name: 'Older'});
    await changeListElsewhere(list, {name: 'Newer'});

    await act(async () => releaseResponse());

    expect(await screen.findByRole('heading', {name: 'Newer'})).toBeVisible();
  });

  it('closes the screen and its sheet when access ends', async () => {
    const list = createList({role: 'collaborator'});
    const {changeListElsewhere} = await renderListDetail(list);
    await pressControl('More actions');
    await pressControl('People');

    await changeListElsewhere(list, null);

    expect(await screen.findByText(UNAVAILABLE)).toBeVisible();
  });
});

describe('a friend’s list', () => {
  async function renderFeed() {
    const actor = createProfile();
    const list = createList({
      role: 'viewer',
      owner: actor,
      items: createItems('Aito'),
    });
    const activity = [
      createActivity({
        type: 'list_created',
        actor,
        place: null,
        list: toListPreview(list),
      }),
    ];
    const app = await renderAppWithLists([list], {activity, profiles: [actor]});
    await pressControl('Social', 'tab');
    return {...app, list};
  }

  it('opens read-only from Friend Profile', async () => {
    await renderFeed();
    await pressControl(/made a list/);
    await pressControl('Lists', 'radio');

    await pressControl(/Date night/);

    expect(
      await screen.findByRole('button', {name: 'Save Aito'}),
    ).toBeVisible();
    expect(screen.queryByLabelText(/Add places|Options for/)).toBeNull();
  });

  it('leaves the open screen when the friendship ends', async () => {
    const {list, lists, platform} = await renderFeed();
    await pressControl(/Date night/);
    await screen.findByText('Aito');

    lists.delete(list.id);
    await platform.socket.emitEvent({
      type: 'friendship.changed',
      user_id: list.owner.id,
    });

    expect(await screen.findByText(UNAVAILABLE)).toBeVisible();
  });

  it('is reported with its owner', async () => {
    const {list, server} = await renderFeed();
    await pressControl(/Date night/);

    await pressControl('More actions');
    await pressControl('Report list');
    await pressControl('Spam');
    await pressControl('Send report');

    expect(server.getRequests('POST /reports')[0].body).toMatchObject({
      user_id: list.owner.id,
      list_id: list.id,
    });
  });
});
