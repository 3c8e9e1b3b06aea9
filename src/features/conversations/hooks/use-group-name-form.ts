import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createGroupNameSchema } from '../lib/group';

export function useGroupNameForm(initialName = '') {
  const { t } = useTranslation('conversations');
  return useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(createGroupNameSchema(t)),
  });
}
