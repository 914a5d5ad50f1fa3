import { ApiError, audienceRequestSchema, updateProfileSchema } from '@upwell/contract';
import { assertAuthor } from '../fakeDatabase';
import {
  createPage,
  matchesSearch,
  parseRequest,
  toGroupSummary,
  toMemberSummary,
} from '../fakeResponses';

const WEB_APP_URL = 'https://upwell.example.com/app/';

export function expandAudience(
  database,
  { audience, inviteeIds = [], groupIds = [], excludedIds = [] },
) {
  if (audience === 'org') return { audience, inviteeIds: [], groupIds: [] };
  if (inviteeIds.some(id => !database.members.has(id)))
    throw ApiError.forFields({ inviteeIds: { code: 'unknown_member' } });
  if (groupIds.some(id => !database.groups.has(id)))
    throw ApiError.forFields({ groupIds: { code: 'unknown_group' } });
  const groupMemberIds = listGroupMemberIds(database, groupIds).filter(
    id => !excludedIds.includes(id),
  );
  return {
    audience,
    inviteeIds: [...new Set([...inviteeIds, ...groupMemberIds])].sort(),
    groupIds,
  };
}

function listGroupMemberIds(database, groupIds) {
  return [...new Set(groupIds.flatMap(id => database.groups.get(id).memberIds))];
}

function toSelection(database, { inviteeIds, groupIds }) {
  const groupMemberIds = listGroupMemberIds(database, groupIds);
  return {
    members: inviteeIds
      .filter(id => !groupMemberIds.includes(id))
      .map(id => toMemberSummary(database.members.get(id))),
    groups: groupIds.map(id => toGroupSummary(database.groups.get(id))),
    excludedIds: groupMemberIds.filter(id => !inviteeIds.includes(id)),
  };
}

export function createDirectoryRoutes({ database }, viewerId) {
  const viewer = database.members.get(viewerId);
  const getProfile = () => ({
    ...viewer,
    organization: { ...database.organization },
    webAppUrl: WEB_APP_URL,
  });
  const listMembersByName = () =>
    [...database.members.values()].sort((first, second) =>
      first.displayName.localeCompare(second.displayName),
    );

  function getQuestionAudience(questionId) {
    const question = database.findQuestion(viewerId, questionId);
    assertAuthor(viewerId, question);
    return toSelection(database, question);
  }

  return {
    getProfile,

    updateProfile(request) {
      Object.assign(viewer, parseRequest(updateProfileSchema, request));
      return getProfile();
    },

    listMembers(page = {}) {
      if (viewer.role !== 'admin') throw new ApiError('admin_only');
      return createPage(listMembersByName(), page, member => ({
        ...toMemberSummary(member),
        role: member.role,
      }));
    },

    searchDirectory({ q } = {}) {
      const members = listMembersByName().filter(
        member => q && matchesSearch(`${member.displayName} ${member.email}`, q),
      );
      const groups = [...database.groups.values()].filter(group =>
        q ? matchesSearch(group.name, q) : group.memberIds.includes(viewerId),
      );
      return { members: members.map(toMemberSummary), groups: groups.map(toGroupSummary) };
    },

    countAudience(request) {
      const audience = expandAudience(database, parseRequest(audienceRequestSchema, request));
      const inviteeIds = database.getInviteeIds(audience);
      return { inviteeCount: inviteeIds.length, includesViewer: inviteeIds.includes(viewerId) };
    },

    listRecentAudiences() {
      const selections = [...database.questions.values()]
        .filter(row => row.authorId === viewerId && row.audience === 'selected' && !row.isDeleted)
        .map(row => JSON.stringify(toSelection(database, row)))
        .reverse();
      return { items: [...new Set(selections)].slice(0, 3).map(json => JSON.parse(json)) };
    },

    listGroupMembers(groupId, page = {}) {
      const memberIds = database.groups.get(groupId)?.memberIds ?? [];
      return createPage(
        listMembersByName().filter(member => memberIds.includes(member.id)),
        page,
        toMemberSummary,
      );
    },

    getQuestionAudience,
    // The two differ only after a group changes, and the fake's groups never do.
    getQuestionSelection: getQuestionAudience,
  };
}
