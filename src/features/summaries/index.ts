export { MIN_SUMMARY_MESSAGE_COUNT, type SummaryRange } from './hooks/use-summary';
export { CatchUpButton } from './ui/catch-up-button';
export { SummarySheet } from './ui/summary-sheet';
