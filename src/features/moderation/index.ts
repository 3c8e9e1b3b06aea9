export { useBlockedIds, useBlockUpdates, useUnblock } from './hooks/use-blocks';
export type { ReportTarget } from './hooks/use-report';
export { BlockDialog } from './ui/block-dialog';
export { BlockedPeopleList } from './ui/blocked-people-list';
export { ReportSheet } from './ui/report-sheet';
