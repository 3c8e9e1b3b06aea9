export { useEditionUpdates } from './hooks/use-edition-updates';
export { useEdition, useEditions, useNewEditionCount } from './hooks/use-editions';
export type { Edition } from './lib/edition';
export { EditionCard } from './ui/list/edition-card';
export { EditionSkeletons } from './ui/list/edition-skeletons';
export { EditionViewer } from './ui/viewer/edition-viewer';
