export { CallsProvider, useCalls, useCallSession } from './hooks/calls-provider';
export { useActiveSpeaker } from './hooks/use-active-speaker';
export { useCallStatus } from './hooks/use-call-status';
export type { CallSession } from './lib/call-session';
export { type CallOutcome, MAX_PARTICIPANT_COUNT, type Peer } from './lib/call-state';
export { CallBarLayout } from './ui/call-bar';
export { CallChip } from './ui/call-chip';
export { JoinCallBanner } from './ui/join-call-banner';
