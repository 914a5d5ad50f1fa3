// Setup steps through the HTTP API. Each resolves to the response body, and throws on a refusal.

async function getBody(request) {
  const { status, text, body } = await request;
  if (status >= 300) throw new Error(`Expected a 2xx status, received ${status}: ${text}`);
  return body;
}

export function postQuestion(member, fields = {}) {
  const defaults = { title: 'How can we improve our meetings?', anonymous: false, audience: 'org' };
  return getBody(member.post('/questions', { ...defaults, ...fields }));
}

export function postQuestionTo(member, invitees, fields = {}) {
  const inviteeIds = invitees.map(invitee => invitee.id);
  return postQuestion(member, { audience: 'selected', inviteeIds, ...fields });
}

export function closeQuestion(member, question) {
  return getBody(member.post(`/questions/${question.id}/close`));
}

export function postAnswer(member, question, text = 'Send an agenda first.') {
  const { id: questionId, termsVersion } = question;
  return getBody(member.post('/answers', { questionId, text, termsVersion }));
}

export function castVote(member, answer, value = 1) {
  return getBody(member.put(`/answers/${answer.id}/vote`, { value }));
}

export function postComment(member, answer, text = 'I agree.') {
  return getBody(member.post(`/answers/${answer.id}/comments`, { text }));
}

/** Follows `nextCursor` to the end. `afterPage` runs between requests. */
export async function listAll(member, path, query = {}, afterPage = async () => {}) {
  const items = [];
  let cursor;
  do {
    const page = await getBody(member.get(path, { ...query, ...(cursor && { cursor }) }));
    items.push(...page.items);
    cursor = page.nextCursor;
    await afterPage();
  } while (cursor);
  return items;
}

export const getIds = items => items.map(item => item.id);
