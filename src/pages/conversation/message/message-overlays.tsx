import {
  CorrectionSheet,
  EmotionSheet,
  MessageMenu,
  RetranscriptionSheet,
} from '@/features/messages';
import { ReportSheet } from '@/features/moderation';

import type { MessageOverlay } from './message-context';

export function MessageOverlays({
  overlay,
  onClose,
}: {
  overlay: MessageOverlay;
  onClose: () => void;
}) {
  switch (overlay.type) {
    case 'menu':
      return <MessageMenu {...overlay.content} onClose={onClose} />;
    case 'correction':
      return <CorrectionSheet message={overlay.message} onClose={onClose} />;
    case 'emotion':
      return <EmotionSheet message={overlay.message} onClose={onClose} />;
    case 'retranscription':
      return <RetranscriptionSheet message={overlay.message} onClose={onClose} />;
    case 'report':
      return (
        <ReportSheet
          target={{ user: overlay.sender, messageId: overlay.message.id }}
          onClose={onClose}
        />
      );
  }
}
