export { useConfirmSignOut } from './hooks/use-confirm-sign-out';
export { useExportData } from './hooks/use-export-data';
export { DeleteAccountDialog } from './ui/delete-account-dialog';
export { GreetingOrb } from './ui/greeting-orb';
export { SignInSheet } from './ui/sign-in-sheet';
