import { createFakeDevice } from '../stand-ins/fakeDevice';
import { createFakeServer } from '../stand-ins/fakeServer';

/** A fake server with four members and an admin, and a device on which Alice is signed in. */
export function createFixture() {
  const server = createFakeServer();
  const alice = server.addMember('Alice Archer');
  return {
    server,
    alice,
    bob: server.addMember('Bob Baker'),
    carol: server.addMember('Carol Chen'),
    dave: server.addMember('Dave Diaz'),
    admin: server.addMember('Erin Evans', { role: 'admin' }),
    device: createFakeDevice(server, alice),
  };
}

// Each returns the response. While the app is rendered, call them inside `act`.

export function postQuestion(member, fields = {}) {
  return member.createQuestion({
    title: 'How can we improve our meetings?',
    anonymous: false,
    audience: 'org',
    ...fields,
  });
}

export function postQuestionTo(member, invitees, fields = {}) {
  return postQuestion(member, {
    audience: 'selected',
    inviteeIds: invitees.map(invitee => invitee.id),
    ...fields,
  });
}

export function postAnswer(member, question, text = 'Send an agenda first.') {
  return member.createAnswer({
    questionId: question.id,
    text,
    termsVersion: question.termsVersion,
  });
}

/** Posts "Answer 1" to "Answer `count`", oldest first. */
export function postAnswers(member, question, count) {
  return Array.from({ length: count }, (_, index) =>
    postAnswer(member, question, `Answer ${index + 1}`),
  );
}

export function castVote(member, answer, value = 1) {
  return member.setVote(answer.id, { value });
}

export function postComment(member, answer, text = 'I agree.') {
  return member.createComment(answer.id, { text });
}

export const toPasswordGrant = ({ email, password }) => ({ grant: 'password', email, password });
