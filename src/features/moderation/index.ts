export { useBlockedIds, useBlockUpdates, useUnblock } from './hooks/use-blocks';
export { BlockDialog } from './ui/block-dialog';
export { BlockedPeopleList } from './ui/blocked-people-list';
export { ReportSheet } from './ui/report-sheet';
