import { dashboardSchema, notificationPageSchema, questionSchema } from '@upwell/contract';
import { expect } from 'vitest';
import {
  castVote,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../../app/test/support/fixture';
import { describeContract } from './backends';

const listIds = async (member, query) =>
  (await member.listQuestions(query)).items.map(item => item.id);

describeContract(test => {
  test('only the asker sees the invitees of an anonymous question', async ({ alice, bob }) => {
    const question = await postQuestionTo(alice, [bob], { anonymous: true });
    expect(questionSchema.parse(question)).toMatchObject({
      authorLabel: 'Anonymous',
      isMine: true,
      inviteeIds: [bob.id],
      inviteeCount: 1,
      termsVersion: 1,
    });
    expect(await bob.getQuestion(question.id)).not.toHaveProperty('inviteeIds');
  });

  test('a new question is unread for invitees, not for its asker', async ({ alice, bob }) => {
    const question = await postQuestion(alice);
    expect(question.lastVisitedAt).not.toBeNull();
    expect((await bob.getQuestion(question.id)).lastVisitedAt).toBeNull();
  });

  test.for([
    [{ title: 'Hm?' }, { title: { code: 'too_short', limit: 5 } }],
    [{ closesAt: '2001-01-01T00:00:00Z' }, { closesAt: { code: 'past_date' } }],
    [{ audience: 'selected' }, { inviteeIds: { code: 'empty_audience' } }],
  ])('%j is a field error', async ([fields, fieldIssues], { alice }) => {
    await expect(postQuestion(alice, fields)).rejects.toMatchObject({
      code: 'invalid',
      fieldIssues,
    });
  });

  test('a repeated id gives the stored question, unless the content differs', async ({ alice }) => {
    const question = await postQuestion(alice);
    expect(await postQuestion(alice, { id: question.id })).toEqual(question);
    await expect(
      postQuestion(alice, { id: question.id, title: 'Another title' }),
    ).rejects.toMatchObject({ code: 'id_taken' });
  });

  test('an uninvited colleague has no access', async ({ alice, bob, carol }) => {
    const question = await postQuestionTo(alice, [bob]);
    await expect(carol.getQuestion(question.id)).rejects.toMatchObject({ code: 'no_access' });
  });

  test('the tabs list open questions by creation, then closed ones by closing', async ({
    alice,
    bob,
  }) => {
    const ids = [];
    for (let count = 0; count < 4; count++) ids.push((await postQuestion(alice)).id);
    await alice.closeQuestion(ids[3]);
    await alice.closeQuestion(ids[2]);
    expect(await listIds(bob, { tab: 'invited' })).toEqual([ids[1], ids[0]]);
    expect(await listIds(bob, { tab: 'closed' })).toEqual([ids[2], ids[3]]);
    expect(await listIds(alice, { tab: 'mine' })).toEqual([ids[1], ids[0], ids[2], ids[3]]);
  });

  test('search matches every word, in the title or the details', async ({ alice }) => {
    const question = await postQuestion(alice, { title: 'R&D + café?', details: 'Budget 100%' });
    await postQuestion(alice, { details: 'Budget 100%' });
    expect(await listIds(alice, { tab: 'mine', q: '100% CAFE r&d +' })).toEqual([question.id]);
  });

  test('a similar open question is found', async ({ alice }) => {
    const { id, title } = await postQuestion(alice);
    expect(await alice.findSimilarQuestions({ title: 'How do we improve our meetings?' })).toEqual({
      items: [{ id, title }],
    });
  });

  test('answers by others after a visit count as new', async ({ alice, bob }) => {
    const question = await postQuestion(alice);
    const visit = await bob.visitQuestion(question.id);
    await postAnswer(alice, question);
    await postAnswer(bob, question);
    expect(await bob.getQuestion(question.id)).toMatchObject({
      ...visit,
      answerCount: 2,
      newAnswerCount: 1,
    });
  });

  test('an answer written before the anonymity changed is refused', async ({ alice, bob }) => {
    const question = await postQuestion(alice, { anonymous: true });
    await alice.updateQuestion(question.id, { anonymous: false });
    await expect(postAnswer(bob, question)).rejects.toMatchObject({ code: 'terms_changed' });
  });

  test('the first answer locks the anonymity', async ({ alice }) => {
    const question = await postQuestion(alice);
    await postAnswer(alice, question);
    await expect(alice.updateQuestion(question.id, { anonymous: true })).rejects.toMatchObject({
      code: 'anonymity_locked',
    });
  });

  test('invitees read the dashboard after closing', async ({ alice, bob, carol }) => {
    const question = await postQuestionTo(alice, [bob, carol]);
    const answer = await postAnswer(bob, question);
    await castVote(alice, answer);
    await postComment(alice, answer);
    await expect(bob.getDashboard(question.id)).rejects.toMatchObject({
      code: 'results_not_ready',
    });

    await alice.closeQuestion(question.id);
    expect(dashboardSchema.parse(await bob.getDashboard(question.id))).toMatchObject({
      topAnswers: [{ id: answer.id, score: 1 }],
      participants: 1,
      invitees: 2,
      answers: 1,
      votes: 1,
      comments: 1,
      participationRate: 0.5,
    });
  });

  test('the four kinds of notification are listed newest first', async ({
    backend,
    alice,
    bob,
    carol,
  }) => {
    const question = await postQuestion(alice);
    await backend.waitForJobs();
    const answer = await postAnswer(bob, question);
    await castVote(alice, answer);
    await castVote(carol, answer);
    await postComment(carol, answer);
    await alice.closeQuestion(question.id);
    await backend.waitForJobs();

    expect(notificationPageSchema.parse(await bob.listNotifications({}))).toMatchObject({
      unreadCount: 4,
      items: [
        { type: 'closed', answerId: null },
        { type: 'comment', answerId: answer.id },
        { type: 'vote', count: 2 },
        { type: 'invite', questionTitle: question.title },
      ],
    });
  });

  test('notifications are marked read one by one, or all at once', async ({
    backend,
    alice,
    bob,
  }) => {
    for (let count = 0; count < 3; count++) await postQuestion(alice);
    await backend.waitForJobs();
    const [notification] = (await bob.listNotifications({})).items;
    expect(await bob.markNotificationsRead({ ids: [notification.id] })).toEqual({ unreadCount: 2 });
    expect(await bob.markNotificationsRead({})).toEqual({ unreadCount: 0 });
  });
});
