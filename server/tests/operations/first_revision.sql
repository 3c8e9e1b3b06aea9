-- A database as the first revision stored it. Later revisions must not require changes here.
INSERT INTO accounts (id, email, created_at) VALUES
  ('a0000000-0000-4000-8000-000000000001', 'ana@example.com', '2027-01-04 09:00Z'),
  ('a0000000-0000-4000-8000-000000000002', 'ben@example.com', '2027-01-04 09:00Z');

INSERT INTO sessions (id, account_id, created_at) VALUES
  ('50000000-0000-4000-8000-000000000001', 'a0000000-0000-4000-8000-000000000001', '2027-01-04 09:00Z');

INSERT INTO profiles (
  id, handle, display_name, search_text, search_bigrams, language, time_zone, auto_translate,
  default_filter, read_receipts, notify_messages, notify_calls, notify_friend_requests,
  notify_editions, created_at
)
SELECT id, left(email, 3), initcap(left(email, 3)), left(email, 3), '{}', 'en', 'Europe/Lisbon', true,
  'none', true, true, true, true, true, created_at
FROM accounts;

INSERT INTO friendships (id, from_id, to_id, status, created_at, responded_at) VALUES (
  'f0000000-0000-4000-8000-000000000001', 'a0000000-0000-4000-8000-000000000001',
  'a0000000-0000-4000-8000-000000000002', 'accepted', '2027-01-04 09:01Z', '2027-01-04 09:02Z'
);

INSERT INTO conversations (
  id, kind, name, owner_id, last_sequence, revision, created_at, last_message_at
) VALUES (
  'c0000000-0000-4000-8000-000000000001', 'group', 'Lisbon trip',
  'a0000000-0000-4000-8000-000000000001', 2, 2, '2027-01-04 09:03Z', '2027-01-04 09:05Z'
);

INSERT INTO memberships (
  conversation_id, user_id, slot, first_sequence, last_read_sequence, pinned, muted, joined_at,
  last_read_at
)
SELECT 'c0000000-0000-4000-8000-000000000001', id, row_number() OVER (ORDER BY id) - 1, 1, 0, true,
  false, '2027-01-04 09:03Z', '2027-01-04 09:03Z'
FROM accounts;

INSERT INTO messages (
  id, conversation_id, sender_id, client_id, sequence, revision, kind, created_at, text, reactions,
  audio_key, duration_ms, waveform, filter, synthesized, transcript, transcript_status,
  transcript_corrected, content_version, source_language, translations, emotion, emotion_score,
  emotion_overridden, search_vector
) VALUES (
  'e0000000-0000-4000-8000-000000000001', 'c0000000-0000-4000-8000-000000000001',
  'a0000000-0000-4000-8000-000000000002', 'first', 1, 1, 'text', '2027-01-04 09:04Z',
  'Cake is ready 🎂', '{"a0000000-0000-4000-8000-000000000001": "👍"}',
  NULL, NULL, NULL, NULL, false, NULL, NULL,
  false, 0, 'en', '{"pt": "O bolo está pronto 🎂"}', 'joy', 0.9, false, 'cake is ready'
), (
  'e0000000-0000-4000-8000-000000000002', 'c0000000-0000-4000-8000-000000000001',
  'a0000000-0000-4000-8000-000000000002', 'second', 2, 2, 'voice', '2027-01-04 09:05Z',
  NULL, '{}',
  'audio/second.m4a', 1500, '\x0064', 'robot', false, 'Bring two forks', 'done',
  false, 0, 'en', '{}', 'neutral', 0.2, false, 'bring two forks'
);
