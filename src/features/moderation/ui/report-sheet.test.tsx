import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';
import en from '@/i18n/locales/en/safety.json';

import { ReportSheet } from './report-sheet';

async function closeWithComment(comment) {
  const onClose = jest.fn();
  const { account } = createTestAccount({ routes: { 'GET /blocks': () => ({ items: [] }) } });
  const target = { user: buildUser(), messageId: 'message-1' };
  renderWithProviders(<ReportSheet target={target} onClose={onClose} />, { account });
  fireEvent.press(await screen.findByRole('button', { name: en.report.reasons.spam }));
  fireEvent.changeText(await screen.findByLabelText(en.report.comment), comment);
  const sheet = await screen.findByLabelText(en.report.messageTitle);
  await act(async () => void sheet.props.onAccessibilityEscape());
  return onClose;
}

test('a report without a comment closes without a question', async () => {
  const onClose = await closeWithComment('');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Keep editing restores the typed comment', async () => {
  await closeWithComment('Sends adverts');

  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByLabelText(en.report.comment)).toHaveDisplayValue('Sends adverts');
});
