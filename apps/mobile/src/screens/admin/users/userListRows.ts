import { formatPhone, type Invitation, type Member, type Role, ROLES } from '@tiedown/domain';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { createTextMatcher, normalizeText } from '@/formatting';

type SectionName = Role | 'invited' | 'deactivated';
type Person = Member | Invitation;

export type UserListRow =
  | { type: 'header'; id: SectionName; rowCount: number }
  | { type: 'member'; id: string; member: Member }
  | { type: 'invitation'; id: string; invitation: Invitation };

function searchPeople<Item extends Person>(people: Item[], query: string): Item[] {
  const matchesQuery = createTextMatcher(query);
  const matches = people.filter(({ displayName, email, phone }) =>
    matchesQuery([displayName, email, phone, formatPhone(phone)].join(' ')),
  );

  return sortBy(matches, ({ displayName }) => normalizeText(displayName));
}

function buildSection(name: SectionName, people: Person[]): UserListRow[] {
  const rows = people.map((person): UserListRow =>
    'active' in person
      ? { type: 'member', id: person.id, member: person }
      : { type: 'invitation', id: person.id, invitation: person },
  );

  return rows.length === 0 ? [] : [{ type: 'header', id: name, rowCount: rows.length }, ...rows];
}

/** Returns the matches of `query` by name, in sections: invited, each role, and deactivated. */
export function buildUserListRows(
  members: Member[],
  invitations: Invitation[],
  query: string,
): UserListRow[] {
  const [activeMembers, deactivatedMembers] = partition(searchPeople(members, query), 'active');

  // A pull can bring a new user before the invitations are fetched again.
  const activeEmails = new Set(members.filter(({ active }) => active).map(({ email }) => email));
  const pendingInvitations = invitations.filter(({ email }) => !activeEmails.has(email));

  return [
    ...buildSection('invited', searchPeople(pendingInvitations, query)),
    ...ROLES.flatMap((role) =>
      buildSection(
        role,
        activeMembers.filter((member) => member.role === role),
      ),
    ),
    ...buildSection('deactivated', deactivatedMembers),
  ];
}
