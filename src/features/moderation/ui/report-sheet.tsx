import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api';
import { spacing } from '@/shared/theme';
import {
  Button,
  ErrorText,
  Row,
  SelectField,
  Sheet,
  TextField,
  ToggleRow,
  useSheetDiscardGuard,
  useToast,
} from '@/shared/ui';

import { useBlockedIds } from '../hooks/use-blocks';
import { useReport, type ReportTarget } from '../hooks/use-report';

type Reason = Schemas['ReportReason'];

const REASONS: Reason[] = ['spam', 'harassment', 'inappropriate', 'impersonation', 'other'];
const MAX_COMMENT_LENGTH = 1000;

type ReportSheetProps = { target: ReportTarget | null; onClose: () => void };

/** Closed while `target` is null. */
export function ReportSheet({ target, onClose }: ReportSheetProps) {
  return target && <OpenReportSheet target={target} onClose={onClose} />;
}

/** Asks for the reason, then for the details, so that each step fits a small phone. */
function OpenReportSheet({ target, onClose }: ReportSheetProps & { target: ReportTarget }) {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  const isBlocked = useBlockedIds().has(target.user.id);
  const report = useReport(target);
  const [reason, setReason] = useState<Reason | null>(null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { comment: '', alsoBlock: false },
  });
  const name = target.user.displayName;
  const sheetProps = {
    ...useSheetDiscardGuard(Boolean(formState.dirtyFields.comment), onClose),
    title: target.messageId ? t('report.messageTitle') : t('report.personTitle', { name }),
    subtitle: t('report.subtitle', { name }),
  };

  if (!reason) {
    return (
      <Sheet {...sheetProps}>
        {REASONS.map((value) => (
          <Row key={value} title={t(`report.reasons.${value}`)} onPress={() => setReason(value)} />
        ))}
      </Sheet>
    );
  }

  function handleSent() {
    onClose();
    showToast(t('report.done'));
  }

  return (
    <Sheet {...sheetProps}>
      <View style={styles.form}>
        <SelectField
          label={t('report.reason')}
          value={t(`report.reasons.${reason}`)}
          onPress={() => setReason(null)}
        />
        <Controller
          control={control}
          name="comment"
          render={({ field }) => (
            <TextField
              label={t('report.comment')}
              placeholder={t('report.commentPlaceholder')}
              multiline
              maxLength={MAX_COMMENT_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
              style={styles.comment}
            />
          )}
        />
        {!isBlocked && (
          <Controller
            control={control}
            name="alsoBlock"
            render={({ field }) => (
              <ToggleRow
                icon={Ban}
                title={t('report.alsoBlock', { name })}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        )}
        <ErrorText error={report.error} />
        <Button
          label={t('report.send')}
          loading={report.isPending}
          onPress={handleSubmit((values) =>
            report.mutate({ ...values, reason }, { onSuccess: handleSent }),
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 1.5 * spacing.row },
  comment: { maxHeight: 120, fontSize: 16 },
});
