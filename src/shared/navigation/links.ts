export const LINK_PREFIX = 'murmo://';
export const PERSON_PATH = 'people';
export const CONVERSATION_PATH = 'conversations';

export function buildProfileLink(handle: string): string {
  return `${LINK_PREFIX}${PERSON_PATH}/${handle}`;
}
