import type { Topic } from './topic';

export type Destination =
  | { name: 'Conversation'; params: { conversationId: string } }
  | { name: 'FriendRequests'; params?: undefined }
  | { name: 'EditionViewer'; params: { editionId: string } };

export interface CurrentRoute {
  name: string;
  params?: object;
}

/** Returns the screen that a tap opens. */
export function getDestination(topic: Topic): Destination {
  if (topic.kind === 'edition') {
    return { name: 'EditionViewer', params: { editionId: topic.editionId } };
  }
  if (topic.kind === 'friend_request' || !topic.conversationId) return { name: 'FriendRequests' };
  return { name: 'Conversation', params: { conversationId: topic.conversationId } };
}

export function isOnScreen(topic: Topic, route: CurrentRoute | undefined): boolean {
  const { name, params = {} } = getDestination(topic);
  const routeParams: Record<string, unknown> = { ...route?.params };
  return (
    route?.name === name &&
    Object.entries(params).every(([key, value]) => routeParams[key] === value)
  );
}
