import {
  addMemberEndpoint,
  deleteAccountEndpoint,
  getMemberEndpoint,
  getTeamEndpoint,
  listMembersEndpoint,
  listTimeZonesEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
  teamResourceSchema,
  updateTeamEndpoint,
} from '@/domain/api/team-endpoints';
import { membersCollection, teamsCollection } from '@/domain/collections';
import { listPage } from '../db/list-page';
import { implementRoute, type Route } from '../http/route';
import { inviteMember } from '../services/teams/invitations';
import { getTeamMember, setMemberRole } from '../services/teams/manage-members';
import { createActiveMembersQuery } from '../services/teams/members';
import { removeMember } from '../services/teams/remove-member';
import { listTimeZoneOptions } from '../services/teams/time-zone-options';
import { updateTeam } from '../services/teams/update-team';

export const teamRoutes: Route[] = [
  implementRoute(getTeamEndpoint, async ({ transaction, caller }) =>
    teamResourceSchema.parse(await transaction.getRequired(teamsCollection, caller.teamId)),
  ),

  implementRoute(updateTeamEndpoint, async ({ transaction, caller, body }) =>
    teamResourceSchema.parse(await updateTeam(transaction, caller.teamId, body)),
  ),

  implementRoute(listTimeZonesEndpoint, ({ transaction }) => ({
    items: listTimeZoneOptions(transaction.now),
    nextCursor: null,
  })),

  implementRoute(listMembersEndpoint, ({ context, caller, query }) =>
    listPage(context.db, membersCollection, query, createActiveMembersQuery(caller.teamId)),
  ),

  implementRoute(getMemberEndpoint, ({ transaction, caller, params }) =>
    getTeamMember(transaction, caller.teamId, params.userId),
  ),

  implementRoute(addMemberEndpoint, ({ transaction, caller, body }) => inviteMember(transaction, caller, body)),

  implementRoute(setMemberRoleEndpoint, ({ transaction, caller, params, body }) =>
    setMemberRole(transaction, caller.teamId, params.userId, body.role),
  ),

  implementRoute(removeMemberEndpoint, ({ transaction, caller, params }) =>
    removeMember(transaction, { teamId: caller.teamId, userId: params.userId }),
  ),

  implementRoute(deleteAccountEndpoint, ({ transaction, caller }) =>
    removeMember(transaction, { teamId: caller.teamId, userId: caller.id, isAccountDeletion: true }),
  ),
];
