import { useTranslation } from 'react-i18next';

import {
  GroupNameField,
  useGroupNameForm,
  useRenameGroup,
  type Conversation,
} from '@/features/conversations';
import { Button, ErrorText, Sheet, useSheetDiscardGuard } from '@/shared/ui';

type RenameSheetProps = { group: Conversation; onClose: () => void };

export function RenameSheet({ group, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['conversations', 'common']);
  const rename = useRenameGroup();
  const { control, handleSubmit, formState } = useGroupNameForm(group.name ?? '');
  const sheetProps = useSheetDiscardGuard(formState.isDirty, onClose);

  const saveName = handleSubmit(({ name }) => {
    if (name === group.name) onClose();
    else rename.mutate({ conversationId: group.id, name }, { onSuccess: onClose });
  });

  return (
    <Sheet {...sheetProps} title={t('group.rename')}>
      <GroupNameField control={control} autoFocus onSubmitEditing={() => saveName()} />
      <ErrorText error={rename.error} />
      <Button label={t('common:save')} loading={rename.isPending} onPress={() => saveName()} />
    </Sheet>
  );
}
