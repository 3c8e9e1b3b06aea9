export { primeUsers, type User } from '@/shared/session/user-cache';

export {
  type Profile,
  type ProfileChanges,
  useDeleteAvatar,
  useLanguages,
  useProfile,
  useUpdateProfile,
  useUploadAvatar,
} from './hooks/use-profile';
export { useUser, useUsers } from './hooks/use-user';
