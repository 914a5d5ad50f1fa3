import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import {
  EMPTY_SELECTION,
  isGroupMemberInvited,
  toggleGroup,
  toggleGroupMember,
  toggleMember,
} from '../../src/components/questionForm/audienceSelection';
import { findPreset, getPresetDate } from '../../src/components/questionForm/closingPresets';
import {
  DEFAULT_VALUES,
  toAudienceRequest,
  toUpdateRequest,
} from '../../src/components/questionForm/questionValues';
import { getClosingStatus } from '../../src/components/questions/closingStatus';
import { expandAudience } from '../stand-ins/routes/directoryRoutes';
import { createFixture } from '../support/fixture';

// A Monday, in the local time zone.
const NOW = new Date(2027, 0, 11, 12, 20);

describe('getClosingStatus', () => {
  test.each([
    ['Open', false, null],
    ['Closes in 10 min', true, new Date(2027, 0, 11, 12, 30)],
    ['Closes in 23 h', true, new Date(2027, 0, 12, 12, 0)],
    ['Closes Sun', false, new Date(2027, 0, 17, 23, 0)],
    ['Closes 18 Jan', false, new Date(2027, 0, 18, 9, 0)],
    ['Closed 11 Jan', false, NOW],
  ])('gives "%s"', (label, isNear, closingDate) => {
    const question = {
      status: 'open',
      closedAt: null,
      closesAt: closingDate?.toISOString() ?? null,
    };
    expect(getClosingStatus(question, NOW)).toEqual({ label, isNear });
  });
});

describe('closing presets', () => {
  test('a preset rounds up to a full UTC hour', () => {
    const closingDate = getPresetDate('threeDays', new Date('2027-01-11T12:20:00Z'));
    expect(closingDate.toISOString()).toBe('2027-01-14T13:00:00.000Z');
  });

  test('a preset chosen yesterday no longer describes its date', () => {
    const closesAt = getPresetDate('oneWeek', new Date(2027, 0, 10, 12, 20)).toISOString();
    expect(findPreset(closesAt, NOW)).toBeUndefined();
  });
});

test("after any taps, the checked rows of a group's sheet are exactly the people invited", () => {
  const { server, bob, carol, dave } = createFixture();
  const members = [bob, carol, dave];
  const group = server.addGroup('Support', members);
  const tapArbitrary = fc.constantFrom(
    selection => toggleGroup(selection, group),
    ...members.map(member => selection => toggleMember(selection, member)),
    ...members.map(member => selection => toggleGroupMember(selection, group, member)),
  );

  fc.assert(
    fc.property(fc.array(tapArbitrary), taps => {
      const selection = taps.reduce((current, applyTap) => applyTap(current), EMPTY_SELECTION);
      const request = toAudienceRequest({ audience: 'selected', selection });
      const checkedMembers = members.filter(member =>
        isGroupMemberInvited(selection, group, member),
      );
      expect(expandAudience(server.database, request).inviteeIds).toEqual(
        checkedMembers.map(member => member.id).sort(),
      );
    }),
    { seed: 1 },
  );
});

test('an edit omits an audience that was only reordered', () => {
  const members = [{ id: 'first' }, { id: 'second' }];
  const initial = {
    ...DEFAULT_VALUES,
    audience: 'selected',
    selection: { ...EMPTY_SELECTION, members },
  };
  const selection = { ...EMPTY_SELECTION, members: members.toReversed() };

  expect(toUpdateRequest(initial, { ...initial, selection })).toEqual({});
});
