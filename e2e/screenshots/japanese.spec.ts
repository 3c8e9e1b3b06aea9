import { capture, createGroup, createUser, sendText, test } from '../support';
import { openTab } from '../support/controls';
import { createTranslator, openChatByTitle, pressButton } from '../support/languages';
import { setEmotion } from '../support/messages';

const t = createTranslator('ja');

test('Chats, a conversation and Settings', async ({ openApp }) => {
  const kenji = await createUser('佐藤 健二', { language: 'ja' });
  const hanako = await createUser('勅使河原 花子', { language: 'ja' });
  const group = await createGroup(hanako, 'リスボン旅行の打ち合わせ', [kenji]);
  const news = await sendText(hanako, group, 'チケットが取れました！金曜日の6時に到着します。');
  await setEmotion(hanako, news, 'joy');
  await sendText(kenji, group, '川沿いの店を予約します', { parentId: news.id, synthesized: true });
  const page = await openApp(kenji);

  await openChatByTitle(page, group.name);
  await capture(page, 'japanese-conversation');
  await pressButton(page, t('back'));
  await capture(page, 'japanese-chats');
  await openTab(page, t('tabs.Editions'));
  await capture(page, 'japanese-editions');
  await openTab(page, t('tabs.Settings'));
  await capture(page, 'japanese-settings');
});
