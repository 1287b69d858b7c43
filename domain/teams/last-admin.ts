import type { Role } from '../companies';

/** The last admin can neither leave, be removed nor be demoted. */
export function isLastAdmin(
  members: readonly { id: string; role: Role }[],
  userId: string,
): boolean {
  const admins = members.filter(({ role }) => role === 'admin');
  return admins.length === 1 && admins[0]?.id === userId;
}
