import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { communityBlocks, communityMembers } from '../../database/schema/community';
import { clinicianProfiles } from '../../database/schema/users';
import { ApiError } from '../../http/errors';
import { buildKeyset, createPage, type Page, type PageQuery } from '../../http/pagination';
import { memberColumns } from './members';
import type { CommunityMember } from './schemas';

async function getMemberUserId(database: Database, memberId: string): Promise<string> {
  const [member] = await database
    .select()
    .from(communityMembers)
    .where(eq(communityMembers.publicId, memberId));
  if (!member) throw new ApiError('not_found', `Member ${memberId} does not exist`);
  return member.userId;
}

export async function blockMember(
  { database, getNow }: AppContext,
  blockerId: string,
  memberId: string,
): Promise<void> {
  const blockedId = await getMemberUserId(database, memberId);
  if (blockedId === blockerId) throw new ApiError('invalid_request', 'A member cannot block themselves');
  await database.insert(communityBlocks).ignore().values({ blockerId, blockedId, createdAt: getNow() });
}

export async function unblockMember(database: Database, blockerId: string, memberId: string): Promise<void> {
  const blockedId = await getMemberUserId(database, memberId);
  await database
    .delete(communityBlocks)
    .where(and(eq(communityBlocks.blockerId, blockerId), eq(communityBlocks.blockedId, blockedId)));
}

export async function listBlockedMembers(
  database: Database,
  blockerId: string,
  query: PageQuery,
): Promise<Page<CommunityMember>> {
  const keyset = buildKeyset({ time: communityBlocks.createdAt, id: communityMembers.publicId }, query);
  const rows = await database
    .select({ ...memberColumns, blockedAt: communityBlocks.createdAt })
    .from(communityBlocks)
    .innerJoin(communityMembers, eq(communityMembers.userId, communityBlocks.blockedId))
    .leftJoin(clinicianProfiles, eq(clinicianProfiles.userId, communityBlocks.blockedId))
    .where(and(eq(communityBlocks.blockerId, blockerId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return createPage(rows, query, ({ blockedAt, id }) => ({ time: blockedAt, id }));
}
