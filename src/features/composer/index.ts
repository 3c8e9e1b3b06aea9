export { useReplyParent } from './hooks/use-reply-parent';
export { Composer } from './ui/composer';
