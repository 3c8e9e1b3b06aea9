export { primeUsers, type User } from '@/shared/session/user-cache';

export { useInitialLanguage } from './hooks/use-initial-language';
export { useLanguageName } from './hooks/use-language-name';
export { useTranslatedLanguageName } from './hooks/use-translated-language-name';
export { type Profile, useLanguages, useProfile } from './hooks/use-profile';
export { useProfileForm } from './hooks/use-profile-form';
export { useProfileSetting } from './hooks/use-profile-setting';
export { useTimeZoneSync } from './hooks/use-time-zone-sync';
export { useUser } from './hooks/use-user';
export { LanguageSheet } from './ui/language-sheet';
export { ProcessingNote } from './ui/processing-note';
export { ProfileFields } from './ui/profile-fields';
export { UserAvatar } from './ui/user-avatar';
