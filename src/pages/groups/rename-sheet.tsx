import { useTranslation } from 'react-i18next';

import {
  GroupNameField,
  useGroupNameForm,
  useRenameGroup,
  type Conversation,
} from '@/features/conversations';
import { Button, ErrorText, Sheet } from '@/shared/ui';

type RenameSheetProps = { group: Conversation; onClose: () => void };

// The form's state lives inside the sheet's portal, so that the input updates synchronously.
function RenameForm({ group, onClose }: RenameSheetProps) {
  const { t } = useTranslation();
  const rename = useRenameGroup();
  const { control, handleSubmit } = useGroupNameForm(group.name ?? '');

  const saveName = handleSubmit(({ name }) => {
    if (name === group.name) onClose();
    else rename.mutate({ conversationId: group.id, name }, { onSuccess: onClose });
  });

  return (
    <>
      <GroupNameField control={control} autoFocus onSubmitEditing={() => saveName()} />
      <ErrorText error={rename.error} />
      <Button label={t('save')} loading={rename.isPending} onPress={() => saveName()} />
    </>
  );
}

export function RenameSheet(props: RenameSheetProps) {
  const { t } = useTranslation('conversations');
  return (
    <Sheet visible title={t('group.rename')} onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}
